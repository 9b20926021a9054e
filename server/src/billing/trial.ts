import { tz } from '@date-fns/tz';
import { addMonths } from 'date-fns/addMonths';

const TRIAL_MONTH_COUNT = 3;

/** Calendar months in Danish time, clamped to the last day of the month. */
export function getTrialEnd(joinedAt: Date): Date {
  return new Date(
    addMonths(joinedAt, TRIAL_MONTH_COUNT, {
      in: tz('Europe/Copenhagen'),
    }).getTime(),
  );
}
