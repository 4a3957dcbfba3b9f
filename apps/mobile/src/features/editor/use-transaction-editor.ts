import type { KnownMerchant, TransactionView } from '@expat/client';
import {
  blankTransactionDraft,
  CATEGORY_KIND_OF,
  draftOfTransaction,
  transactionChanges,
  type Currency,
  type TransactionType,
} from '@expat/core';
import { useRef } from 'react';
import { useClient, useDevice } from '@/data/client-context';
import { useLedger } from '@/data/ledger-context';
import { useEditor } from '@/data/use-editor';
import { useRateBook } from '@/data/use-rate-book';

/** The editor's draft, and how one choice fills in others. Nothing that the user chose is overwritten by a guess. */
export function useTransactionEditor(original: TransactionView | undefined) {
  const client = useClient();
  const device = useDevice();
  const { profile, categories, today } = useLedger();
  const { localCurrency } = profile;
  const book = useRateBook();
  const editor = useEditor(() =>
    original ? draftOfTransaction(original) : blankTransactionDraft(localCurrency, today),
  );
  const { draft, update } = editor;
  const chosen = useRef({ currency: original !== undefined, category: original !== undefined });

  function usableCategoryId(categoryId: string | null): string | undefined {
    return categories.find(({ id, archived }) => id === categoryId && !archived)?.id;
  }

  return {
    ...editor,
    context: book && { book, localCurrency, today, original },

    chooseType: (type: TransactionType) => {
      const keepsCategory = CATEGORY_KIND_OF[type] === CATEGORY_KIND_OF[draft.type];
      chosen.current.category &&= keepsCategory;
      // Pay is in dollars. Once digits are typed, though, they keep the currency they were typed in.
      const usualCurrency = type === 'income' ? 'USD' : localCurrency;
      const currency = chosen.current.currency || draft.amount !== '' ? draft.currency : usualCurrency;
      update({ type, currency, date: draft.date, categoryId: keepsCategory ? draft.categoryId : null });
    },

    chooseCurrency: (currency: Currency) => {
      chosen.current.currency = true;
      update({ currency, amount: draft.amount });
    },

    chooseCategory: (categoryId: string) => {
      chosen.current.category = true;
      update({ categoryId });
    },

    chooseMerchant: ({ name, categoryId, currency }: KnownMerchant) => {
      update({
        merchant: name,
        categoryId: chosen.current.category ? draft.categoryId : (usableCategoryId(categoryId) ?? null),
        currency: chosen.current.currency ? draft.currency : currency,
      });
    },

    /** For a known merchant's name that was typed out in full. */
    suggestCategory: ({ categoryId }: KnownMerchant) => {
      if (!chosen.current.category) update({ categoryId: usableCategoryId(categoryId) ?? null });
    },

    save: () => {
      editor.save(async () => {
        const context = {
          book: await client.queries.rateBook(),
          localCurrency,
          today: client.today(),
          original,
        };
        return transactionChanges(draft, context, { id: device.newId(), nowMs: device.nowMs() });
      });
    },
  };
}
