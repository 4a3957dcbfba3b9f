import { fileURLToPath } from 'node:url';

// This file and the built command both sit one folder below the package.
export const MIGRATIONS_DIR = fileURLToPath(new URL('../migrations', import.meta.url));
export const DEFAULT_WEB_DIR = fileURLToPath(new URL('../../mobile/dist', import.meta.url));
