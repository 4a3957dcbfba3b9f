import { RateRecordSchema, readRateRecord, type Day } from '@expat/core';
import { readFile, stat } from 'node:fs/promises';
import * as v from 'valibot';
import type { Reading } from './rate-store';

const MAX_FILE_MEGABYTES = 20;

/** Reads a hand-typed file like a clean one: any letter case, and numbers in quotes. */
function tidied(key: string, value: unknown): unknown {
  if (typeof value === 'string')
    return /^\d+(\.\d+)?$/.test(value.trim()) ? Number(value) : value.trim().toUpperCase();
  if (typeof value !== 'object' || value === null || Array.isArray(value)) return value;
  const recase = (name: string) => (key.toLowerCase() === 'quotes' ? name.toUpperCase() : name.toLowerCase());
  return Object.fromEntries(Object.entries(value).map(([name, inner]) => [recase(name.trim()), inner]));
}

/** One reading a day. Throws, naming the record and the cause, unless the whole file is sound. */
export async function readRatesFile(path: string): Promise<Reading[]> {
  if ((await stat(path)).size > MAX_FILE_MEGABYTES * 1024 * 1024)
    throw new Error(`it is over ${MAX_FILE_MEGABYTES} MB`);
  const records: unknown = JSON.parse(new TextDecoder().decode(await readFile(path)), tidied);
  if (!Array.isArray(records) || records.length === 0)
    throw new Error('it must be a JSON array with at least one record');

  const checked = records.map((record, index) => {
    const refuse = (cause: string) => new Error(`record ${index + 1}: ${cause}`);
    const parsed = v.safeParse(RateRecordSchema, record);
    if (!parsed.success)
      throw refuse(`${v.getDotPath(parsed.issues[0]) ?? 'the record'}: ${parsed.issues[0].message}`);
    const reading = readRateRecord(parsed.output);
    if (Object.keys(reading.quotesE8).length === 0)
      throw refuse('it quotes no supported currency, such as USDJPY');
    return { ...reading, timestamp: parsed.output.timestamp };
  });

  const days = new Map<Day, Reading>();
  for (const { date, quotesE8 } of checked.sort((a, b) => a.timestamp - b.timestamp)) {
    days.set(date, { date, quotesE8: { ...days.get(date)?.quotesE8, ...quotesE8 } });
  }
  return [...days.values()];
}
