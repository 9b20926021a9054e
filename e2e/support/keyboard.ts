import { expect, type Locator } from '@playwright/test';
import type { Phone } from './Phone';

const MAX_TAB_COUNT = 60;

/** Presses Tab until `control` has the focus, so it fails on a control outside the tab order. */
export async function focusByKeyboard(control: Locator): Promise<void> {
  await expect(control).toBeEnabled();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    if (await control.evaluate(element => element.matches(':focus'))) {
      return;
    }
    await control.page().keyboard.press('Tab');
  }
  throw new Error(
    `${MAX_TAB_COUNT} Tab presses did not focus ${control.toString()}`,
  );
}

export async function activateByKeyboard(control: Locator): Promise<void> {
  await focusByKeyboard(control);
  await control.page().keyboard.press('Enter');
}

export function pressButton({ app }: Phone, name: string | RegExp) {
  return activateByKeyboard(app.getByRole('button', { name, exact: true }));
}

export async function enterPin(phone: Phone, pin: string): Promise<void> {
  for (const digit of pin) {
    await pressButton(phone, digit);
  }
}
