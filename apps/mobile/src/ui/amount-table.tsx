import { formatMoney, type DualAmount } from '@expat/core';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { DualAmountText } from './dual-amount';
import { Text } from './text';
import { space } from './theme';

interface Props {
  /** The first is over the rows' names. */
  headings: string[];
  rows: { name: string; amounts: DualAmount[] }[];
}

/** About how wide a digit is at the table's usual size, and what the margins and the names take. */
const DIGIT_WIDTH = 9;
const RESERVED_WIDTH = 104;

export function AmountTable({ headings: [first, ...headings], rows }: Props) {
  const longest = Math.max(
    ...rows.flatMap(({ amounts }) => amounts.map(({ local }) => formatMoney(local).length)),
  );
  const { width, fontScale } = useWindowDimensions();
  const size =
    longest * headings.length * DIGIT_WIDTH * fontScale > width - RESERVED_WIDTH ? 'tiny' : 'small';
  // Three columns of amounts leave room only for a short name.
  const nameStyle = { flex: headings.length > 2 ? 0.45 : 0.9 };
  return (
    <View role="table" style={styles.table}>
      <View role="row" style={styles.row}>
        <Text role="columnheader" variant="caption" tone="muted" style={nameStyle}>
          {first}
        </Text>
        {headings.map((heading) => (
          <Text
            key={heading}
            role="columnheader"
            variant="caption"
            tone="muted"
            style={[styles.cell, styles.heading]}
          >
            {heading}
          </Text>
        ))}
      </View>
      {rows.map(({ name, amounts }) => (
        <View key={name} role="row" style={styles.row}>
          <Text role="rowheader" variant="detail" style={nameStyle}>
            {name}
          </Text>
          {amounts.map((amount, index) => (
            <View key={index} role="cell" style={styles.cell}>
              <DualAmountText amount={amount} size={size} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: 12, paddingHorizontal: space.md, paddingVertical: 12 },
  row: { flexDirection: 'row', alignItems: 'center' },
  cell: { flex: 1 },
  heading: { textAlign: 'right' },
});
