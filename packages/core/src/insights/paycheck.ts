import { addYears, type Day } from '../calendar/day';
import { addMonths, daysOf, monthOf, type Month } from '../calendar/month';
import type { Currency } from '../money/currency';
import type { Money } from '../money/money';
import { convertOn, ratesOn, type RateBook } from '../rates/rate-book';

export interface PaycheckHistory {
  pay: Money;
  /** The last thirteen months, each at its last rate. */
  worth: { month: Month; local: Money }[];
  rate: { date: Day; nowE8: number; lowE8: number; highE8: number; averageE8: number };
}

/** What one monthly USD income has bought in local currency, and today's rate against the past year's. */
export function paycheckHistory(
  pay: Money,
  { book, localCurrency, today }: { book: RateBook; localCurrency: Currency; today: Day },
): PaycheckHistory | undefined {
  const now = ratesOn(book, today, 'USD', localCurrency);
  if (!now || localCurrency === 'USD') return undefined;
  const worth = Array.from({ length: 13 }, (_, index) => addMonths(monthOf(today), index - 12)).flatMap(
    (month) => {
      const local = convertOn(book, month === monthOf(today) ? today : daysOf(month).to, pay, localCurrency);
      return local ? { month, local } : [];
    },
  );

  // The book is in order, so a day's last revision is the one that stays.
  const byDay = new Map([[now.snapshot.date, now.toE8]]);
  const yearAgo = addYears(today, -1);
  for (const { date, quotesE8 } of book.snapshots) {
    const rateE8 = quotesE8[localCurrency];
    if (rateE8 && date >= yearAgo && date <= today) byDay.set(date, rateE8);
  }
  const rates = [...byDay.values()];
  const averageE8 = Math.round(rates.reduce((sum, rate) => sum + rate, 0) / rates.length);
  return {
    pay,
    worth,
    rate: {
      date: now.snapshot.date,
      nowE8: now.toE8,
      lowE8: Math.min(...rates),
      highE8: Math.max(...rates),
      averageE8,
    },
  };
}
