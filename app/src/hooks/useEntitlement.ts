import { type Member, MINUTE_MS } from '@bavn/protocol';
import {
  type Entitlement,
  getEntitlement,
} from '../services/billing/entitlement';
import { useServerTime } from './useServerTime';

export function useEntitlement(member: Member): Entitlement {
  return getEntitlement(member, useServerTime(MINUTE_MS));
}
