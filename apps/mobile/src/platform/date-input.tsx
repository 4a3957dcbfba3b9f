import { formatDay, isDay } from '@expat/core';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, Pressable, Text } from 'react-native';

export interface DateInputProps {
  label: string;
  /** Days are `YYYY-MM-DD`. */
  value: string;
  max?: string;
  onChange: (day: string) => void;
  color: string;
  dark: boolean;
}

/** The pickers work in instants. Noon, with the picker in UTC, is the same day whatever zone the phone is in. */
const noonOf = (day: string) => new Date(`${day}T12:00:00Z`);

export function DateInput({ label, value, max, onChange, color, dark }: DateInputProps) {
  const picker = {
    mode: 'date',
    timeZoneName: 'UTC',
    value: noonOf(value),
    maximumDate: max === undefined ? undefined : noonOf(max > value ? max : value),
    onValueChange: (_event: unknown, date: Date) => onChange(date.toISOString().slice(0, 10)),
  } as const;

  if (Platform.OS === 'ios')
    return (
      <DateTimePicker
        {...picker}
        accessibilityLabel={label}
        display="compact"
        themeVariant={dark ? 'dark' : 'light'}
      />
    );
  const text = isDay(value) ? formatDay(value) : value;
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${text}`}
      onPress={() => DateTimePickerAndroid.open(picker)}
      style={{ flex: 1, paddingVertical: 12 }}
    >
      <Text style={{ color, fontSize: 17 }}>{text}</Text>
    </Pressable>
  );
}
