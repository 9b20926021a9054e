import { getStoreAccountPath } from '@bavn/dev/billing/storeProtocol';
import { DEVICE_ID } from '../../support/phoneContext';
import { test } from '../support/fixtures';
import {
  closeSheet,
  goBack,
  LONG_NAME,
  openTab,
  submitPin,
} from '../support/sceneSteps';

const STORE_PATH = getStoreAccountPath(DEVICE_ID);

test('Settings', async ({ openPhone, checkScene }) => {
  const phone = await openPhone({ name: LONG_NAME });
  await openTab(phone, 'History');
  await checkScene(phone, 'history-empty', { text: 'Nothing here yet' });

  await openTab(phone, 'Settings');
  await checkScene(phone, 'settings', { text: 'Verified with MitID' });

  await phone.tapButton(/^Language/);
  await checkScene(phone, 'settings-language', { text: 'Dansk' });
  await closeSheet(phone);

  await phone.tapButton('Log out');
  await checkScene(phone, 'settings-sign-out', { action: 'Cancel' });
  await closeSheet(phone);

  for (const [row, name, content] of [
    ['Permissions', 'settings-permissions', { text: 'Microphone' }],
    ['About Bavn', 'settings-about', { text: 'Official sources' }],
    ['Privacy', 'settings-privacy', { text: 'Ireland' }],
    ['Terms', 'settings-terms', { text: 'in beta' }],
  ]) {
    await phone.tapButton(row);
    await checkScene(phone, name, content);
    await goBack(phone);
  }

  await phone.tapButton('Report a problem');
  await phone.tapButton('Send report');
  await checkScene(phone, 'settings-report', {
    text: 'Describe the problem first',
    action: 'Send report',
  });

  await phone.app.getByRole('textbox').fill('The map stayed empty.');
  await phone.tapButton('Send report');
  await checkScene(phone, 'settings-report-sent', { action: 'Done' });

  await phone.tapButton('Done');
  await phone.tapButton('Change PIN');
  await checkScene(phone, 'settings-change-pin', { action: 'Continue' });

  await submitPin(phone, '1234', 'Continue');
  await phone.app.getByText('Choose a new PIN').waitFor();
  await submitPin(phone, '2580', 'Continue');
  await submitPin(phone, '2580', 'Save PIN');
  await checkScene(phone, 'settings-pin-saved', { action: 'Done' });

  await phone.tapButton('Done');
  await phone.tapButton('Export my data');
  await checkScene(phone, 'settings-export', { action: 'Continue' });

  await phone.tapButton('Continue');
  await submitPin(phone, '2580', 'Export');
  await checkScene(phone, 'settings-exported', { action: 'Export again' });

  await goBack(phone);
  await phone.setConnectivity('flightMode');
  await phone.app.getByRole('switch').click();
  await checkScene(phone, 'settings-offline', { text: 'was not saved' });

  await phone.setConnectivity('online');
  await phone.tapButton('Delete account');
  await checkScene(phone, 'settings-delete', { text: 'This is permanent' });

  await phone.tapButton('Continue');
  await submitPin(phone, '2580', 'Delete my account');
  await checkScene(phone, 'join-account-deleted', {
    text: 'Your account has been deleted',
    action: 'Log on with MitID',
  });
});

test('the subscription', async ({ openPhone, browserMonitor, checkScene }) => {
  const phone = await openPhone();
  const applyPreset = preset =>
    phone.member.request('PUT', `${STORE_PATH}/preset`, { preset });
  await phone.tapButton(/^Free for/);
  await checkScene(phone, 'subscription-trial', {
    text: 'Renews every year',
    action: /^Subscribe$/,
  });

  await applyPreset('active');
  await checkScene(phone, 'subscription-active', { action: 'Cancel in' });

  await applyPreset('cancelled');
  await checkScene(phone, 'subscription-cancelled', { action: 'Resume in' });

  await goBack(phone);
  await applyPreset('endingSoon');
  await checkScene(phone, 'home-trial-ending', {
    text: /^Subscribe by/,
    action: /^SOS$/,
  });

  await applyPreset('expired');
  await checkScene(phone, 'home-no-subscription', {
    text: 'Subscribe to use SOS',
    action: /^SOS$/,
  });

  await phone.tapButton(/^SOS$/);
  await checkScene(phone, 'paywall', {
    text: 'Renews every year',
    action: 'Call 112',
  });

  browserMonitor.allowMessage(/status of 503/);
  await phone.member.request('PUT', `${STORE_PATH}/mode`, {
    mode: 'unreachable',
  });
  await phone.tapButton(/^Subscribe$/);
  await checkScene(phone, 'paywall-store-failed', {
    text: 'The store refused',
    action: 'Call 112',
  });

  await phone.closeApp();
  await phone.openApp();
  await phone.tapButton(/^SOS$/);
  await checkScene(phone, 'paywall-no-prices', {
    text: 'there are no prices to show',
    action: 'Call 112',
  });
});
