import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';

export const APP_DIR = fileURLToPath(new URL('..', import.meta.url));
export const NODE_MODULES = join(APP_DIR, '../../node_modules');

/** Inside the workspace, where its packages resolve. */
export function scratchFolder() {
  const folder = mkdtempSync(join(APP_DIR, '../../.scratch-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export function expo(args, { cwd = APP_DIR, env = {} } = {}) {
  const { NODE_ENV: _test, ...inherited } = process.env;
  execFileSync(process.execPath, [join(NODE_MODULES, 'expo/bin/cli'), ...args], {
    cwd,
    env: {
      ...inherited,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_NO_GIT_STATUS: '1',
      CI: '1',
      ...env,
    },
  });
}
