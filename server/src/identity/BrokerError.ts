import type { BrokerFailure } from '@bavn/protocol';

/** `message` is logged, so it must contain no claim and no text from the broker. */
export class BrokerError extends Error {
  constructor(
    readonly failure: BrokerFailure,
    message: string,
  ) {
    super(message);
  }
}
