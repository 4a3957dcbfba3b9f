import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { expo, scratchFolder } from './expo';

/** Hermes's compiler ships for x64, and for Macs. */
const canCompile = process.arch === 'x64' || process.platform === 'darwin';

test('the iOS and Android bundles export, with the phone half of each platform file', () => {
  const folder = scratchFolder();
  expo([
    'export',
    '-p',
    'ios',
    '-p',
    'android',
    '--output-dir',
    folder,
    ...(canCompile ? [] : ['--no-bytecode']),
  ]);
  const { fileMetadata } = JSON.parse(readFileSync(join(folder, 'metadata.json'), 'utf8'));
  for (const platform of ['ios', 'android']) {
    const bundle = readFileSync(join(folder, fileMetadata[platform].bundle), 'latin1');
    const has = ['Add your first expense', 'USDJPY', 'ExpoSecureStore', 'expat-money-database'].map((text) =>
      bundle.includes(text),
    );
    expect(has).toEqual([true, true, true, false]);
  }
});
