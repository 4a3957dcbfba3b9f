import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays, addYears, daysBetween, isDay, utcDay } from './day';
import { formatRelativeDay } from './format-date';
import { addMonths, daysOf, monthOf } from './month';
import { todayIn } from './today';

const instantMs = fc.integer({ min: Date.UTC(1990, 0, 1), max: Date.UTC(2100, 0, 1) });
const anyDay = instantMs.map(utcDay);

test('at 15:30 UTC on 31 March it is 1 April in Tokyo and 31 March in Mexico City', () => {
  const nowMs = Date.parse('2027-03-31T15:30:00Z');
  expect(todayIn('Asia/Tokyo', nowMs)).toBe('2027-04-01');
  expect(todayIn('America/Mexico_City', nowMs)).toBe('2027-03-31');
});

test('23:50 on 31 May is in May, where UTC is already in June', () => {
  expect(monthOf(todayIn('America/Toronto', Date.parse('2027-06-01T03:50:00Z')))).toBe('2027-05');
});

test('today in a zone without daylight saving is the UTC day shifted by its offset', () => {
  fc.assert(
    fc.property(instantMs, (nowMs) => {
      expect(todayIn('Asia/Tokyo', nowMs)).toBe(utcDay(nowMs + 9 * 3_600_000));
    }),
    { seed: 6 },
  );
});

test.each(['2027-02-29', '2027-04-31', '2027-13-01', '2027-1-1', '0027-01-01', '', '2027-01-01T00:00'])(
  '%j is not a day',
  (text) => {
    expect(isDay(text)).toBe(false);
  },
);

test('a year after 29 February is 28 February', () => {
  expect(addYears('2028-02-29', 1)).toBe('2029-02-28');
});

test('adding days and counting them agree', () => {
  fc.assert(
    fc.property(anyDay, fc.integer({ min: -5000, max: 5000 }), (day, count) => {
      const later = addDays(day, count);
      expect([isDay(later), daysBetween(day, later), later > day]).toEqual([true, count, count > 0]);
    }),
    { seed: 7 },
  );
});

test('months hold their days and meet without a gap', () => {
  fc.assert(
    fc.property(anyDay, (day) => {
      const { from, to } = daysOf(monthOf(day));
      expect(from <= day && day <= to).toBe(true);
      expect(addDays(to, 1)).toBe(daysOf(addMonths(monthOf(day), 1)).from);
    }),
    { seed: 8, numRuns: 500 },
  );
});

test('a day is named by its distance from today, and by its year when that differs', () => {
  const names = ['2027-01-02', '2027-01-01', '2026-12-31', '2027-03-07'].map((day) =>
    formatRelativeDay(day, '2027-01-02'),
  );
  expect(names).toEqual(['Today', 'Yesterday', 'Thu, Dec 31, 2026', 'Sun, Mar 7']);
});
