import type { SignalKind } from '@bavn/protocol';
import type { IconName } from '../common/Icon';

export const ICON_BY_SIGNAL_KIND: Record<SignalKind, IconName> = {
  call_112: 'call',
  followed: 'visibility',
  cannot_speak: 'voice-over-off',
  hurt: 'healing',
  indoors: 'meeting-room',
  called_112: 'phone-in-talk',
  close: 'near-me',
  cannot_find: 'not-listed-location',
};
