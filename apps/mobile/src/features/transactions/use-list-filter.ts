import { isMonth, monthOf, TRANSACTION_TYPES, type Month, type TransactionType } from '@expat/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useCategory, useLedger } from '@/data/ledger-context';

export interface ListFilter {
  month: Month;
  type: TransactionType | undefined;
  categoryId: string | undefined;
}

/** The month and filters live in the address, so that other screens can link to them and a reload keeps them. */
export function useListFilter(): [ListFilter, (edits: Partial<ListFilter>) => void] {
  const { today } = useLedger();
  const params = useLocalSearchParams<Partial<Record<keyof ListFilter, string>>>();
  const filter = {
    month: isMonth(params.month) ? params.month : monthOf(today),
    type: TRANSACTION_TYPES.find((type) => type === params.type),
    categoryId: useCategory(params.categoryId)?.id,
  };
  return [filter, (edits) => router.setParams(edits)];
}
