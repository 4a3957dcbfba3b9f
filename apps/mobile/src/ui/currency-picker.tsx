import { CURRENCIES, CURRENCY_CODES, type Currency } from '@expat/core';
import type { ReactNode } from 'react';
import { Picker } from './picker';

interface Props {
  value: Currency;
  /** Listed first, before USD. */
  preferred: Currency;
  onChange: (currency: Currency) => void;
  children: (open: () => void) => ReactNode;
}

export function CurrencyPicker({ preferred, ...props }: Props) {
  const options = () =>
    [...new Set([preferred, ...CURRENCY_CODES])].map((code) => ({
      value: code,
      label: CURRENCIES[code].name,
      detail: code,
    }));
  return <Picker title="Currency" options={options} {...props} />;
}
