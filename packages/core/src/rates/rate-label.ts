import { daysBetween, type Day } from '../calendar/day';
import { formatShortDay } from '../calendar/format-date';
import { FRESH_RATE_DAYS } from './pricing';

export interface RateFreshness {
  snapshotDate: Day;
  today: Day;
  online: boolean;
  /** The last day on which the server said that this device holds its newest snapshot. */
  confirmedOn: Day | null;
}

/** What follows the rate on screen: `today`, or `Rates from Mar 5`. */
export function rateAgeLabel({ snapshotDate, today, online, confirmedOn }: RateFreshness): string {
  const isCurrent = online && confirmedOn === today && daysBetween(snapshotDate, today) <= FRESH_RATE_DAYS;
  return isCurrent ? 'today' : `Rates from ${formatShortDay(snapshotDate, today)}`;
}
