import * as v from 'valibot';
import { utcDay, type Day } from './day';

/** Making a formatter takes milliseconds, and using one microseconds. Only real zones get in, so this stays small. */
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatterFor(timeZone: string): Intl.DateTimeFormat {
  const key = timeZone.toLowerCase();
  const parts = {
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hour12: false,
  } as const;
  // dayjs's time zone plugin gives NaN on Hermes, and only en-US output is the same in every engine.
  const formatter = formatters.get(key) ?? new Intl.DateTimeFormat('en-US', { timeZone, ...parts });
  formatters.set(key, formatter);
  return formatter;
}

/** What a clock in the zone shows at an instant, to the minute, as if it were UTC. */
function wallClockMs(timeZone: string, epochMs: number): number {
  const digits = formatterFor(timeZone).format(epochMs).match(/\d+/g) ?? [];
  const [month = 0, day, year = 0, hour = 0, minute] = digits.map(Number);
  // Some engines call midnight 24:00.
  return Date.UTC(year, month - 1, day, hour % 24, minute);
}

/** The calendar day in an IANA time zone at an instant. */
export function todayIn(timeZone: string, nowMs: number): Day {
  return utcDay(wallClockMs(timeZone, nowMs));
}

/** When clocks in the zone strike an hour on a day. */
export function instantAt(day: Day, hour: number, timeZone: string): number {
  const wantedMs = Date.parse(day) + hour * 3_600_000;
  const corrected = (guessMs: number) => guessMs + wantedMs - wallClockMs(timeZone, guessMs);
  // The second step matters when the clocks change between the first guess and the answer.
  return corrected(corrected(wantedMs));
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
