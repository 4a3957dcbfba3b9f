import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CURRENCY_CODES, minorPerUnit } from './currency';
import { amountText, formatMoney } from './format-money';
import { parseAmount } from './parse-amount';

test.each([
  ['19.99', 'EUR', 1999],
  ['4.35', 'EUR', 435],
  ['7,45', 'EUR', 745],
  ['1.280,60', 'EUR', 128060],
  ['1,280.60', 'EUR', 128060],
  ['1 280,60', 'EUR', 128060],
  ['1\u202f280,60', 'EUR', 128060],
  ["1'280.60", 'EUR', 128060],
  ['1,280', 'USD', 128000],
  ['1.280.000', 'EUR', 128000000],
  ['.5', 'USD', 50],
  ['12.', 'USD', 1200],
  [' €12,5 ', 'EUR', 1250],
  ['12 usd', 'USD', 1200],
  ['850', 'JPY', 850],
  ['850', 'KRW', 850],
  ['850.00', 'JPY', 850],
  ['1,280', 'JPY', 1280],
  ['1.280', 'JPY', 1280],
  ['１２８０', 'JPY', 1280],
  ['￥１，２８０', 'JPY', 1280],
  ['99,999,999', 'KRW', 99999999],
])('%s in %s is %i minor units', (typed, currency, minor) => {
  expect(parseAmount(typed, currency)).toEqual({ ok: true, value: { minor, currency } });
});

test.each([
  ['', 'USD', 'Enter an amount.'],
  ['0', 'USD', 'above zero'],
  ['0.00', 'USD', 'above zero'],
  ['-5', 'USD', 'above zero'],
  ['850.5', 'JPY', 'no decimals'],
  ['850,5', 'KRW', 'no decimals'],
  ['12.345', 'USD', 'at most 2 decimals'],
  ['0,125', 'EUR', 'at most 2 decimals'],
  ['99999999.01', 'USD', '99,999,999'],
  ['100000000', 'JPY', '99,999,999'],
  ['1,28,0', 'USD', 'as a number'],
  ['12,34.56', 'USD', 'as a number'],
  ['1.2.3', 'USD', 'as a number'],
  ['1e5', 'USD', 'as a number'],
  ['$5', 'JPY', 'as a number'],
  ['12 5', 'USD', 'as a number'],
  ['9'.repeat(5000), 'USD', 'as a number'],
])('refused amount %# gets a message that names the cause', (typed, currency, cause) => {
  expect(parseAmount(typed, currency)).toEqual({ ok: false, error: expect.stringContaining(cause) });
});

const anyMoney = fc.constantFrom(...CURRENCY_CODES).chain((currency) =>
  fc.record({
    minor: fc.integer({ min: 1, max: 99_999_999 * minorPerUnit(currency) }),
    currency: fc.constant(currency),
  }),
);

test('every amount reads back as it was shown, and with the marks swapped as in Germany', () => {
  fc.assert(
    fc.property(anyMoney, (amount) => {
      const shown = formatMoney(amount);
      const german = shown.replace(/[.,]/g, (mark) => (mark === '.' ? ',' : '.'));
      for (const text of [amountText(amount), shown, german]) {
        expect(parseAmount(text, amount.currency)).toEqual({ ok: true, value: amount });
      }
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('no text gives anything but a whole, positive amount or a message', () => {
  fc.assert(
    fc.property(fc.string({ unit: fc.constantFrom(..."0123456789.,' -e") }), (text) => {
      const result = parseAmount(text, 'EUR');
      expect(
        result.ok ? Number.isSafeInteger(result.value.minor) && result.value.minor > 0 : result.error !== '',
      ).toBe(true);
    }),
    { seed: 2, numRuns: 2000 },
  );
});
