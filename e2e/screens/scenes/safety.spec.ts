import { SECOND_MS } from '@bavn/protocol';
import { addCircleContact } from '../../support/circle';
import { DURESS_PIN, REGULAR_PIN, setDuressPin } from '../../support/duress';
import { test } from '../support/fixtures';
import {
  createPosition,
  disableTimers,
  goBack,
  LONG_NAME,
  openTab,
  submitPin,
} from '../support/sceneSteps';

test('duress and blocking', async ({ openPhone, createMember, checkScene }) => {
  const phone = await openPhone();
  const contact = await createMember({ name: LONG_NAME });
  await addCircleContact(contact, phone.member);
  await setDuressPin(contact);
  const { id } = await contact.raiseAlarm(createPosition(320, 240));
  await contact.request('POST', `/alarms/${id}/cancel`, { pin: DURESS_PIN });
  await checkScene(phone, 'home-duress', { action: /under threat/ });

  await phone.tapButton(/under threat/);
  await checkScene(phone, 'help-duress', {
    text: 'They used their duress PIN',
    action: 'I’m going',
  });

  await goBack(phone);
  await openTab(phone, 'Settings');
  await phone.tapButton('Who can see me');
  await phone.tapButton(LONG_NAME);
  await checkScene(phone, 'safety-block', { action: 'Continue' });

  await phone.tapButton('Continue');
  await submitPin(phone, REGULAR_PIN, 'Block');
  await checkScene(phone, 'safety-blocked', { action: 'Done' });

  await phone.tapButton('Done');
  await checkScene(phone, 'safety-visibility', { text: 'Unblock' });

  await phone.tapButton('Unblock');
  await checkScene(phone, 'safety-unblock', { action: /^Unblock$/ });
});

test('safety settings', async ({ openPhone, checkScene }) => {
  const phone = await openPhone({ permissions: { camera: 'blocked' } });
  await openTab(phone, 'Settings');
  await phone.tapButton('Report misuse');
  await checkScene(phone, 'safety-misuse', { text: 'Alarms you received' });

  await goBack(phone);
  await phone.tapButton('Test my PIN');
  await checkScene(phone, 'safety-test-pin', { action: 'Test PIN' });

  await submitPin(phone, REGULAR_PIN, 'Test PIN');
  await checkScene(phone, 'safety-test-pin-accepted', { action: 'Done' });

  await phone.tapButton('Done');
  await phone.tapButton('Duress PIN');
  await submitPin(phone, REGULAR_PIN, 'Continue');
  await checkScene(phone, 'safety-duress', { action: 'Choose a duress PIN' });

  await phone.tapButton('Choose a duress PIN');
  await checkScene(phone, 'safety-duress-pin', { action: 'Continue' });

  await submitPin(phone, DURESS_PIN, 'Continue');
  await submitPin(phone, DURESS_PIN, 'Save PIN');
  await checkScene(phone, 'safety-duress-saved', { action: 'Done' });

  await phone.tapButton('Done');
  await phone.tapButton('Duress PIN');
  await submitPin(phone, REGULAR_PIN, 'Continue');
  await phone.tapButton('Use no duress PIN');
  await checkScene(phone, 'safety-duress-removed', { action: 'Done' });

  await phone.tapButton('Done');
  await phone.tapButton('Discreet mode');
  await phone.app.getByRole('switch').click();
  await checkScene(phone, 'safety-discreet', { text: 'Five short' });

  await goBack(phone);
  await openTab(phone, 'Home');
  await phone.holdSos();
  await checkScene(phone, 'alarm-discreet', { action: 'Cancel with PIN' });
});

test('practice', async ({ openPhone, checkScene }) => {
  const phone = await openPhone();
  await disableTimers(phone, 10 * SECOND_MS);
  await phone.tapButton(/^Practise/);
  await checkScene(phone, 'practice-hold', { action: 'Practice SOS' });

  await phone.app.getByRole('button', { name: 'Practice SOS' }).press('Enter');
  await checkScene(phone, 'practice-alarm', { action: 'Cancel with PIN' });

  await phone.tapButton('Cancel with PIN');
  await checkScene(phone, 'practice-pin', { action: 'End practice' });

  await submitPin(phone, REGULAR_PIN, 'End practice');
  await checkScene(phone, 'practice-done', { action: 'Done' });
});
