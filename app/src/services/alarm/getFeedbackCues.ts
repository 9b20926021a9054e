import type { Helper, OwnAlarm } from '@bavn/protocol';
import type { TFunction } from 'i18next';
import { formatSubjectName } from '../../i18n/formatName';
import type { HapticPattern } from '../../ports/feedback';
import type { SosState } from '../../store/slices/sosState';

/** Later helpers are only listed, so that speech does not run through the whole alarm. */
const MAX_ANNOUNCED_HELPER_COUNT = 3;

export interface FeedbackCue {
  haptic: HapticPattern;
  prompt?: string;
}

function getPhaseCues(
  t: TFunction,
  previous: SosState,
  { attempt, stoppedAttempt, alarm, result }: SosState,
): FeedbackCue[] {
  const previousPhase = previous.attempt?.phase;
  if (attempt?.phase === previousPhase) {
    return [];
  }
  // The server refused the subscription or the session.
  const wasRefused =
    previousPhase === 'sending' &&
    !attempt &&
    !result &&
    stoppedAttempt?.localId !== previous.attempt?.localId;
  if (attempt?.phase === 'notSent' || wasRefused) {
    return [{ haptic: 'notSent', prompt: t('prompts.notSent') }];
  }
  if (attempt?.phase === 'active' && attempt.isRaisedHere) {
    const sentences = [
      t(previousPhase === 'sending' ? 'prompts.sent' : 'prompts.sentLate'),
      ...(alarm?.alertedCount === 0 ? [t('prompts.nobodyAlerted')] : []),
    ];
    return [{ haptic: 'sent', prompt: sentences.join(' ') }];
  }
  if (!attempt && result) {
    const key = result.state === 'expired' ? 'expired' : 'ended';
    return [{ haptic: 'ended', prompt: t(`prompts.${key}`) }];
  }
  return [];
}

function getHelperCues(
  t: TFunction,
  previous: OwnAlarm | null,
  { helpers, goingCount }: OwnAlarm,
): FeedbackCue[] {
  const previousGoingCount = previous?.goingCount ?? 0;
  if (goingCount === 0 && previousGoingCount > 0) {
    return [{ haptic: 'notSent', prompt: t('prompts.lastHelperWithdrew') }];
  }
  const getPreviousState = (helper: Helper) =>
    previous?.helpers.find(({ id }) => id === helper.id)?.state;
  const createCue = (
    key: 'helperComing' | 'helperAsksToConfirm',
    { displayName }: Helper,
  ): FeedbackCue => ({
    haptic: 'helperComing',
    prompt: t(`prompts.${key}`, { name: formatSubjectName(t, displayName) }),
  });

  const remainingCount = Math.max(
    0,
    MAX_ANNOUNCED_HELPER_COUNT - previousGoingCount,
  );
  const newHelpers = helpers
    .filter(helper => helper.state === 'going' && !getPreviousState(helper))
    .slice(0, remainingCount);
  const arrivedHelpers = helpers.filter(
    helper =>
      helper.state === 'arrived' && getPreviousState(helper) !== 'arrived',
  );
  return [
    ...newHelpers.map(helper => createCue('helperComing', helper)),
    ...arrivedHelpers.map(helper => createCue('helperAsksToConfirm', helper)),
  ];
}

/** A signal is never spoken: the sender may be hiding. */
function getSignalCues(previous: SosState, current: SosState): FeedbackCue[] {
  const getNewestTime = ({ alarm }: SosState) =>
    alarm?.helperSignals?.[0]?.sentAt ?? '';
  return getNewestTime(current) > getNewestTime(previous)
    ? [{ haptic: 'tick' }]
    : [];
}

/** The vibrations and spoken prompts for one change of the sender's state. */
export function getFeedbackCues(
  t: TFunction,
  previous: SosState,
  current: SosState,
): FeedbackCue[] {
  return [
    ...getPhaseCues(t, previous, current),
    ...(current.alarm ? getHelperCues(t, previous.alarm, current.alarm) : []),
    ...getSignalCues(previous, current),
  ];
}
