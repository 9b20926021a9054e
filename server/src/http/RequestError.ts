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

/** A refusal that gives no cause, for one that would reveal a duress PIN or a concealed alarm. */
export function createTryLaterError(): RequestError {
  return new RequestError('unavailable', 'Try again later');
}

export function createAlarmEndedError(): RequestError {
  return new RequestError('alarm_ended', 'The alarm is no longer active');
}
