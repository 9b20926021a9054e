import type { Writable } from 'node:stream';
import type { Language, Plan, ServerEvent } from '@bavn/protocol';
import type { Settings } from './settings';

export interface Clock {
  now(): Date;
}

export interface PushMessage {
  pushToken: string;
  language: Language;
  event: ServerEvent;
}

/** Reaches devices that have no socket. */
export interface PushSender {
  /**
   * `messages` are for one device, oldest first. Calls for different devices are
   * concurrent. A call that rejects or takes over 4 s is repeated later.
   */
  send(messages: PushMessage[]): Promise<void>;
}

export interface VerifiedPurchase {
  /** Stable across renewals of one store subscription. */
  purchaseId: string;
  plan: Plan;
  periodEndsAt: Date;
  willRenew: boolean;
}

export interface PurchaseVerifier {
  /** Resolves `null` for an invalid `proof`; rejects when the store is unreachable. */
  verify(proof: string): Promise<VerifiedPurchase | null>;
}

/** Everything outside the server. An entry point builds these and passes them in. */
export interface ServerDependencies {
  settings: Settings;
  clock: Clock;
  pushSender: PushSender | null;
  purchaseVerifier: PurchaseVerifier | null;
  logStream: Writable;
  /** Routing threads that start with the server and never stop. Default: 1. */
  minRoutingThreadCount?: number;
}
