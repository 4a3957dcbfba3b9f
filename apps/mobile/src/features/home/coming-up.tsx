import { monthOf } from '@expat/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useLedger } from '@/data/ledger-context';
import { Group } from '@/ui/group';
import { BillRow } from '../bills/bill-row';
import { useAgenda } from '../bills/use-agenda';
import { BudgetRow } from '../budgets/budget-card';
import { useBudgets } from '../budgets/use-budgets';

const SHOWN = 3;

const seeAll = (tab: string) => ({ label: 'See all', onPress: () => router.navigate(tab) });

/** The budgets nearest their limits and the next bills. Someone who has neither sees no card. */
export function useComingUpCards(): { budgets: ReactNode; bills: ReactNode } {
  const budgets = useBudgets(monthOf(useLedger().today)) ?? [];
  const bills = useAgenda()?.open ?? [];
  const nearest = [...budgets].sort((a, b) => b.status.percent - a.status.percent);
  return {
    budgets: budgets.length > 0 && (
      <Group title="Budgets" action={seeAll('/budgets')}>
        {nearest.slice(0, SHOWN).map((view) => (
          <BudgetRow key={view.budget.id} view={view} />
        ))}
      </Group>
    ),
    bills: bills.length > 0 && (
      <Group title="Next bills" action={seeAll('/bills')}>
        {bills.slice(0, SHOWN).map((open) => (
          <BillRow key={open.bill.id + open.due} open={open} />
        ))}
      </Group>
    ),
  };
}
