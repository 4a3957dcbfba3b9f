import {
  applyChanges,
  blankTransactionDraft,
  onboardingChanges,
  rateBook,
  rowKeyText,
  SEEDED_CATEGORIES,
  transactionChanges,
} from '../src';

export const USER_ID = '11111111-1111-4111-8111-111111111111';
export const ROW_ID = '22222222-2222-4222-8222-222222222222';
export const TODAY = '2027-03-10';
export const GROCERIES = SEEDED_CATEGORIES.groceries.id;

/** `bookOf({ '2027-03-05': { JPY: 150 }, '2027-03-05#2': { JPY: 151 } })`, where `#` gives a revision. */
export function bookOf(days) {
  return rateBook(
    Object.entries(days).map(([key, rates]) => ({
      date: key.slice(0, 10),
      revision: Number(key.slice(11)),
      source: 'file',
      quotesE8: Object.fromEntries(
        Object.entries(rates).map(([code, rate]) => [code, Math.round(rate * 1e8)]),
      ),
    })),
  );
}

export const BOOK = bookOf({ '2027-03-01': { JPY: 150, GBP: 0.8, EUR: 0.9 } });

/** Fills in the editor for ¥3,000 of groceries in Japan, but for `typed` and `context`, and saves. */
export function saveDraft(typed = {}, context = {}) {
  const draft = { ...blankTransactionDraft('JPY', TODAY), amount: '3000', categoryId: GROCERIES, ...typed };
  return transactionChanges(
    draft,
    { book: BOOK, localCurrency: 'JPY', today: TODAY, ...context },
    { id: ROW_ID, nowMs: 0 },
  );
}

export function savedRow(typed, context) {
  return { ...saveDraft(typed, context).value[0].fields, id: ROW_ID, generation: 1 };
}

/** A user's rows in memory, straight after onboarding in Japan. */
export function onboarded(targets = {}) {
  const rows = new Map();
  const store = {
    apply(...changes) {
      const result = applyChanges(changes, (key) => rows.get(rowKeyText(key)), {
        userId: USER_ID,
        today: TODAY,
      });
      for (const row of result.value?.rows ?? []) rows.set(rowKeyText(row), row);
      return result;
    },
    get(kind, id) {
      const row = rows.get(rowKeyText({ kind, id }));
      return row?.fields && { ...row.fields, id, generation: row.generation };
    },
  };
  const draft = { countryCode: 'JP', localCurrency: 'JPY', monthlyIncome: '', savingsGoal: '', ...targets };
  store.apply(
    ...onboardingChanges(draft, { userId: USER_ID, today: TODAY, timeZone: 'Asia/Tokyo', nowMs: 0 }).value,
  );
  return store;
}
