import * as v from 'valibot';
import { onCalendar, type Day } from './day';

/** A calendar month, `YYYY-MM`. Months compare as strings. */
export const MonthSchema = v.pipe(
  v.string(),
  v.regex(/^(19|[2-9]\d)\d\d-(0[1-9]|1[0-2])$/, 'Enter a real month.'),
  v.brand('Month'),
);
export type Month = v.InferOutput<typeof MonthSchema>;

/** Both ends are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

export function isMonth(text: unknown): text is Month {
  return v.is(MonthSchema, text);
}

export function monthOf(day: Day): Month {
  return day.slice(0, 7) as Month;
}

export function addMonths(month: Month, count: number): Month {
  return onCalendar(month).add(count, 'month').format('YYYY-MM') as Month;
}

export function daysOf(month: Month): DayRange {
  return { from: `${month}-01` as Day, to: `${month}-${onCalendar(month).daysInMonth()}` as Day };
}

/** That day of the month, or its last if the month is shorter. */
export function dayIn(month: Month, dayOfMonth: number): Day {
  return `${month}-${String(Math.min(dayOfMonth, onCalendar(month).daysInMonth())).padStart(2, '0')}` as Day;
}

/** Both ends are included. */
export function monthsFrom(first: Month, last: Month): Month[] {
  const months = [];
  for (let month = first; month <= last; month = addMonths(month, 1)) months.push(month);
  return months;
}
