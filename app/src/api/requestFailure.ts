import { errorResponseSchema } from '@bavn/protocol';
import { z } from 'zod';

const serverErrorSchema = errorResponseSchema.shape.error;

/** `network` covers everything that is not our server's answer: timeouts, proxies, captive portals. */
const requestFailureSchema = serverErrorSchema.extend({
  code: z.enum([...serverErrorSchema.shape.code.options, 'network']),
});
export type RequestFailure = z.infer<typeof requestFailureSchema>;

/** Narrows a caught value. Anything that is not a request failure becomes `internal`. */
export function toRequestFailure(error: unknown): RequestFailure {
  return (
    requestFailureSchema.safeParse(error).data ?? {
      code: 'internal',
      message: 'Unexpected client error',
    }
  );
}

/** A failure that the app detects itself, in a form that can be thrown. */
export function createRequestError(
  code: RequestFailure['code'],
  message: string,
): Error & RequestFailure {
  return Object.assign(new Error(message), { code });
}
