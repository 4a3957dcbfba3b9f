import { formatCount, formatShortMonth, periodName, TOTAL_LABELS, type Report } from '@expat/core';
import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { AmountRow } from '@/ui/amount-row';
import { AmountTable } from '@/ui/amount-table';
import { Group } from '@/ui/group';
import { Text } from '@/ui/text';
import { space, useColors } from '@/ui/theme';
import { CategoryAmountRow } from '../categories/category-amount-row';

const SAVINGS_NOTES = { setAside: 'Already part of Saved', savedElsewhere: 'Added to Saved' };

/** The report as it stands on screen, and in its picture. */
export function ReportView({
  report: { period, count, totals, spending, income, months },
  ref,
}: {
  report: Report;
  ref: Ref<View>;
}) {
  const tables = [
    { title: 'Spending by category', lines: spending, whole: totals.spent },
    { title: 'Income by category', lines: income, whole: totals.income },
  ];
  return (
    // Android would otherwise leave this view out of the native tree, and there would be nothing to capture.
    <View
      ref={ref}
      testID="report"
      collapsable={false}
      style={[styles.report, { backgroundColor: useColors().ground }]}
    >
      <View>
        <Text role="heading" aria-level={2} variant="title">
          {periodName(period)}
        </Text>
        <Text variant="caption" tone="muted">
          {formatCount(count, 'transaction')}, each at the rate of its own day
        </Text>
      </View>
      <Group>
        {(['income', 'spent', 'saved'] as const).map((total) => (
          <AmountRow
            key={total}
            title={TOTAL_LABELS[total]}
            amount={totals[total]}
            testID={`report-${total}`}
          />
        ))}
        {(['setAside', 'savedElsewhere'] as const).map(
          (total) =>
            totals[total].local.minor > 0 && (
              <AmountRow
                key={total}
                title={TOTAL_LABELS[total]}
                subtitle={SAVINGS_NOTES[total]}
                amount={totals[total]}
              />
            ),
        )}
      </Group>
      {tables.map(
        ({ title, lines, whole }) =>
          lines.length > 0 && (
            <Group key={title} title={title}>
              {lines.map((line) => (
                <CategoryAmountRow key={line.categoryId} line={line} whole={whole} />
              ))}
            </Group>
          ),
      )}
      {count > 0 && months.length > 0 && (
        <Group title="Month by month">
          <AmountTable
            headings={['', 'Income', 'Spent', 'Saved']}
            rows={months.map(({ month, totals: each }) => ({
              name: formatShortMonth(month),
              amounts: [each.income, each.spent, each.saved],
            }))}
          />
        </Group>
      )}
    </View>
  );
}

// It reaches into the screen's margins, so that the picture has margins of its own.
const styles = StyleSheet.create({
  report: {
    gap: space.md,
    marginHorizontal: -space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.md,
  },
});
