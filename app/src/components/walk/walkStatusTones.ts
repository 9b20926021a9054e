import type { WalkStatus } from '../../store/selectors/walkSelectors';
import type { Tone } from '../../theme/palette';

export const TONE_BY_WALK_STATUS: Record<WalkStatus, Tone> = {
  active: 'info',
  contactLost: 'caution',
  overdue: 'caution',
  arrived: 'safe',
  alarm: 'danger',
  ended: 'danger',
};
