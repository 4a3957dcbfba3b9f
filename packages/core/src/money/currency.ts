import * as v from 'valibot';

/** Only USD gets a bare `$`, so that no other dollar or peso can be mistaken for it. */
export const CURRENCIES = {
  USD: { name: 'US dollar', symbol: '$', decimals: 2 },
  JPY: { name: 'Japanese yen', symbol: '¥', decimals: 0 },
  GBP: { name: 'British pound', symbol: '£', decimals: 2 },
  CAD: { name: 'Canadian dollar', symbol: 'CA$', decimals: 2 },
  MXN: { name: 'Mexican peso', symbol: 'MX$', decimals: 2 },
  EUR: { name: 'Euro', symbol: '€', decimals: 2 },
  CHF: { name: 'Swiss franc', symbol: 'CHF\u00a0', decimals: 2 },
  AUD: { name: 'Australian dollar', symbol: 'A$', decimals: 2 },
  THB: { name: 'Thai baht', symbol: '฿', decimals: 2 },
  KRW: { name: 'South Korean won', symbol: '₩', decimals: 0 },
  BRL: { name: 'Brazilian real', symbol: 'R$', decimals: 2 },
} as const;

export type Currency = keyof typeof CURRENCIES;

export const CURRENCY_CODES = Object.keys(CURRENCIES) as Currency[];

export const CurrencySchema = v.picklist(CURRENCY_CODES, 'Choose a supported currency.');

export function minorPerUnit(currency: Currency): number {
  return 10 ** CURRENCIES[currency].decimals;
}
