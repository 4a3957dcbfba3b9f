import { TRANSACTION_TYPES, type TransactionType } from '@expat/core';

export const TYPE_LABELS: Record<TransactionType, string> = {
  expense: 'Expense',
  income: 'Income',
  savings: 'Savings',
  refund: 'Refund',
};

export const TYPE_CHOICES = TRANSACTION_TYPES.map((value) => ({ value, label: TYPE_LABELS[value] }));
