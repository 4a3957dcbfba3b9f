import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** Keeps Expo's command line from calling its makers. */
const QUIET_EXPO = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export function progress(message) {
  console.error(`› ${message}`);
}

/** Runs a program to its end, passing signals on, and gives its exit code. The workspace's tools are on its PATH. */
export async function run(command, args, { cwd = ROOT, env, stdio = 'inherit' } = {}) {
  const PATH = join(ROOT, 'node_modules', '.bin') + delimiter + process.env.PATH;
  // On Windows, npm and the workspace's tools are batch files.
  const shell = process.platform === 'win32' && command !== process.execPath;
  const child = spawn(command, args, {
    cwd,
    stdio,
    shell,
    env: { ...process.env, ...QUIET_EXPO, PATH, ...env },
  });
  const forward = (signal) => child.kill(signal);
  process.on('SIGINT', forward).on('SIGTERM', forward);
  try {
    return (await once(child, 'exit'))[0] ?? 1;
  } finally {
    process.off('SIGINT', forward).off('SIGTERM', forward);
  }
}

/** A step of preparation: its output is progress, and its failure ends the script. */
export async function prepare(command, args, options) {
  const code = await run(command, args, { stdio: ['ignore', 2, 2], ...options });
  if (code === 0) return;
  console.error(`"${command} ${args.join(' ')}" failed.`);
  process.exit(code);
}
