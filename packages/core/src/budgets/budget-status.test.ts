import { expect, test } from 'vitest';
import { BOOK, GROCERIES, onboarded, ROW_ID, TODAY, USER_ID } from '../../test/ledger';
import { BLANK_BUDGET_DRAFT, budgetChanges, endBudgetChanges } from '../forms/budget-form';
import { planRelocation } from '../forms/relocation';
import { deleteChange } from '../sync/change';
import { budgetPace, budgetStatus, spendingQuestion } from './budget-status';
import { spendingByMonth } from './spending';
import { monthsToLearnFrom, suggestedLimitMinor } from './suggested-limit';

const step = (from, minor, currency = 'JPY') => ({ from, amount: minor && { minor, currency } });

function statusOf(spent, budget = {}, month = '2027-03') {
  const whole = {
    categoryId: GROCERIES,
    limits: [step('2027-01', 1000)],
    alertPct: 80,
    rolloverFrom: null,
    ...budget,
  };
  return budgetStatus(whole, spendingQuestion(whole, month), new Map(Object.entries(spent)));
}

function saveBudget(store, typed = {}, context = {}) {
  const draft = { ...BLANK_BUDGET_DRAFT, categoryId: GROCERIES, limit: '15000', ...typed };
  return budgetChanges(draft, {
    existing: store.get('budget', GROCERIES) ?? undefined,
    isNew: true,
    currency: 'JPY',
    today: TODAY,
    freeGeneration: 1,
    ...context,
  });
}

test.each([
  [799, 'ok', 79],
  [800, 'warning', 80],
  [999, 'warning', 99],
  [1000, 'over', 100],
  [-50, 'ok', 0],
])('%i spent of 1,000 at 80%% is %s', (spent, state, percent) => {
  expect(statusOf({ '2027-03': spent })).toMatchObject({
    state,
    percent,
    remaining: { minor: 1000 - spent },
  });
});

test('a budget of 150 with 60 spent and 25 refunded has 35 spent', () => {
  const lines = [
    { month: '2027-03', type: 'expense', localMinor: 60 },
    { month: '2027-03', type: 'refund', localMinor: 25 },
  ];
  const status = statusOf(Object.fromEntries(spendingByMonth(lines)), { limits: [step('2027-03', 150)] });
  expect([status.spent.minor, status.remaining.minor]).toEqual([35, 115]);
});

test("rollover carries surplus and overspend, each against its own month's limit", () => {
  const budget = { limits: [step('2026-12', 1000), step('2027-02', 500)], rolloverFrom: '2027-01' };
  expect(statusOf({ '2026-12': 1, '2027-01': 700, '2027-02': 600 }, budget)).toMatchObject({
    carried: { minor: 200 },
    remaining: { minor: 700 },
  });
  expect(statusOf({ '2027-02': 2100 }, budget)).toMatchObject({ state: 'over', remaining: { minor: -100 } });
});

test('rollover starts afresh after a gap, and after a change of currency', () => {
  const rolloverFrom = '2026-10';
  expect(
    statusOf(
      {},
      { rolloverFrom, limits: [step('2026-10', 1000), step('2026-12', null), step('2027-02', 300)] },
    ).carried.minor,
  ).toBe(300);
  expect(
    statusOf({}, { rolloverFrom, limits: [step('2026-10', 1000), step('2027-03', 900, 'EUR')] }).carried
      .minor,
  ).toBe(0);
});

test('what is left is spread over the days left, today included', () => {
  expect(budgetPace(statusOf({ '2027-03': 80 }), '2027-03-23')).toMatchObject({
    daysLeft: 9,
    perDay: { minor: 102 },
    elapsed: 23 / 31,
  });
  expect(budgetPace(statusOf({}), '2027-04-01')).toBeUndefined();
});

test('the suggested limit is the average of the whole months logged, up to three, rounded up', () => {
  const spending = new Map([
    ['2026-11', 999_999],
    ['2026-12', 30_000],
    ['2027-02', 40_300],
    ['2027-03', 999_999],
  ]);
  const suggest = (firstDay) => suggestedLimitMinor(monthsToLearnFrom(TODAY, firstDay), spending);
  expect(['2020-01-01', '2027-02-10', '2027-03-01'].map(suggest)).toEqual([24_000, 41_000, undefined]);
});

test('a limit of 0, a threshold of 120 and a second budget are refused, by the form and by the rules', () => {
  const store = onboarded();
  const [create] = saveBudget(store).value;
  store.apply(create);
  expect(Object.keys(saveBudget(store, { limit: '0', alertPct: '120' }).error)).toEqual([
    'categoryId',
    'limit',
    'alertPct',
  ]);
  const refusalOf = (change) => onboarded().apply({ ...create, ...change }).error.message;
  expect(refusalOf({ id: ROW_ID })).toContain('only one budget');
  expect(refusalOf({ fields: { ...create.fields, alertPct: 120 } })).toContain('50 to 100');
  expect(
    refusalOf({
      fields: { ...create.fields, limits: [{ from: '2027-03', amount: { minor: 0, currency: 'JPY' } }] },
    }),
  ).toContain('above zero');
});

test('editing, moving country and ending a budget all leave its earlier months alone', () => {
  const store = onboarded();
  const budget = () => store.get('budget', GROCERIES);
  store.apply(...saveBudget(store).value);
  store.apply(...saveBudget(store, { limit: '30000' }, { isNew: false, today: '2027-04-02' }).value);
  const context = {
    profile: store.get('profile', USER_ID),
    budgets: [budget()],
    book: BOOK,
    today: '2027-05-09',
  };
  store.apply(...planRelocation({ countryCode: 'PT', localCurrency: 'EUR' }, context).value.changes);
  store.apply(...endBudgetChanges(budget(), '2027-06-01'));
  expect(budget().limits).toEqual([
    step('2027-03', 15000),
    step('2027-04', 30000),
    step('2027-05', 18000, 'EUR'),
    step('2027-06', null),
  ]);
});

test('a budget goes with its category, whichever reaches the server first', () => {
  const deleteCategory = deleteChange('category', { id: GROCERIES, generation: 1 });
  const [create] = saveBudget(onboarded()).value;
  for (const order of [
    [create, deleteCategory],
    [deleteCategory, create],
  ]) {
    const store = onboarded();
    for (const change of order) store.apply(change);
    expect(store.get('budget', GROCERIES)).toBeNull();
  }
});
