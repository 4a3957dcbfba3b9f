import {
  billChanges,
  BLANK_BUDGET_DRAFT,
  blankBillDraft,
  budgetChanges,
  SEEDED_CATEGORIES,
} from '@expat/core';
import { randomUUID } from 'node:crypto';
import { TODAY } from './test-server';

/** A Groceries budget of ¥10,000 that warns at 80%, but for `typed`. */
export function newBudget(typed = {}, today = TODAY) {
  const draft = {
    ...BLANK_BUDGET_DRAFT,
    categoryId: SEEDED_CATEGORIES.groceries.id,
    limit: '10000',
    ...typed,
  };
  return budgetChanges(draft, { isNew: true, currency: typed.currency ?? 'JPY', today, freeGeneration: 1 })
    .value[0];
}

/** Monthly rent, due on 20 March with a reminder 3 days before, but for `typed`. */
export function newBill(typed = {}) {
  const draft = {
    ...blankBillDraft('JPY', '2027-03-20'),
    name: 'Rent',
    amount: '150000',
    categoryId: SEEDED_CATEGORIES.rent.id,
    ...typed,
  };
  return billChanges(draft, undefined, { id: randomUUID(), nowMs: Date.parse(TODAY) }).value[0];
}
