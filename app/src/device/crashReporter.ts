import Bugsnag from '@bugsnag/react-native';
import type { CrashReporter } from '../ports/system';

/**
 * MainApplication.kt and AppDelegate.swift start the native client under the
 * same condition. They also hold the privacy options, which JS cannot set.
 */
export function createCrashReporter(hasBugsnagKey: boolean): CrashReporter {
  if (hasBugsnagKey) {
    try {
      Bugsnag.start();
    } catch {
      // The native client is not running. The app must launch without it.
    }
  }
  return {
    reportError(error) {
      if (Bugsnag.isStarted()) {
        // Bugsnag serializes a non-Error value, which may hold personal data.
        Bugsnag.notify(
          error instanceof Error
            ? error
            : new Error(`Non-Error value of type ${typeof error} was thrown`),
        );
      }
    },
  };
}
