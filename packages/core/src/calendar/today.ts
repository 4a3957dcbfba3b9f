import * as v from 'valibot';
import type { Day } from './day';

/** Making a formatter takes milliseconds, and using one microseconds. Only real zones get in, so this stays small. */
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatterFor(timeZone: string): Intl.DateTimeFormat {
  const key = timeZone.toLowerCase();
  const date = { year: 'numeric', month: '2-digit', day: '2-digit' } as const;
  // dayjs's time zone plugin gives NaN on Hermes, and only en-US output is the same in every engine.
  const formatter = formatters.get(key) ?? new Intl.DateTimeFormat('en-US', { timeZone, ...date });
  formatters.set(key, formatter);
  return formatter;
}

/** The calendar day in an IANA time zone at an instant. */
export function todayIn(timeZone: string, nowMs: number): Day {
  const [month, day, year] = formatterFor(timeZone).format(nowMs).match(/\d+/g) ?? [];
  return `${year}-${month}-${day}` as Day;
}

function isTimeZone(name: string): boolean {
  try {
    todayIn(name, 0);
    return true;
  } catch {
    return false;
  }
}

export const TimeZoneSchema = v.pipe(
  v.string(),
  v.maxLength(64),
  v.check(isTimeZone, 'Use an IANA time zone, such as Asia/Tokyo.'),
);
