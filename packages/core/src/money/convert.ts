import { minorPerUnit, type Currency } from './currency';
import { divideRounded } from './decimal';
import { money, type Money } from './money';

/** Rates are units per 1 USD, held as integers with this many decimals; such names end in `E8`. */
export const RATE_DECIMALS = 8;
export const USD_RATE_E8 = 10 ** RATE_DECIMALS;

/** Goes through USD without rounding there, so converting a currency to itself changes nothing. */
export function convert(amount: Money, fromRateE8: number, to: Currency, toRateE8: number): Money {
  const numerator = BigInt(amount.minor) * BigInt(toRateE8) * BigInt(minorPerUnit(to));
  const divisor = BigInt(fromRateE8) * BigInt(minorPerUnit(amount.currency));
  return money(divideRounded(numerator, divisor), to);
}
