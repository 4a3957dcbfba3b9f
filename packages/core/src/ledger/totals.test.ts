import { expect, test } from 'vitest';
import { totalsOf } from './totals';

function localTotals(...lines) {
  const sums = lines.map(([type, localMinor, savingsSource = null]) => ({
    type,
    savingsSource,
    localMinor,
    usdMinor: 0,
  }));
  return Object.fromEntries(
    Object.entries(totalsOf(sums, 'EUR')).map(([name, { local }]) => [name, local.minor]),
  );
}

test('a refund lowers spending and is not income', () => {
  expect(localTotals(['expense', 60], ['refund', 25])).toMatchObject({ spent: 35, income: 0, saved: -35 });
});

test('savings out of logged income are not counted twice, and savings from elsewhere are added', () => {
  const totals = localTotals(
    ['income', 1000],
    ['expense', 300],
    ['savings', 200, 'income'],
    ['savings', 50, 'elsewhere'],
  );
  expect(totals).toEqual({ income: 1000, spent: 300, setAside: 200, savedElsewhere: 50, saved: 750 });
});

test('a total is the sum of its rounded rows', () => {
  const row = { type: 'expense', savingsSource: null, localMinor: 100, usdMinor: 67 };
  expect(totalsOf([row, row, row], 'JPY').spent).toEqual({
    local: { minor: 300, currency: 'JPY' },
    usd: { minor: 201, currency: 'USD' },
  });
});
