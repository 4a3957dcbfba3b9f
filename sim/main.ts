import { openServer } from '@expat/server';
import { readSettings } from '@expat/server/settings';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { runSeed } from './run-seed';

const { values } = parseArgs({
  options: {
    seeds: { type: 'string', default: '20' },
    'first-seed': { type: 'string', default: '1' },
    story: { type: 'boolean' },
  },
});
const [count, firstSeed] = [Number(values.seeds), Number(values['first-seed'])];
if (!Number.isInteger(count) || count < 1 || !Number.isInteger(firstSeed)) {
  console.error('Usage: npm run sim -- --seeds N [--first-seed S] [--story]');
  process.exit(2);
}

const folder = mkdtempSync(join(tmpdir(), 'expat-money-sim-'));
const clock = { nowMs: Date.now() };
const log = { info: () => undefined, warn: () => undefined, error: console.error };
const settings = readSettings({ RATES_FEED_URL: 'off', RATES_FILE: join(folder, 'rates.json') });
const server = await openServer(settings, { inMemory: true, nowMs: () => clock.nowMs, log });

let failed = 0;
const faultCounts = new Map<string, number>();
for (let seed = firstSeed; seed < firstSeed + count; seed++) {
  const { error, story, faults } = await runSeed({ server, clock, folder }, seed);
  for (const [name, times] of Object.entries(faults))
    faultCounts.set(name, (faultCounts.get(name) ?? 0) + times);
  if (values.story) console.log(story.join('\n'));
  if (!error) continue;
  failed++;
  console.error(error);
  console.error(`Seed ${seed} failed. Replay it: npm run sim -- --seeds 1 --first-seed ${seed} --story`);
}

await server.close();
rmSync(folder, { recursive: true, force: true });
console.log(`Faults met: ${[...faultCounts].map(([name, times]) => `${name} ${times}`).join(', ')}`);
console.log(`${count - failed} passed, ${failed} failed`);
process.exitCode = failed > 0 ? 1 : 0;
