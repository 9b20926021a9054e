import { Platform } from 'react-native';
import type { AppLifecycle } from '../../../src/ports/system';

export function setPlatform(os: 'android' | 'ios') {
  Object.assign(Platform, { OS: os });
}

export async function flushPromises() {
  await jest.advanceTimersByTimeAsync(0);
}

export function createTestLifecycle() {
  let isForeground = true;
  const handlers = new Set<(isForeground: boolean) => void>();
  const lifecycle: AppLifecycle = {
    isForeground: () => isForeground,
    onChange(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
  return {
    ...lifecycle,
    async setForeground(value: boolean) {
      isForeground = value;
      handlers.forEach(handler => handler(value));
      await flushPromises();
    },
  };
}
