import type { Day } from '../calendar/day';
import { addMonths, dayIn, daysOf, monthOf, type DayRange, type Month } from '../calendar/month';

export const BASELINES = ['last-month', 'year-ago'] as const;
export type Baseline = (typeof BASELINES)[number];

export interface ComparedPeriods {
  before: DayRange;
  after: DayRange;
  isInProgress: boolean;
}

/** A month and an earlier one. A month in progress is set against the same days of the other. */
export function comparedPeriods(month: Month, baseline: Baseline, today: Day): ComparedPeriods {
  const earlier = addMonths(month, baseline === 'last-month' ? -1 : -12);
  const isInProgress = month === monthOf(today);
  const upToSameDay = (of: Month) => ({
    from: daysOf(of).from,
    to: dayIn(of, isInProgress ? Number(today.slice(8)) : 31),
  });
  return { before: upToSameDay(earlier), after: upToSameDay(month), isInProgress };
}

/** Insights wait for a month of data, counted from the first transaction. */
export function hasEnoughData(firstDay: Day, today: Day): boolean {
  return firstDay <= dayIn(addMonths(monthOf(today), -1), Number(today.slice(8)));
}

/** Rounded to a whole percent. Nothing if there is no whole to be a part of. */
export function percentOf(part: number, whole: number): number | undefined {
  return whole > 0 ? Math.round((100 * part) / whole) : undefined;
}
