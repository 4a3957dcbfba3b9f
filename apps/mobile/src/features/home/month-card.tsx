import { formatMoney, money, monthOf, targetIn, type Money, type Totals } from '@expat/core';
import { StyleSheet, View } from 'react-native';
import { useLedger } from '@/data/ledger-context';
import { Figure, formatDual } from '@/ui/dual-amount';
import { Group } from '@/ui/group';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';
import { RateLine } from '../rates/rate-line';

function TargetProgress({ label, reached, target }: { label: string; reached: Money; target: Money | null }) {
  if (target?.currency !== reached.currency) return null;
  const text = `${label} ${formatMoney(target)}`;
  return (
    <View style={styles.target}>
      <ProgressBar label={text} fraction={reached.minor / target.minor} />
      <Text variant="caption" tone="muted">
        {text}
      </Text>
    </View>
  );
}

/** This month's spent, income and saved, and the rate. */
export function MonthCard({ totals }: { totals: Totals }) {
  const { profile, today } = useLedger();
  const expectedIncome =
    profile.monthlyIncomeUsdMinor === null ? null : money(profile.monthlyIncomeUsdMinor, 'USD');
  return (
    <Group>
      <View style={styles.part}>
        <Figure label="Spent this month" size="hero" amount={totals.spent} testID="home-spent" />
      </View>
      <View style={styles.part}>
        <View style={styles.pair}>
          <View style={styles.half}>
            <Figure label="Income" size="large" amount={totals.income} testID="home-income" />
            <TargetProgress label="Expected" reached={totals.income.usd} target={expectedIncome} />
          </View>
          <View style={styles.half}>
            <Figure label="Saved" size="large" amount={totals.saved} testID="home-saved" />
            <TargetProgress
              label="Goal"
              reached={totals.saved.local}
              target={targetIn(profile.savingsGoal, monthOf(today))}
            />
          </View>
        </View>
        {totals.setAside.local.minor > 0 && (
          <Text variant="caption" tone="muted">
            You set aside {formatDual(totals.setAside)} from your income.
          </Text>
        )}
      </View>
      <RateLine />
    </Group>
  );
}

const styles = StyleSheet.create({
  part: { gap: 12, padding: space.md },
  pair: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: space.md },
  half: { flexGrow: 1, minWidth: '46%' },
  target: { gap: space.xs, marginTop: space.sm },
});
