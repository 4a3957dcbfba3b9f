import { addMonths, formatMonth, type Month } from '@expat/core';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './button';
import { Icon } from './icon';
import { Picker, type Option } from './picker';
import { Text } from './text';
import { space } from './theme';
import { Touchable } from './touchable';

interface Props {
  month: Month;
  /** The months offered in the list. The arrows can go further back. */
  first: Month;
  last: Month;
  onChange: (month: Month) => void;
}

function monthsNewestFirst(first: Month, last: Month): Option<Month>[] {
  const options = [];
  for (let month = last; month >= first; month = addMonths(month, -1)) {
    options.push({ value: month, label: formatMonth(month) });
  }
  return options;
}

export function MonthSwitcher({ month, first, last, onChange }: Props) {
  return (
    <View style={styles.switcher}>
      <Picker
        title="Month"
        options={() => monthsNewestFirst(first < month ? first : month, last)}
        value={month}
        onChange={onChange}
      >
        {(open) => (
          <Touchable aria-label={`Month: ${formatMonth(month)}`} onPress={open} style={styles.month}>
            <Text variant="headline" style={styles.name}>
              {formatMonth(month)}
            </Text>
            <Icon name="down" size={18} tone="accent" />
          </Touchable>
        )}
      </Picker>
      <IconButton label="Previous month" icon="back" onPress={() => onChange(addMonths(month, -1))} />
      <IconButton
        label="Next month"
        icon="forward"
        disabled={month >= last}
        onPress={() => onChange(addMonths(month, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  switcher: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.md, paddingRight: space.xs },
  month: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: space.xs },
  name: { flexShrink: 1 },
});
