import * as v from 'valibot';
import type { Day } from './day';

/** The calendar day in an IANA time zone at an instant. */
export function todayIn(timeZone: string, nowMs: number): Day {
  // dayjs's time zone plugin gives NaN on Hermes, and only en-US output is the same in every engine.
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  });
  const [month, day, year] = format.format(nowMs).match(/\d+/g) ?? [];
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
