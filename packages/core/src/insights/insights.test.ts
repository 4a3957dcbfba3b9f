import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BOOK, bookOf, TODAY } from '../../test/ledger';
import { formatCompact } from '../money/format-money';
import { comparedPeriods, hasEnoughData } from './comparison';
import { dollarMoves } from './dollar-moves';
import { paycheckHistory } from './paycheck';
import { rateEffect } from './rate-effect';

const line = (currency, localMinor, usdMinor, type = 'expense') => ({
  currency,
  localMinor,
  usdMinor,
  type,
  savingsSource: null,
});
const split = (before, after) => Object.values(rateEffect(before, after)).map(({ minor }) => minor);

test('¥150,000 at 150 and then ¥165,000 at 125 is up $320: $100 from spending and $220 from the rate', () => {
  expect(split([line('JPY', 150_000, 100_000)], [line('JPY', 165_000, 132_000)])).toEqual([
    32_000, 10_000, 22_000,
  ]);
});

test('spending in USD, or in a currency that is new, has no rate part', () => {
  expect(split([line('USD', 1000, 1000)], [line('USD', 2500, 2500), line('EUR', 900, 1000)])).toEqual([
    2500, 2500, 0,
  ]);
});

test('a refund that cancels the earlier spending still leaves a rate to compare with, and income plays no part', () => {
  const before = [
    line('JPY', 15_000, 10_000),
    line('JPY', 15_000, 10_000, 'refund'),
    line('JPY', 999, 1, 'income'),
  ];
  expect(split(before, [line('JPY', 15_000, 12_000)])).toEqual([12_000, 10_000, 2000]);
});

test('the two parts are whole cents that add up to the change', () => {
  const amount = fc.integer({ min: 1, max: 1e9 });
  const lines = fc.array(
    fc.tuple(
      fc.constantFrom('USD', 'JPY', 'EUR'),
      amount,
      amount,
      fc.constantFrom('expense', 'refund', 'income'),
    ),
  );
  const spent = (rows) =>
    rows.reduce((sum, [, , usd, type]) => sum + usd * { expense: 1, refund: -1, income: 0 }[type], 0);
  fc.assert(
    fc.property(lines, lines, (before, after) => {
      fc.pre(before.every(([, local, usd]) => local * 1000 > usd));
      const [, fromSpending, fromRate] = split(
        ...[before, after].map((rows) => rows.map((row) => line(...row))),
      );
      expect([Number.isInteger(fromRate), fromSpending + fromRate]).toEqual([
        true,
        spent(after) - spent(before),
      ]);
    }),
    { seed: 12, numRuns: 300 },
  );
});

test('a month in progress is compared with the same days of the other, and a finished one with all of it', () => {
  expect(comparedPeriods('2027-03', 'last-month', TODAY)).toMatchObject({
    before: { from: '2027-02-01', to: '2027-02-10' },
    after: { to: TODAY },
  });
  expect(comparedPeriods('2027-03', 'last-month', '2027-03-30').before.to).toBe('2027-02-28');
  expect(comparedPeriods('2027-01', 'year-ago', TODAY)).toMatchObject({
    before: { from: '2026-01-01', to: '2026-01-31' },
    after: { to: '2027-01-31' },
  });
});

test('there is enough data a month after the first transaction', () => {
  expect(['2027-02-10', '2027-02-11'].map((firstDay) => hasEnoughData(firstDay, TODAY))).toEqual([
    true,
    false,
  ]);
});

test('a stronger dollar makes local costs cheaper in USD, and leaves dollar amounts alone', () => {
  const twoMonths = [
    line('JPY', 660_000, 1),
    line('USD', 40_000, 40_000),
    line('USD', 1_000_000, 1_000_000, 'income'),
  ];
  const moves = dollarMoves(twoMonths, 2, { book: BOOK, localCurrency: 'JPY', today: TODAY });
  const figures = moves.map(({ percent, cost, saved }) => [
    percent,
    cost.usd.minor,
    cost.local.minor,
    saved.usd.minor,
  ]);
  // ¥330,000 and $200 a month, out of $5,000, at 165, 150 and 135.
  expect([figures[0], figures[2], figures[4]]).toEqual([
    [10, 220_000, 363_000, 280_000],
    [0, 240_000, 360_000, 260_000],
    [-10, 264_444, 357_000, 235_556],
  ]);
  expect(dollarMoves([], 2, { book: BOOK, localCurrency: 'JPY', today: TODAY })).toEqual([]);
});

test("a paycheck is valued at each month's last rate, and today's rate is set against the past year's", () => {
  const book = bookOf({
    '2026-03-01': { JPY: 100 },
    '2027-01-05': { JPY: 140 },
    '2027-01-29': { JPY: 999 },
    '2027-01-29#1': { JPY: 160 },
    '2027-03-09': { JPY: 150 },
  });
  const { worth, rate } = paycheckHistory(
    { minor: 100_000, currency: 'USD' },
    { book, localCurrency: 'JPY', today: TODAY },
  );
  expect(worth.slice(-4).map(({ local }) => local.minor)).toEqual([100_000, 160_000, 160_000, 150_000]);
  expect(rate).toEqual({ date: '2027-03-09', nowE8: 150e8, lowE8: 140e8, highE8: 160e8, averageE8: 150e8 });
});

test("a chart's labels keep about three digits", () => {
  const labels = [
    [0, 'JPY'],
    [185_062, 'JPY'],
    [999_600, 'JPY'],
    [-123_456, 'USD'],
    [4999, 'EUR'],
  ].map(([minor, currency]) => formatCompact({ minor, currency }));
  expect(labels).toEqual(['¥0', '¥185K', '¥1.0M', '−$1.2K', '€50']);
});
