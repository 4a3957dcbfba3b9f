import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { APP_DIR, NODE_MODULES, scratchFolder } from './expo';

const BINARIES = {
  'linux-x64': 'linux64-bin/hermes',
  'darwin-x64': 'osx-bin/hermes',
  'darwin-arm64': 'osx-bin/hermes',
  'win32-x64': 'win64-bin/hermes.exe',
};
const binary = BINARIES[`${process.platform}-${process.arch}`];

test.runIf(binary)('core gives the same answers on Hermes', () => {
  const entryPoints = [join(APP_DIR, 'native-checks/core-on-hermes.ts')];
  const [bundle] = buildSync({ entryPoints, bundle: true, write: false, target: 'es2020' }).outputFiles;
  // This older Hermes lacks what Metro would have compiled away.
  const plugins = ['block-scoping', 'classes', 'async-to-generator', 'unicode-regex'].map(
    (name) => `@babel/plugin-transform-${name}`,
  );
  const script = join(scratchFolder(), 'core.js');
  writeFileSync(script, transformSync(bundle.text, { plugins, configFile: false, compact: false }).code);

  const printed = execFileSync(join(NODE_MODULES, 'hermes-engine-cli', binary), ['-w', script], {
    encoding: 'utf8',
  });
  expect(JSON.parse(printed)).toEqual({
    // £1,280.60 at 0.80 is $1,600.75, which at 149.2 is ¥238,831.9.
    spent: ['¥238,832', '$1,600.75'],
    fullWidth: 1280,
    keys: ['ローソン', 'cafe'],
    february: '2028-02-29',
    isDay: [true, false],
    day: 'Sun, Mar 7',
  });
});
