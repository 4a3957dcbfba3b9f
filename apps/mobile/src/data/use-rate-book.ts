import type { RateBook } from '@expat/core';
import { useQuery } from './use-query';

/** Nothing while it loads. */
export function useRateBook(): RateBook | undefined {
  return useQuery(['rate-book'], (queries) => queries.rateBook(), ['rates']);
}
