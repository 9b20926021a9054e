import type { ServerEvent, ServerEventOf } from '@bavn/protocol';
import { alarmDescribers } from './alarmNotifications';
import { circleDescribers } from './circleNotifications';
import type {
  DescriptionContext,
  EventDescribers,
  EventDescription,
} from './eventDescription';
import { walkDescribers } from './walkNotifications';

const DESCRIBERS_BY_EVENT_TYPE: EventDescribers = {
  ...alarmDescribers,
  ...circleDescribers,
  ...walkDescribers,
};

export function describeEvent<Type extends ServerEvent['type']>(
  event: ServerEventOf<Type> & { type: Type },
  context: DescriptionContext,
): EventDescription | null {
  const type: Type = event.type;
  return DESCRIBERS_BY_EVENT_TYPE[type]?.(event, context) ?? null;
}
