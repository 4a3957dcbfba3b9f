import * as v from 'valibot';
import type { Currency } from './currency';

export const COUNTRIES = {
  AU: { name: 'Australia', currency: 'AUD' },
  BR: { name: 'Brazil', currency: 'BRL' },
  CA: { name: 'Canada', currency: 'CAD' },
  FR: { name: 'France', currency: 'EUR' },
  DE: { name: 'Germany', currency: 'EUR' },
  IT: { name: 'Italy', currency: 'EUR' },
  JP: { name: 'Japan', currency: 'JPY' },
  MX: { name: 'Mexico', currency: 'MXN' },
  NL: { name: 'Netherlands', currency: 'EUR' },
  PT: { name: 'Portugal', currency: 'EUR' },
  KR: { name: 'South Korea', currency: 'KRW' },
  ES: { name: 'Spain', currency: 'EUR' },
  CH: { name: 'Switzerland', currency: 'CHF' },
  TH: { name: 'Thailand', currency: 'THB' },
  GB: { name: 'United Kingdom', currency: 'GBP' },
} as const satisfies Record<string, { name: string; currency: Currency }>;

export type Country = keyof typeof COUNTRIES;

export const COUNTRY_CODES = Object.keys(COUNTRIES) as Country[];

export const CountrySchema = v.picklist(COUNTRY_CODES, 'Choose the country you live in.');
