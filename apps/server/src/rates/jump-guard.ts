import {
  addDays,
  daysBetween,
  rateBook,
  ratesOn,
  type Currency,
  type Day,
  type RateBook,
  type Snapshot,
} from '@expat/core';
import type { Reading } from './rate-store';

const MAX_MOVE = 0.25;

/**
 * 25% against a rate up to a week old, and 25% more for each month begun after that. Otherwise a real devaluation, or
 * a long outage, would shut the feed out for good.
 */
function allowedMove(ageDays: number): number {
  return MAX_MOVE * (1 + Math.max(0, Math.ceil((ageDays - 7) / 30)));
}

function jumpingCurrency(book: RateBook, { date, quotesE8 }: Reading): Currency | undefined {
  return (Object.entries(quotesE8) as [Currency, number][]).find(([currency, rateE8]) => {
    const before = ratesOn(book, addDays(date, -1), 'USD', currency);
    if (!before) return false;
    const allowed = allowedMove(daysBetween(before.snapshot.date, date));
    const ratio = rateE8 / before.toE8;
    return ratio > 1 + allowed || ratio < (1 - MAX_MOVE) * ((1 + MAX_MOVE) / (1 + allowed));
  })?.[0];
}

/** Splits the feed's days, oldest first, into believable ones and jumps. Each is compared with the last believed rate. */
export function screenForJumps(known: readonly Snapshot[], readings: readonly Reading[]) {
  const accepted: Reading[] = [];
  const jumps: { date: Day; currency: Currency }[] = [];
  let book = rateBook(known);
  for (const reading of readings) {
    const currency = jumpingCurrency(book, reading);
    if (currency) {
      jumps.push({ date: reading.date, currency });
    } else {
      accepted.push(reading);
      book = rateBook([...book.snapshots, { ...reading, source: 'feed', revision: Number.MAX_SAFE_INTEGER }]);
    }
  }
  return { accepted, jumps };
}
