import type { BudgetStatus } from '../budgets/budget-status';
import { formatMoney } from '../money/format-money';
import { money } from '../money/money';
import type { Profile } from '../records/profile';
import { alertKey, type Alert } from './alert';

const LEVELS_REACHED = { ok: [], warning: ['threshold'], over: ['threshold', 'over'] } as const;

function wording({ state, percent, remaining }: BudgetStatus, name: string, hidesAmounts: boolean) {
  const amount = formatMoney(money(Math.abs(remaining.minor), remaining.currency));
  if (state === 'warning') {
    return {
      title: `${name} budget at ${percent}%`,
      body: hidesAmounts ? 'It is getting close to its limit.' : `${amount} left this month`,
    };
  }
  if (remaining.minor === 0) return { title: `${name} budget is used up`, body: 'Nothing left this month' };
  return {
    title: `${name} budget is over`,
    body: hidesAmounts ? 'It has passed its limit.' : `${amount} over this month`,
  };
}

/** Every level that the budget has reached. A jump past both shows only the higher. */
export function budgetAlerts(status: BudgetStatus, name: string, profile: Profile, nowMs: number): Alert[] {
  const levels = LEVELS_REACHED[status.state];
  return levels.map((level, index) => {
    const subject = { kind: 'budget', id: status.categoryId, month: status.month, level } as const;
    const message = {
      ...wording(status, name, profile.hidesAlertAmounts),
      data: { key: alertKey(subject), budgetId: subject.id },
    };
    return {
      subject,
      message,
      atMs: nowMs,
      isSilent: !profile.wantsBudgetAlerts || index < levels.length - 1,
    };
  });
}
