import { SESSION_REVOKED_CLOSE_CODE } from '@bavn/protocol';
import { deleteAccount } from '../../../src/services/account/deleteAccount';
import { resyncRequested } from '../../../src/store/actions';
import { launchScenario } from '../../support/alarmScenario';
import { createErrorResponse } from '../../support/fakeHttpServer';
import { member } from '../../support/fixtures';

let app;
beforeEach(async () => {
  app = await launchScenario();
});

const requestDeletion = () =>
  app.dispatch(deleteAccount('1234')).catch(() => undefined);
const getEndReason = () => app.getState().session.endReason;

function resyncWithResponse(response) {
  app.http.setHandler('GET /me', () => response);
  return app.dispatch(resyncRequested());
}

test('the session ends as deleted when the socket closes before the response', async () => {
  const connection = await app.openSocket();
  app.http.setHandler('DELETE /me', () => {
    connection.options.onClose(SESSION_REVOKED_CLOSE_CODE);
    return null;
  });
  await requestDeletion();
  expect(getEndReason()).toBe('deleted');
});

test('the session ends as deleted after a lost response and a restart', async () => {
  await requestDeletion();
  await app.restartApp();
  await resyncWithResponse(createErrorResponse('unauthenticated'));
  expect(getEndReason()).toBe('deleted');
});

test('a revocation after a refused deletion is not a deletion', async () => {
  app.http.setHandler('DELETE /me', () => createErrorResponse('pin_wrong'));
  await requestDeletion();
  await resyncWithResponse(createErrorResponse('unauthenticated'));
  expect(getEndReason()).toBe('revoked');
});

test('a revocation after the account was read again is not a deletion', async () => {
  await requestDeletion();
  await resyncWithResponse(member);
  await resyncWithResponse(createErrorResponse('unauthenticated'));
  expect(getEndReason()).toBe('revoked');
});
