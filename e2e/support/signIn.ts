import type { Phone } from './Phone';

async function chooseAtBroker(phone: Phone, scenarioLabel: string) {
  await phone.systemBrowser
    .getByRole('button', { name: scenarioLabel })
    .click({ noWaitAfter: true });
}

export async function signInAs(phone: Phone, scenarioLabel: string) {
  await phone.tapButton('Log on with MitID');
  await chooseAtBroker(phone, scenarioLabel);
}
