import { type ErrorCode, pinSchema } from '@bavn/protocol';
import type { ServerContext } from '../../context';
import { RequestError } from '../../http/RequestError';
import { resetPin } from '../../members/setPin';
import { deleteAccount } from '../deleteAccount';
import type { Account } from './getAccount';
import type { MessageKey } from './texts';

const MESSAGE_BY_ERROR_CODE: Partial<Record<ErrorCode, MessageKey>> = {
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
): Promise<MessageKey | null> {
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
    return MESSAGE_BY_ERROR_CODE[error.code] ?? 'tryLater';
  }
}

export async function submitPinReset(
  context: ServerContext,
  account: Account,
  form: { pin: string; repeatedPin: string },
): Promise<MessageKey> {
  const { data: pin } = pinSchema.safeParse(form.pin);
  if (!pin) {
    return 'pinFormat';
  }
  if (form.pin !== form.repeatedPin) {
    return 'pinMismatch';
  }
  await resetPin(context, account.memberKey, pin);
  return 'pinSaved';
}
