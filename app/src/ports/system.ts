import type { Unsubscribe } from './common';

export interface Clock {
  /** Device time in epoch milliseconds. It may differ from server time. */
  now(): number;
}

export interface AppLifecycle {
  /** False in the background, and while a call or system dialog has focus. */
  isForeground(): boolean;
  onChange(handler: (isForeground: boolean) => void): Unsubscribe;
}

export interface DeviceInfo {
  platform: 'android' | 'ios';
  appVersion: string;
  /** BCP 47 tag of the system language. */
  locale: string;
  /** 0 to 1, or `null` when unknown. */
  getBatteryLevel(): Promise<number | null>;
}

export interface ExternalApps {
  openDialer(phoneNumber: string): Promise<void>;
  openUrl(url: string): Promise<void>;
  composeSms(body: string): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface CrashReporter {
  reportError(error: unknown): void;
}
