import type { Insights } from '@expat/client';
import { formatCount, formatMonthName } from '@expat/core';
import { useLedger } from '@/data/ledger-context';
import { AmountRow } from '@/ui/amount-row';
import { tileFill } from '@/ui/category-tile';
import { DonutChart } from '@/ui/donut-chart';
import { DualAmountText, formatDual } from '@/ui/dual-amount';
import { Group } from '@/ui/group';
import { CategoryAmountRow } from '../categories/category-amount-row';
import { showTransactions } from '../transactions/use-list-filter';
import { InsightCard } from './insight-card';

export function CategoryShareCard({ insights: { month, spent, categories: lines } }: { insights: Insights }) {
  const { categories } = useLedger();
  const open = (categoryId: string) => () => showTransactions({ month, categoryId });
  const slices = lines
    .filter(({ amount }) => amount.local.minor > 0)
    .map(({ categoryId, amount }) => ({
      value: amount.local.minor,
      color: tileFill(categories.find(({ id }) => id === categoryId)?.color ?? ''),
      onPress: open(categoryId),
    }));
  const top = slices.length > 0 && lines[0];
  return (
    <InsightCard
      title="Where it went"
      sentence={
        top
          ? `${top.name} took the most in ${formatMonthName(month)}: ${formatDual(top.amount)}.`
          : `You spent nothing in ${formatMonthName(month)}.`
      }
      picture={
        top && (
          <DonutChart slices={slices}>
            <DualAmountText
              amount={spent}
              size={spent.local.minor < 1e8 ? 'large' : 'regular'}
              align="center"
              testID="insights-spent"
            />
          </DonutChart>
        )
      }
    >
      {lines.map((line) => (
        <CategoryAmountRow key={line.categoryId} line={line} whole={spent} onPress={open(line.categoryId)} />
      ))}
    </InsightCard>
  );
}

export function MerchantsCard({ insights: { month, merchants } }: { insights: Insights }) {
  return (
    <Group title="Top merchants">
      {merchants.map(({ name, count, amount }) => (
        <AmountRow
          key={name}
          title={name}
          subtitle={formatCount(count, 'transaction')}
          amount={amount}
          onPress={() => showTransactions({ month, search: name })}
        />
      ))}
    </Group>
  );
}
