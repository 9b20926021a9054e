import type { PermissionStatuses } from '@bavn/app/src/ports/permissions';
import type {
  DeviceOutput,
  DeviceState,
} from '@bavn/dev/web/device/deviceState';
import type {} from '@bavn/dev/web/device/SimulatedDevice';
import { getAppStoragePrefix } from '@bavn/dev/web/device/storageKeys';
import { type Coordinates, WALKING_SPEED_M_PER_S } from '@bavn/protocol';
import {
  expect,
  type FrameLocator,
  type Locator,
  type Page,
} from '@playwright/test';

/** Drives one simulated device. */
export class Phone {
  /** The app's screens, without the simulated system around them. */
  readonly app: Locator;
  /** The status bar, launcher, notifications and system dialogs. */
  readonly system: Locator;
  /** The page in the system browser during sign-in. */
  readonly systemBrowser: FrameLocator;

  constructor(readonly page: Page) {
    this.app = page.locator('#app');
    this.system = page.locator('#simulator');
    this.systemBrowser = page.frameLocator('iframe[title="System browser"]');
  }

  getDeviceState(): Promise<DeviceState> {
    return this.page.evaluate(() => window.simulatedDevice.getState());
  }

  updateDevice(changes: Partial<DeviceState>): Promise<void> {
    return this.page.evaluate(
      value => window.simulatedDevice.updateState(value),
      changes,
    );
  }

  moveTo(position: Coordinates): Promise<void> {
    return this.updateDevice({ position, walk: null });
  }

  /** Resolves at departure; the device then moves once a second. */
  walkTo(destination: Coordinates, speedMPerS = WALKING_SPEED_M_PER_S) {
    return this.updateDevice({ walk: { destination, speedMPerS } });
  }

  setConnectivity(connectivity: DeviceState['connectivity']): Promise<void> {
    return this.updateDevice({ connectivity });
  }

  async setPermissions(changes: Partial<PermissionStatuses>): Promise<void> {
    const { permissions } = await this.getDeviceState();
    await this.updateDevice({ permissions: { ...permissions, ...changes } });
  }

  sendAppToBackground(): Promise<void> {
    return this.updateDevice({ appState: 'background' });
  }

  /** Kills the app's process. Its storage stays, and pushes still arrive. */
  async closeApp(): Promise<void> {
    const reload = this.page.waitForEvent('load');
    await this.updateDevice({ appState: 'closed' });
    await reload;
    await this.system.getByRole('button', { name: 'Launch Bavn' }).waitFor();
  }

  /** Cold-starts a closed app, or returns to one in the background. */
  async openApp(): Promise<void> {
    await this.system.getByRole('button', { name: 'Launch Bavn' }).click();
    await this.app.getByRole('banner').waitFor();
  }

  async tapNotification(text: string | RegExp): Promise<void> {
    await this.system.getByRole('button', { name: 'System tray' }).click();
    await this.system
      .locator('.tray')
      .getByRole('button', { name: text })
      .click();
  }

  /** Oldest first. A notification reads `title\nbody`. Use with `expect.poll`. */
  async getOutputs(kind: DeviceOutput['kind']): Promise<string[]> {
    const { outputs } = await this.getDeviceState();
    return outputs
      .filter(output => output.kind === kind)
      .map(({ text }) => text);
  }

  /** The app's key-value storage and keychain. */
  async getStoredItems(): Promise<Record<string, string>> {
    const { installationId } = await this.getDeviceState();
    const prefix = getAppStoragePrefix(installationId);
    const items = await this.page.evaluate(() =>
      Object.entries<string>(localStorage),
    );
    return Object.fromEntries(
      items
        .filter(([key]) => key.startsWith(prefix))
        .map(([key, value]) => [key.slice(prefix.length), value]),
    );
  }

  tapButton(name: string | RegExp): Promise<void> {
    return this.app.getByRole('button', { name }).click();
  }

  /** Presses SOS until the phone vibrates to confirm the hold. */
  async holdSos(): Promise<void> {
    const countCompletedHolds = async () =>
      (await this.getOutputs('vibration')).filter(
        pattern => pattern === 'holdCompleted',
      ).length;
    const initialCount = await countCompletedHolds();
    await this.app.getByRole('button', { name: /^SOS/ }).hover();
    await this.page.mouse.down();
    await expect
      .poll(countCompletedHolds, { intervals: [200] })
      .toBeGreaterThan(initialCount);
    await this.page.mouse.up();
  }

  /** Taps the digits on the PIN pad, without submitting. */
  async typePin(pin: string): Promise<void> {
    for (const digit of pin) {
      await this.app.getByRole('button', { name: digit, exact: true }).click();
    }
  }

  async saveScreenshot(path: string): Promise<void> {
    await this.page.screenshot({ path, animations: 'disabled' });
  }
}
