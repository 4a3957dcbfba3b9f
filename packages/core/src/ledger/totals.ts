import type { Currency } from '../money/currency';
import { dualAmount, type DualAmount } from '../money/money';
import type { SavingsSource, TransactionType } from '../records/transaction';

/** One ledger line, or the sum of several with the same type and source. Amounts are never negative. */
export interface LedgerSum {
  type: TransactionType;
  savingsSource: SavingsSource | null;
  localMinor: number;
  usdMinor: number;
}

export interface Totals {
  income: DualAmount;
  /** Expenses less refunds. */
  spent: DualAmount;
  /** Savings out of logged income. They are part of income less spending already, so `saved` doesn't add them. */
  setAside: DualAmount;
  savedElsewhere: DualAmount;
  saved: DualAmount;
}

/** How each sort of line counts toward each total. */
const WEIGHTS: Record<string, Partial<Record<keyof Totals, 1 | -1>>> = {
  income: { income: 1, saved: 1 },
  expense: { spent: 1, saved: -1 },
  refund: { spent: -1, saved: 1 },
  'savings/income': { setAside: 1 },
  'savings/elsewhere': { savedElsewhere: 1, saved: 1 },
};

/** The one definition of every total on every screen. */
export function totalsOf(lines: readonly LedgerSum[], localCurrency: Currency): Totals {
  function total(name: keyof Totals): DualAmount {
    let [localMinor, usdMinor] = [0, 0];
    for (const line of lines) {
      const weight =
        WEIGHTS[line.savingsSource ? `${line.type}/${line.savingsSource}` : line.type]?.[name] ?? 0;
      localMinor += weight * line.localMinor;
      usdMinor += weight * line.usdMinor;
    }
    return dualAmount(localMinor, localCurrency, usdMinor);
  }
  return {
    income: total('income'),
    spent: total('spent'),
    setAside: total('setAside'),
    savedElsewhere: total('savedElsewhere'),
    saved: total('saved'),
  };
}

export const TOTAL_LABELS: Record<keyof Totals, string> = {
  income: 'Income',
  spent: 'Spent',
  saved: 'Saved',
  setAside: 'Set aside from income',
  savedElsewhere: 'Saved from elsewhere',
};
