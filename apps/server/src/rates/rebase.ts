import { CURRENCY_CODES, RateE8Schema, USD_RATE_E8, type Quotes } from '@expat/core';
import * as v from 'valibot';

/** The ECB publishes five or six, so more would only be noise. */
const SIGNIFICANT_DIGITS = 6;

/** Turns the ECB's units per euro into units per USD. A currency that it doesn't quote that day is left out. */
export function rebaseToUsd(perEuro: Record<string, string | undefined>): Quotes {
  const quotes: Quotes = {};
  for (const currency of CURRENCY_CODES) {
    const published = currency === 'EUR' ? '1' : perEuro[currency];
    if (currency === 'USD' || published === undefined || published === 'N/A') continue;
    const rateE8 = Math.round(
      Number((Number(published) / Number(perEuro.USD)).toPrecision(SIGNIFICANT_DIGITS)) * USD_RATE_E8,
    );
    if (!v.is(RateE8Schema, rateE8))
      throw new Error(
        `${currency} at "${published}" and USD at "${perEuro.USD}" per euro give no usable rate`,
      );
    quotes[currency] = rateE8;
  }
  return quotes;
}
