// Runs on Hermes and prints what it finds. This build of the engine has no Intl, so nothing here needs a time zone.
import * as core from '@expat/core';

const today = '2027-03-10';
const book = core.rateBook(
  core.bundledSnapshots({
    snapshots: [{ source: 'USD', timestamp: 1803859200, quotes: { USDJPY: 149.2, USDGBP: 0.8 } }],
  }),
);
const { id: categoryId, fields } = core.SEEDED_CATEGORIES.groceries;
const draft = {
  ...core.blankTransactionDraft('GBP', today),
  amount: '1.280,60',
  merchant: 'ローソン',
  categoryId,
};
const changes = core.transactionChanges(
  draft,
  { book, localCurrency: 'JPY', today },
  { id: categoryId, nowMs: 0 },
).value;
const applied = core.applyChanges(
  [core.createChange('category', categoryId, fields), ...changes],
  () => undefined,
  { userId: '', today },
);
const row = applied.value.rows[1].fields;
const { spent } = core.totalsOf(
  [{ ...row, localMinor: row.amountLocalMinor, usdMinor: row.amountUsdMinor }],
  'JPY',
);

print(
  JSON.stringify({
    spent: [core.formatMoney(spent.local), core.formatMoney(spent.usd)],
    fullWidth: core.parseAmount('１２８０', 'JPY').value.minor,
    keys: [core.searchKey('ﾛｰｿﾝ'), core.searchKey('Café')],
    february: core.daysOf(core.addMonths('2028-01', 1)).to,
    isDay: [core.isDay('2027-02-28'), core.isDay('2027-02-29')],
    day: core.formatRelativeDay('2027-03-07', today),
  }),
);
