import type { ServerEvent } from '@bavn/protocol';
import type { Unsubscribe } from './common';

export interface PushChannel {
  /** Resolves with the push token of this installation. */
  register(): Promise<string>;
  onMessage(handler: (event: ServerEvent) => void): Unsubscribe;
  /** Called when the member opens the app from a push notification. */
  onOpen(handler: (event: ServerEvent) => void): Unsubscribe;
}
