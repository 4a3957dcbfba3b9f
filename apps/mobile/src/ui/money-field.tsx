import { CURRENCIES, type Currency } from '@expat/core';
import { StyleSheet } from 'react-native';
import { Text } from './text';
import { TextField } from './text-field';

interface Props {
  label: string;
  currency: Currency;
  value: string;
  onChange: (text: string) => void;
  placeholder?: string;
  error?: string;
}

export function MoneyField({ currency, onChange, ...props }: Props) {
  return (
    <TextField
      {...props}
      inputMode={CURRENCIES[currency].decimals > 0 ? 'decimal' : 'numeric'}
      onChangeText={onChange}
      trailing={<Text tone="muted">{currency}</Text>}
      style={styles.amount}
    />
  );
}

const styles = StyleSheet.create({ amount: { textAlign: 'right' } });
