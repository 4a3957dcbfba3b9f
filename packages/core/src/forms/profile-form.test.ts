import { expect, test } from 'vitest';
import { BOOK, GROCERIES, onboarded, ROW_ID, TODAY, USER_ID } from '../../test/ledger';
import { targetIn } from '../records/monthly-target';
import { categoryChanges } from './category-form';
import { onboardingChanges, targetChanges } from './profile-form';
import { planRelocation } from './relocation';

test('onboarding needs a country, and targets that are amounts', () => {
  const draft = { countryCode: null, localCurrency: 'JPY', monthlyIncome: 'lots', savingsGoal: '10.5' };
  const { error } = onboardingChanges(draft, { userId: USER_ID, today: TODAY, timeZone: 'UTC', nowMs: 0 });
  expect(Object.keys(error)).toEqual(['countryCode', 'monthlyIncome', 'savingsGoal']);
});

test('a move converts the goal from this month on, and leaves earlier months in their currency', () => {
  const store = onboarded({ savingsGoal: '150000' });
  const portugal = { countryCode: 'PT', localCurrency: 'EUR' };
  const plan = planRelocation(portugal, {
    profile: store.get('profile', USER_ID),
    budgets: [],
    book: BOOK,
    today: '2027-05-20',
  });
  store.apply(...plan.value.changes);
  const { savingsGoal, localCurrency } = store.get('profile', USER_ID);
  expect(localCurrency).toBe('EUR');
  expect(targetIn(savingsGoal, '2027-04')).toEqual({ minor: 150000, currency: 'JPY' });
  expect(targetIn(savingsGoal, '2027-05')).toEqual({ minor: 90000, currency: 'EUR' });
});

test('clearing the goal ends it this month only', () => {
  const profile = onboarded({ savingsGoal: '500' }).get('profile', USER_ID);
  const [{ fields }] = targetChanges({ monthlyIncome: '', savingsGoal: '' }, profile, '2027-06-01').value;
  expect(['2027-05', '2027-06'].map((month) => targetIn(fields.savingsGoal, month)?.minor)).toEqual([
    500,
    undefined,
  ]);
});

test('a category needs a name of 1 to 30 characters that its kind does not have yet', () => {
  const all = [onboarded().get('category', GROCERIES)];
  const save = (name, kind = 'expense') =>
    categoryChanges({ name, kind, icon: 'gift', color: 'blue', archived: false }, { all }, ROW_ID);
  expect(save(' ').error).toEqual({ name: 'Enter a name.' });
  expect(save('x'.repeat(31)).error).toEqual({ name: 'Name can be at most 30 characters.' });
  expect(save('groceries ').error).toEqual({ name: 'You already have a category named Groceries.' });
  expect(save('Groceries', 'income').ok).toBe(true);
});
