// Runs a command once the packages are installed.
import { install } from './lib/install.mjs';
import { run } from './lib/run.mjs';

const [command, ...args] = process.argv.slice(2);
await install();
process.exitCode = await run(command, args);
