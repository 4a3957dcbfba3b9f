// Builds what is stale, then runs a command that drives the result in Chromium, if one is given.
import { buildAll } from './lib/build.mjs';
import { provideChromium } from './lib/chromium.mjs';
import { run } from './lib/run.mjs';

const [command, ...args] = process.argv.slice(2);
await buildAll();
if (command) {
  await provideChromium();
  process.exitCode = await run(command, args, { env: { RATES_FEED_URL: 'off' } });
}
