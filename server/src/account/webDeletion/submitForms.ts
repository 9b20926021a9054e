import { type ErrorCode, pinSchema } from '@bavn/protocol';
import type { ServerContext } from '../../context';
import { RequestError } from '../../http/RequestError';
import { resetPin } from '../../members/setPin';
import { deleteAccount } from '../deleteAccount';
import type { FormResult } from './formResult';
import type { Account } from './getAccount';

const RESULT_BY_ERROR_CODE: Partial<Record<ErrorCode, FormResult>> = {
  pin_wrong: 'pinWrong',
  pin_locked: 'pinLocked',
  pin_not_set: 'pinNotSet',
  alarm_active: 'alarmOrWalk',
  walk_active: 'alarmOrWalk',
};

/** Resolves with the reason for a refusal, or `null` once the account is deleted. */
export async function submitDeletion(
  context: ServerContext,
  { memberKey }: Account,
  form: { pin: string },
): Promise<FormResult | null> {
  const { data: pin } = pinSchema.safeParse(form.pin);
  if (!pin) {
    return 'pinFormat';
  }
  try {
    await deleteAccount(context, memberKey, pin);
    return null;
  } catch (error) {
    if (!(error instanceof RequestError)) {
      throw error;
    }
    return RESULT_BY_ERROR_CODE[error.code] ?? 'tryLater';
  }
}

export async function submitPinReset(
  context: ServerContext,
  { memberKey }: Account,
  form: { pin: string; repeatedPin: string },
): Promise<FormResult> {
  const { data: pin } = pinSchema.safeParse(form.pin);
  if (!pin) {
    return 'newPinFormat';
  }
  if (pin !== pinSchema.safeParse(form.repeatedPin).data) {
    return 'pinMismatch';
  }
  await resetPin(context, memberKey, pin);
  return 'pinSaved';
}
