import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { ROOT } from './run.mjs';

function addTo(hash, path) {
  const absolute = join(ROOT, path);
  if (!statSync(absolute).isDirectory()) return void hash.update(path).update(readFileSync(absolute));
  for (const name of readdirSync(absolute).sort()) {
    if (!name.includes('.test.')) addTo(hash, join(path, name));
  }
}

/** Runs `make` unless it last finished with the same inputs and its output is still there. */
export async function whenStale({ name, inputs, output }, make) {
  const hash = createHash('sha256');
  for (const input of inputs) addTo(hash, input);
  const fingerprint = hash.digest('hex');
  const stamp = join(ROOT, 'node_modules', '.stamps', name);
  if (existsSync(join(ROOT, output)) && existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint)
    return;

  rmSync(stamp, { force: true });
  await make();
  mkdirSync(dirname(stamp), { recursive: true });
  writeFileSync(stamp, fingerprint);
}
