import { expect, test } from 'vitest';
import { BOOK, bookOf } from '../../test/ledger';
import { amountIn, closerPricing, price } from './pricing';
import { rateAgeLabel } from './rate-label';

const yen = (minor) => ({ minor, currency: 'JPY' });

test('a row is priced by the nearest snapshot on or before its date', () => {
  const book = bookOf({ '2027-03-05': { EUR: 0.9 }, '2027-03-08': { EUR: 0.8 } });
  expect(price(book, { minor: 4500, currency: 'EUR' }, '2027-03-07', 'EUR')).toMatchObject({
    amountUsdMinor: 5000,
    rateDate: '2027-03-05',
  });
});

test('¥102 at 149.2 stays ¥102, and is $0.68', () => {
  const priced = price(bookOf({ '2027-03-05': { JPY: 149.2 } }), yen(102), '2027-03-05', 'JPY');
  expect(priced).toMatchObject({ amountLocalMinor: 102, amountUsdMinor: 68 });
});

test('£40 at 0.80 is $50.00, and ¥7,500 at 150', () => {
  expect(price(BOOK, { minor: 4000, currency: 'GBP' }, '2027-03-05', 'JPY')).toMatchObject({
    amountUsdMinor: 5000,
    amountLocalMinor: 7500,
  });
});

test('a missing rate is never 1', () => {
  expect(price(BOOK, yen(100), '2027-02-28', 'JPY')).toBeUndefined();
  expect(price(BOOK, { minor: 100, currency: 'THB' }, '2027-03-05', 'JPY')).toBeUndefined();
});

test('a snapshot that lacks one of the two currencies is passed over', () => {
  const book = bookOf({ '2027-03-01': { JPY: 150, GBP: 0.8 }, '2027-03-05': { JPY: 160 } });
  expect(price(book, { minor: 4000, currency: 'GBP' }, '2027-03-05', 'JPY')).toMatchObject({
    amountLocalMinor: 7500,
    rateDate: '2027-03-01',
  });
});

test('a new row takes the corrected revision, and an old one keeps its own in a new local currency', () => {
  const first = { '2027-03-05#1': { JPY: 150, EUR: 0.9 } };
  const row = price(bookOf(first), yen(3000), '2027-03-05', 'JPY');
  const corrected = bookOf({ ...first, '2027-03-05#2': { JPY: 100, EUR: 0.5 } });
  expect(amountIn(corrected, row, 'EUR')).toEqual({ minor: 1800, currency: 'EUR' });
  expect(price(corrected, yen(3000), '2027-03-05', 'JPY')).toMatchObject({
    amountUsdMinor: 3000,
    rateRevision: 2,
  });
});

test('closer pricing is offered only where the rate was over five days old', () => {
  const later = bookOf({ '2027-03-01': { JPY: 150 }, '2027-03-04': { JPY: 120 } });
  expect(closerPricing(later, price(BOOK, yen(3000), '2027-03-06', 'JPY'))).toBeUndefined();
  expect(closerPricing(BOOK, price(BOOK, yen(3000), '2027-03-07', 'JPY'))).toBeUndefined();
  expect(closerPricing(later, price(BOOK, yen(3000), '2027-03-07', 'JPY'))).toMatchObject({
    amountUsdMinor: 2500,
  });
});

test.each([
  [{}, 'today'],
  [{ snapshotDate: '2027-03-04' }, 'Rates from Mar 4'],
  [{ online: false }, 'Rates from Mar 5'],
  [{ confirmedOn: '2027-03-09' }, 'Rates from Mar 5'],
])('the rate label with %j is "%s"', (differences, label) => {
  const fresh = { snapshotDate: '2027-03-05', today: '2027-03-10', online: true, confirmedOn: '2027-03-10' };
  expect(rateAgeLabel({ ...fresh, ...differences })).toBe(label);
});
