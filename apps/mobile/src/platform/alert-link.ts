import type { AlertMessage } from '@expat/core';

/** The screen that an alert opens. */
export function alertHref({ budgetId, billId }: AlertMessage['data']): string {
  return budgetId ? `/budget/${budgetId}` : `/bill/${billId}`;
}
