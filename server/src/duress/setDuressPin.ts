import type { DuressPinRequest } from '@bavn/protocol';
import type { ServerContext } from '../context';
import { RequestError } from '../http/RequestError';
import type { Caller } from '../identity/sessions';
import { consumePinGrant } from '../members/pinGrant';
import { comparePin, hashPin, serializePinOperation } from '../members/pinHash';

/** Write-only: no response tells whether the member has a duress PIN. A refusal keeps the grant. */
export async function setDuressPin(
  { db, keys, clock }: ServerContext,
  caller: Caller,
  { duressPin }: DuressPinRequest,
): Promise<void> {
  const duressPinHash =
    duressPin &&
    (await serializePinOperation(caller.memberKey, () =>
      hashPin(keys, duressPin),
    ));
  await db.transaction().execute(async transaction => {
    if (!(await consumePinGrant(transaction, caller, clock.now()))) {
      throw new RequestError(
        'forbidden',
        'Setting the duress PIN requires POST /me/pin/grant',
      );
    }
    const { pinHash } = await transaction
      .updateTable('members')
      .set({ duressPinHash })
      .where('key', '=', caller.memberKey)
      .returning('pinHash')
      .executeTakeFirstOrThrow();
    if (duressPin && pinHash && (await comparePin(keys, duressPin, pinHash))) {
      throw new RequestError(
        'pin_not_distinct',
        'duressPin must differ from the PIN',
      );
    }
  });
}
