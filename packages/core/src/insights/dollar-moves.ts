import type { Day } from '../calendar/day';
import { totalsOf, type LedgerSum } from '../ledger/totals';
import { convert, USD_RATE_E8 } from '../money/convert';
import type { Currency } from '../money/currency';
import { divideRounded } from '../money/decimal';
import { money, type DualAmount } from '../money/money';
import { ratesOn, type RateBook } from '../rates/rate-book';
import type { CurrencySum } from './rate-effect';

const MOVES_PERCENT = [10, 5, 0, -5, -10];

export interface DollarMove {
  /** How much more of every other currency a dollar buys. */
  percent: number;
  cost: DualAmount;
  saved: DualAmount;
}

/**
 * The average of some months at today's rates, and at rates 5% and 10% either side. Every amount stays the same in
 * the currency that it was entered in. Empty if a rate is missing.
 */
export function dollarMoves(
  sums: readonly CurrencySum[],
  monthCount: number,
  context: { book: RateBook; localCurrency: Currency; today: Day },
): DollarMove[] {
  const { book, localCurrency, today } = context;
  const priced = sums.flatMap((sum) => {
    const pair = ratesOn(book, today, sum.currency, localCurrency);
    return pair ? { sum, pair } : [];
  });
  if (monthCount === 0 || priced.length === 0 || priced.length < sums.length) return [];

  return MOVES_PERCENT.map((percent) => {
    // Every rate is scaled by 100, so that the moved ones stay whole numbers.
    const moved = (currency: Currency, rateE8: number) => rateE8 * (currency === 'USD' ? 100 : 100 + percent);
    const lines = priced.map(({ sum, pair }): LedgerSum => {
      const average = money(divideRounded(BigInt(sum.localMinor), BigInt(monthCount)), sum.currency);
      const to = (currency: Currency, rateE8: number) =>
        convert(average, moved(sum.currency, pair.fromE8), currency, moved(currency, rateE8)).minor;
      return { ...sum, localMinor: to(localCurrency, pair.toE8), usdMinor: to('USD', USD_RATE_E8) };
    });
    const { spent, saved } = totalsOf(lines, localCurrency);
    return { percent, cost: spent, saved };
  });
}
