import type { ServerEvent, ServerEventOf } from '@bavn/protocol';
import type { TFunction } from 'i18next';
import type { LocalNotification } from '../../ports/notifier';
import type { RootState } from '../../store/rootReducer';

/** `id` must be equal for every delivery of one event: each id is announced once. */
export type EventDescription = Omit<LocalNotification, 'channelName'>;

export interface DescriptionContext {
  t: TFunction;
  state: RootState;
}

/** A missing entry, or a result of `null`, keeps the event silent. */
export type EventDescribers = {
  [Type in ServerEvent['type']]?: (
    event: ServerEventOf<Type>,
    context: DescriptionContext,
  ) => EventDescription | null;
};
