import type { Queries } from '../client-api';
import { latestSnapshot, loadRateBook } from '../store/snapshots';
import type { Store } from '../store/store';
import { conditionOf } from './filter';
import { readCategories, readProfile, readRefusals } from './records';
import { readRepricingOffer } from './repricing';
import { readDailyTotals, readSummary } from './totals';
import { readDateSpan, readMerchants, readTransactions } from './transactions';

export function queriesOver({ read }: Store, ratesLoaded: () => Promise<void>): Queries {
  const readRates: Store['read'] = (work) => ratesLoaded().then(() => read(work));
  return {
    profile: () => read(readProfile),
    categories: () => read(readCategories),
    transaction: (id) =>
      read(
        async (reader) => (await readTransactions(reader, { where: 'id = ?', params: [id] }, 1))[0] ?? null,
      ),
    transactions: (filter, limit) => read((reader) => readTransactions(reader, conditionOf(filter), limit)),
    summary: (filter) => read((reader) => readSummary(reader, filter)),
    dailyTotals: (filter) => read((reader) => readDailyTotals(reader, filter)),
    dateSpan: () => read(readDateSpan),
    merchants: (type, text, limit) => read((reader) => readMerchants(reader, type, text, limit)),
    latestSnapshot: (currency, day) => readRates((reader) => latestSnapshot(reader, currency, day)),
    rateBook: () => readRates(loadRateBook),
    repricingOffer: () => read(readRepricingOffer),
    refusals: () => read(readRefusals),
  };
}
