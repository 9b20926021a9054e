import { MAX_CIRCLE_SIZE } from '@bavn/protocol';
import type { TFunction } from 'i18next';
import { toRequestFailure } from '../api/requestFailure';
import { formatFailure } from './formatFailure';

export function formatCircleFailure(t: TFunction, error: unknown): string {
  switch (toRequestFailure(error).code) {
    case 'invite_code_invalid':
      return t('circle.failure.invalidCode');
    case 'invite_code_own':
      return t('circle.failure.ownCode');
    case 'circle_link_exists':
      return t('circle.failure.linkExists');
    case 'member_blocked':
      return t('safety.blocks.circleRefusal');
    case 'circle_full':
      return t('circle.failure.full', { limit: MAX_CIRCLE_SIZE });
    case 'rate_limited':
      return t('circle.failure.rateLimited');
    case 'walk_active':
      return t('circle.failure.walkActive');
    default:
      return formatFailure(t, error);
  }
}
