import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BOOK, GROCERIES, onboarded, ROW_ID, TODAY } from '../../test/ledger';
import { billReminders } from '../alerts/bill-reminders';
import { addDays, utcDay } from '../calendar/day';
import { instantAt } from '../calendar/today';
import { billChanges, blankBillDraft, draftOfBill, previewDueDates } from '../forms/bill-form';
import { billAgenda } from './bill-agenda';
import { nextDueDate, openDueDates } from './due-dates';

const draftWith = (typed) => ({
  ...blankBillDraft('JPY', TODAY),
  name: 'Rent',
  amount: '150000',
  categoryId: GROCERIES,
  ...typed,
});
const create = (typed, nowMs = 0) => billChanges(draftWith(typed), undefined, { id: ROW_ID, nowMs });
const ledgerOf = (typed, settled = [], nowMs = 0) => ({
  bill: { ...create(typed, nowMs).value[0].fields, id: ROW_ID, generation: 1 },
  settled,
});

function datesWhenPaidEachTime(typed, count) {
  const ledger = ledgerOf(typed);
  while (ledger.settled.length < count) ledger.settled.push(nextDueDate(ledger));
  return ledger.settled;
}

test('a bill on day 31 falls on the last day of shorter months, and comes back to the 31st', () => {
  expect(datesWhenPaidEachTime({ nextDue: '2027-01-31' }, 4)).toEqual([
    '2027-01-31',
    '2027-02-28',
    '2027-03-31',
    '2027-04-30',
  ]);
});

test('a yearly bill on 29 February returns to it in a leap year', () => {
  expect(datesWhenPaidEachTime({ nextDue: '2028-02-29', repeat: 'yearly' }, 5)).toEqual([
    '2028-02-29',
    '2029-02-28',
    '2030-02-28',
    '2031-02-28',
    '2032-02-29',
  ]);
});

test("a bill that starts on 30 April is due on the 30th, or on each month's last day if the user says so", () => {
  expect(
    [false, true].map(
      (isMonthEnd) => previewDueDates(draftWith({ nextDue: '2027-04-30', isMonthEnd }), 2)[1],
    ),
  ).toEqual(['2027-05-30', '2027-05-31']);
});

test('editing a bill whose next date is 28 February keeps its day 30', () => {
  const ledger = ledgerOf({ nextDue: '2027-01-30' }, ['2027-01-30']);
  const draft = { ...draftOfBill(ledger), name: 'Flat' };
  expect(billChanges(draft, ledger, {}).value[0].fields).toEqual({ name: 'Flat' });
  expect(previewDueDates(draft, 2, ledger)).toEqual(['2027-02-28', '2027-03-30']);
});

test('a one-off bill has no next date once it is paid', () => {
  expect(nextDueDate(ledgerOf({ repeat: 'none' }, [TODAY]))).toBeUndefined();
});

test('a monthly bill is due exactly once in every month, whatever its day', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 3000 }), (offset) => {
      const nextDue = addDays('2020-01-01', offset);
      const dates = openDueDates(ledgerOf({ nextDue }), nextDue, 23);
      expect(new Set(dates.map((due) => due.slice(0, 7))).size).toBe(24);
      expect(
        dates[12] === `${Number(nextDue.slice(0, 4)) + 1}${nextDue.slice(4)}` || nextDue.endsWith('02-29'),
      ).toBe(true);
    }),
    { seed: 10 },
  );
});

test("missed dates stay in the agenda, and what is still due counts them with this month's", () => {
  const rent = ledgerOf({ nextDue: '2027-01-10' }, ['2027-02-10']);
  const loan = ledgerOf({ name: 'Loan', amount: '240', currency: 'USD', nextDue: '2027-03-31' });
  const later = ledgerOf({ name: 'Visa', nextDue: '2027-04-01' });
  const { open, stillDue } = billAgenda([later, loan, rent], {
    book: BOOK,
    localCurrency: 'JPY',
    today: TODAY,
  });
  expect(open.map(({ due, status }) => `${due} ${status}`)).toEqual([
    '2027-01-10 overdue',
    '2027-03-10 due',
    '2027-03-31 upcoming',
    '2027-04-01 upcoming',
  ]);
  expect(stillDue).toMatchObject({ count: 3, worth: { local: { minor: 336_000 }, usd: { minor: 224_000 } } });
});

test('15 reminder days are refused, by the form and by the rules', () => {
  const message = 'Enter a whole number from 0 to 14.';
  expect(create({ remindDays: '15' }).error.remindDays).toBe(message);
  const [change] = create({}).value;
  expect(onboarded().apply({ ...change, fields: { ...change.fields, remindDays: 15 } }).error.message).toBe(
    message,
  );
});

const PROFILE = { wantsBillReminders: true, hidesAlertAmounts: false };

function remindersAt(now, typed, { zone = 'Asia/Tokyo', createdAt = '2020-01-01' } = {}) {
  const ledger = ledgerOf({ repeat: 'none', ...typed }, [], Date.parse(createdAt));
  return billReminders(ledger, PROFILE, zone, Date.parse(now))
    .filter(({ isSilent }) => !isSilent)
    .map(({ atMs, message }) => `${new Date(atMs).toISOString().slice(0, 16)} ${message.title}`);
}

test("on the days that Lisbon's clocks change, a reminder comes once, at 09:00 local", () => {
  const options = { zone: 'Europe/Lisbon' };
  expect(remindersAt('2027-03-01', { nextDue: '2027-03-28', remindDays: '1' }, options)).toEqual([
    '2027-03-27T09:00 Rent is due tomorrow',
    '2027-03-28T08:00 Rent is due today',
  ]);
  expect(remindersAt('2027-10-01', { nextDue: '2027-10-31', remindDays: '0' }, options)).toEqual([
    '2027-10-31T09:00 Rent is due today',
  ]);
});

test('09:00 is 09:00 on any day in any zone', () => {
  const zones = fc.constantFrom(
    'Europe/Lisbon',
    'America/Toronto',
    'Australia/Lord_Howe',
    'Pacific/Auckland',
    'America/Adak',
    'Asia/Kathmandu',
  );
  fc.assert(
    fc.property(zones, fc.integer({ min: 18_000, max: 23_000 }), (timeZone, days) => {
      const day = utcDay(days * 86_400_000);
      expect(new Date(instantAt(day, 9, timeZone)).toLocaleString('sv-SE', { timeZone })).toBe(
        `${day} 09:00:00`,
      );
    }),
    { seed: 11, numRuns: 1500 },
  );
});

test('a reminder that nothing sent comes late in words that are true then, but not one from before the bill existed', () => {
  const bill = { nextDue: '2027-03-12' };
  expect(remindersAt('2027-03-11T03:00Z', bill)).toEqual([
    '2027-03-09T00:00 Rent is due tomorrow',
    '2027-03-12T00:00 Rent is due today',
  ]);
  expect(remindersAt('2027-03-14T03:00Z', bill)).toEqual(['2027-03-12T00:00 Rent is 2 days overdue']);
  expect(remindersAt('2027-03-20T03:00Z', bill)).toEqual([]);
  expect(remindersAt('2027-03-11T03:00Z', bill, { createdAt: '2027-03-11' })).toEqual([
    '2027-03-12T00:00 Rent is due today',
  ]);
  expect(remindersAt('2027-03-09T05:00Z', bill, { createdAt: '2027-03-09T05:00Z' })[0]).toBe(
    '2027-03-09T00:00 Rent is due in 3 days',
  );
});
