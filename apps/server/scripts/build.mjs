import { build } from 'esbuild';
import { fileURLToPath } from 'node:url';

await build({
  absWorkingDir: fileURLToPath(new URL('..', import.meta.url)),
  entryPoints: ['src/cli/main.ts'],
  outfile: 'dist/expat-money.mjs',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // These load native code or WebAssembly from their own folders, or optional packages that aren't installed.
  external: [
    '@electric-sql/pglite',
    '@node-rs/argon2',
    'fs-native-extensions',
    'node-sqlite3-wasm',
    'pg-native',
    'hono-openapi',
  ],
  banner: {
    js: "#!/usr/bin/env node\nimport { createRequire as makeRequire } from 'node:module';\nconst require = makeRequire(import.meta.url);",
  },
  logLevel: 'warning',
});
