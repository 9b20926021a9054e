import type { Phone } from './Phone';
import type { TestMember } from './members';

export const REGULAR_PIN = '1234';
export const DURESS_PIN = '8813';

export async function setDuressPin(member: TestMember): Promise<void> {
  await member.request('POST', '/me/pin/grant', { pin: REGULAR_PIN });
  await member.request('PUT', '/me/duress-pin', { duressPin: DURESS_PIN });
}

export async function submitPin(
  phone: Phone,
  pin: string,
  submitLabel: string,
): Promise<void> {
  await phone.typePin(pin);
  await phone.tapButton(submitLabel);
}

export function openTab(phone: Phone, name: string): Promise<void> {
  return phone.app.getByRole('tab', { name }).click();
}
