import Papa from 'papaparse';
import { TOTAL_LABELS, type Totals } from '../ledger/totals';
import { RATE_DECIMALS } from '../money/convert';
import type { Currency } from '../money/currency';
import { toDecimal } from '../money/decimal';
import { amountText } from '../money/format-money';
import type { DualAmount } from '../money/money';
import { enteredAmount } from '../rates/pricing';
import type { Transaction } from '../records/transaction';
import { periodName, type Report } from './report';

/** What a spreadsheet would run as a formula, or turn into a number or a date, as it does "7-11". */
const NOT_READ_AS_TEXT = /^\s*[=+\-@＝＋－＠]|^[\d\s.,:/%()$e+-]*\d[\d\s.,:/%()$e+-]*$/i;

function userText(text: string | null | undefined): string {
  return text && NOT_READ_AS_TEXT.test(text) ? `'${text}` : (text ?? '');
}

/** Without the byte order mark, Excel reads the file in the system's old code page. */
function csv(rows: string[][]): string {
  return `\ufeff${Papa.unparse(rows, { newline: '\r\n' })}\r\n`;
}

const both = ({ local, usd }: DualAmount) => [amountText(local), amountText(usd)];
const bothHeadings = (local: Currency) => [`Local amount (${local})`, 'Amount (USD)'];

export function summaryCsv({ period, totals, spending, income, months }: Report): string {
  const name = period.length === 'month' ? period.month : periodName(period);
  const totalRows = (of: string, sums: Totals) =>
    (Object.keys(TOTAL_LABELS) as (keyof Totals)[]).map((total) => [
      of,
      'Total',
      TOTAL_LABELS[total],
      ...both(sums[total]),
    ]);
  return csv([
    ['Period', 'Section', 'Name', ...bothHeadings(totals.spent.local.currency)],
    ...totalRows(name, totals),
    ...spending.map((line) => [name, 'Spending', userText(line.name), ...both(line.amount)]),
    ...income.map((line) => [name, 'Income', userText(line.name), ...both(line.amount)]),
    ...months.flatMap((each) => totalRows(each.month, each.totals)),
  ]);
}

const TYPE_NAMES: Record<string, string> = {
  income: 'Income',
  expense: 'Expense',
  refund: 'Refund',
  'savings/income': TOTAL_LABELS.setAside,
  'savings/elsewhere': TOTAL_LABELS.savedElsewhere,
};

/** Amounts are never negative: the type gives the direction. */
export function transactionsCsv(
  rows: readonly (Transaction & { shown: DualAmount })[],
  categoryNames: ReadonlyMap<string, string>,
  localCurrency: Currency,
): string {
  return csv([
    [
      'Date',
      'Type',
      'Category',
      'Merchant',
      'Note',
      'Amount',
      'Currency',
      ...bothHeadings(localCurrency),
      'Rate (per USD)',
      'Local rate (per USD)',
      'Local rate currency',
      'Rate date',
    ],
    ...rows.map((row) => [
      row.date,
      TYPE_NAMES[row.savingsSource ? `${row.type}/${row.savingsSource}` : row.type] ?? row.type,
      ...[categoryNames.get(row.categoryId ?? ''), row.merchant, row.note].map(userText),
      amountText(enteredAmount(row)),
      row.currency,
      ...both(row.shown),
      ...[row.rateToUsdE8, row.localRateE8].map((rateE8) =>
        toDecimal(rateE8, RATE_DECIMALS).replace(/\.?0+$/, ''),
      ),
      row.localCurrency,
      row.rateDate,
    ]),
  ]);
}
