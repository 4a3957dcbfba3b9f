import { amountIn, closerPricing, editChanges, money } from '@expat/core';
import type { RepricingOffer } from '../client-api';
import { loadRateBook } from '../store/snapshots';
import type { Reader } from '../store/store';
import { readTransactions } from './transactions';

/** Only narrows the search. `closerPricing` decides. */
const MAY_HAVE_CLOSER_RATE = {
  where: `rowid in (select rowid from transactions where hasStaleRate and exists (
    select 1 from snapshots where snapshots.date > transactions.rateDate and snapshots.date <= transactions.date))`,
  params: [],
};

export async function readRepricingOffer(reader: Reader): Promise<RepricingOffer | null> {
  if (reader.meta.isRepricingDeclined || reader.meta.completeAfter) return null;
  const offer: RepricingOffer = { rows: [], changes: [] };
  for (const transaction of await readTransactions(reader, MAY_HAVE_CLOSER_RATE, -1)) {
    const book = await loadRateBook(reader);
    const priced = closerPricing(book, transaction);
    const local = priced && amountIn(book, priced, transaction.shown.local.currency);
    if (!priced || !local) continue;
    offer.rows.push({ transaction, after: { local, usd: money(priced.amountUsdMinor, 'USD') } });
    offer.changes.push(...editChanges('transaction', transaction, priced));
  }
  return offer.rows.length > 0 ? offer : null;
}
