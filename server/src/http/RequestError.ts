import type { ErrorCode, ErrorDetails } from '@bavn/protocol';

/** An expected refusal. `message` is for developers; the app translates `code`. */
export class RequestError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }
}
