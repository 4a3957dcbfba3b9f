import { blankTransactionDraft, planRelocation, SEEDED_CATEGORIES, transactionChanges } from '@expat/core';
import { expect, test } from 'vitest';
import { firstPhone, publishRates, secondPhone, syncInTurn } from '../../test/world';

async function settleIn(phone, countryCode, localCurrency) {
  const context = {
    profile: await phone.queries.profile(),
    budgets: [],
    book: await phone.queries.rateBook(),
    today: phone.today(),
  };
  await phone.commit(planRelocation({ countryCode, localCurrency }, context).value.changes);
}

/** The local and USD totals, as a device that has only ever pulled shows them. */
async function spentElsewhere(phone) {
  await phone.sync();
  return (await secondPhone(phone)).spent();
}

test('€45 dated 7 March takes the 0.90 of the 5th, not the 0.80 of the 8th', async () => {
  await publishRates('2027-03-01', { JPY: 150, EUR: 0.75 });
  await publishRates('2027-03-05', { JPY: 150, EUR: 0.9 });
  await publishRates('2027-03-08', { JPY: 150, EUR: 0.8 });
  const phone = await firstPhone();
  await phone.add({ amount: '45', currency: 'EUR', date: '2027-03-07' });
  expect(await spentElsewhere(phone)).toEqual([7500, 5000]);
});

test.each([
  ['102', 'JPY', { JPY: 149.2 }, [102, 68]],
  ['40', 'GBP', { JPY: 150, GBP: 0.8 }, [7500, 5000]],
])('%s %s at %j is %j in yen and cents', async (amount, currency, rates, expected) => {
  await publishRates('2027-03-10', rates);
  const phone = await firstPhone();
  await phone.add({ amount, currency });
  expect([await phone.spent(), await spentElsewhere(phone)]).toEqual([expected, expected]);
});

test('a row changed from USD 40 to CAD 52 at 1.25 is CA$52.00 and $41.60', async () => {
  await publishRates('2027-03-10', { JPY: 150, CAD: 1.25 });
  const phone = await firstPhone();
  await settleIn(phone, 'CA', 'CAD');
  const id = await phone.add({ amount: '40', currency: 'USD' });
  expect(await phone.spent()).toEqual([5000, 4000]);
  await phone.edit(id, { amount: '52', currency: 'CAD' });
  expect(await spentElsewhere(phone)).toEqual([5200, 4160]);
});

test.each([
  ['850', 'JPY', 850],
  ['850', 'KRW', 850],
  ['1,280', 'JPY', 1280],
  ['１２８０', 'JPY', 1280],
  ['19.99', 'EUR', 1999],
  ['4.35', 'EUR', 435],
  ['7,45', 'EUR', 745],
  ['1.280,60', 'EUR', 128060],
  ['1,280.60', 'EUR', 128060],
  ['1 280,60', 'EUR', 128060],
  ["1'280.60", 'EUR', 128060],
])('%s typed in %s reaches another device as %i minor units', async (amount, currency, amountMinor) => {
  const phone = await firstPhone();
  const id = await phone.add({ amount, currency });
  await phone.sync();
  expect(await (await secondPhone(phone)).row(id)).toMatchObject({ amountMinor, currency });
});

test.each(['JPY', 'KRW'])('850.5 in %s is refused by the form, and by a commit', async (currency) => {
  const phone = await firstPhone();
  const today = phone.today();
  const draft = {
    ...blankTransactionDraft(currency, today),
    amount: '850.5',
    categoryId: SEEDED_CATEGORIES.groceries.id,
  };
  const context = { book: await phone.queries.rateBook(), localCurrency: 'JPY', today };
  const { error } = transactionChanges(draft, context, { id: phone.device.newId(), nowMs: 0 });
  expect(error).toEqual({ amount: expect.stringContaining('decimals') });

  const [change] = await phone.changesFor({ amount: '850', currency });
  await expect(
    phone.commit([{ ...change, fields: { ...change.fields, amountMinor: 850.5 } }]),
  ).rejects.toMatchObject({ code: 'invalid_change' });
});

test('spending $60 with a refund of $25 is $35 spent, and no income', async () => {
  const phone = await firstPhone();
  await phone.add({ amount: '60', currency: 'USD' });
  await phone.add({ amount: '25', currency: 'USD', type: 'refund' });
  const { spent, income } = (await phone.queries.summary({})).totals;
  expect([spent.usd.minor, spent.local.minor, income.usd.minor]).toEqual([3500, 5250, 0]);
});

test('a row that arrives before the snapshot that priced it is put right when the snapshot does', async () => {
  const inTokyo = await firstPhone();
  const inLisbon = await secondPhone(inTokyo);
  await settleIn(inLisbon, 'PT', 'EUR');
  await publishRates('2027-03-10', { JPY: 100, EUR: 0.5 });
  await inTokyo.refreshRates();
  await inTokyo.add({ amount: '3000' });
  await syncInTurn(inTokyo, inLisbon);
  await inLisbon.refreshRates();
  expect(await inLisbon.spent()).toEqual([1500, 3000]);
});
