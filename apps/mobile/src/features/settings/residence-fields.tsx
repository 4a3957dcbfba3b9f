import { COUNTRIES, COUNTRY_CODES, CURRENCIES, type Country, type Currency } from '@expat/core';
import { CurrencyPicker } from '@/ui/currency-picker';
import { Group } from '@/ui/group';
import { Picker } from '@/ui/picker';
import { Row } from '@/ui/row';

interface Props {
  countryCode: Country | null;
  localCurrency: Currency;
  error?: string;
  onChange: (residence: { countryCode: Country; localCurrency: Currency }) => void;
}

const countryOptions = () =>
  COUNTRY_CODES.map((code) => ({
    value: code,
    label: COUNTRIES[code].name,
    detail: COUNTRIES[code].currency,
  }));

/** A country brings its currency, which can then be changed. */
export function ResidenceFields({ countryCode, localCurrency, error, onChange }: Props) {
  return (
    <Group error={error} footer="Amounts are shown in your local currency, with US dollars beside them.">
      <Picker
        title="Country"
        options={countryOptions}
        value={countryCode}
        onChange={(code) => onChange({ countryCode: code, localCurrency: COUNTRIES[code].currency })}
      >
        {(open) => (
          <Row
            title="Country"
            value={countryCode ? COUNTRIES[countryCode].name : 'Choose'}
            opens
            onPress={open}
          />
        )}
      </Picker>
      {countryCode && (
        <CurrencyPicker
          value={localCurrency}
          preferred={COUNTRIES[countryCode].currency}
          onChange={(currency) => onChange({ countryCode, localCurrency: currency })}
        >
          {(open) => (
            <Row title="Local currency" value={CURRENCIES[localCurrency].name} opens onPress={open} />
          )}
        </CurrencyPicker>
      )}
    </Group>
  );
}
