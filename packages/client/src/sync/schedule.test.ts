import * as v from 'valibot';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { request } from '../remote/request';
import { schedule } from './schedule';

beforeEach(() => vi.useFakeTimers({ now: 0 }));
afterEach(() => vi.useRealTimers());

test('a call with no reply is given up after ten seconds', async () => {
  const fetch = (_url, { signal }) =>
    new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  let outcome;
  request({ fetch }, '', { path: '/', reply: v.null() }).catch(({ code }) => (outcome = code));
  await vi.advanceTimersByTimeAsync(9999);
  expect(outcome).toBeUndefined();
  await vi.advanceTimersByTimeAsync(1);
  expect(outcome).toBe('unreachable');
});

test('retries back off to a minute, and a success goes back to polling', async () => {
  vi.spyOn(Math, 'random').mockReturnValue(1);
  const seconds = [];
  const stop = schedule(async () => seconds.push(Date.now() / 1000) > 8).start();
  await vi.advanceTimersByTimeAsync(200_000);
  stop();
  await vi.advanceTimersByTimeAsync(200_000);
  expect(seconds).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183, 198]);
});

test('a save made during a round gets a round of its own, and rounds never overlap', async () => {
  const events = [];
  const syncing = schedule(async () => {
    events.push('start');
    await new Promise((resolve) => setTimeout(resolve, 1000));
    return events.push('end') > 0;
  });
  syncing.start();
  await vi.advanceTimersByTimeAsync(950);
  syncing.nudge();
  await vi.advanceTimersByTimeAsync(5000);
  expect(events).toEqual(['start', 'end', 'start', 'end']);
});
