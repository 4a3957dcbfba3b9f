import fc from 'fast-check';
import { expect, test } from 'vitest';
import { convert } from './convert';
import { CURRENCY_CODES, minorPerUnit } from './currency';
import { divideRounded, fromDecimal, toDecimal } from './decimal';

const currency = fc.constantFrom(...CURRENCY_CODES);
const rateE8 = fc.integer({ min: 0.1e8, max: 10_000e8 });
const amount = currency.chain((code) =>
  fc.record({
    minor: fc.integer({ min: 1, max: 99_999_999 * minorPerUnit(code) }),
    currency: fc.constant(code),
  }),
);

test('halves round away from zero', () => {
  expect([5n, 4n, 15n, 25n, -5n, -4n, -25n].map((tenths) => divideRounded(tenths, 10n) + 0)).toEqual([
    1, 0, 2, 3, -1, 0, -3,
  ]);
});

test('a half that floats would miss still rounds up', () => {
  // ¥201 at 200 is exactly $1.005, which as a float is a little less.
  expect(convert({ minor: 201, currency: 'JPY' }, 200e8, 'USD', 1e8).minor).toBe(101);
});

test('an amount converted to its own currency is unchanged', () => {
  fc.assert(
    fc.property(amount, rateE8, (money, rate) => {
      expect(convert(money, rate, money.currency, rate)).toEqual(money);
    }),
    { seed: 3 },
  );
});

test('a conversion is a safe integer within half a minor unit of the exact quotient', () => {
  fc.assert(
    fc.property(amount, rateE8, currency, rateE8, (money, fromRate, to, toRate) => {
      const { minor } = convert(money, fromRate, to, toRate);
      const divisor = BigInt(fromRate) * BigInt(minorPerUnit(money.currency));
      const twiceTheError =
        2n * (BigInt(minor) * divisor - BigInt(money.minor) * BigInt(toRate) * BigInt(minorPerUnit(to)));
      expect(Number.isSafeInteger(minor)).toBe(true);
      expect(twiceTheError > -divisor && twiceTheError <= divisor).toBe(true);
    }),
    { seed: 4, numRuns: 1000 },
  );
});

test('decimal text gives back the integer that it was made from', () => {
  fc.assert(
    fc.property(fc.maxSafeInteger(), fc.integer({ min: 0, max: 8 }), (scaled, decimals) => {
      expect(fromDecimal(toDecimal(scaled, decimals), decimals)).toBe(scaled);
    }),
    { seed: 5 },
  );
});

test('decimal text may have spare zeros, but never a digit that would be lost', () => {
  expect(fromDecimal('3000.00', 0)).toBe(3000);
  expect(() => fromDecimal('3000.50', 0)).toThrow(RangeError);
  expect(() => fromDecimal('abc', 2)).toThrow(RangeError);
});
