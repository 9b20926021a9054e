import type { DuressPinRequest } from '@bavn/protocol';
import type { ServerContext } from '../context';
import { RequestError } from '../http/RequestError';
import type { Caller } from '../identity/sessions';
import { hashPin } from '../members/pinHash';
import { verifyPin } from '../members/verifyPin';

/** Write-only: no response tells whether the member has a duress PIN. */
export async function setDuressPin(
  context: ServerContext,
  { memberKey }: Caller,
  { pin, duressPin }: DuressPinRequest,
): Promise<void> {
  if (duressPin === pin) {
    throw new RequestError(
      'pin_not_distinct',
      'duressPin must differ from pin',
    );
  }
  await verifyPin(context, memberKey, pin);
  const duressPinHash =
    duressPin === null ? null : await hashPin(context.keys, duressPin);
  await context.db
    .updateTable('members')
    .set({ duressPinHash })
    .where('key', '=', memberKey)
    .execute();
}
