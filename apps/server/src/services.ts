import type { Database } from './db/database';
import type { Identity } from './db/identity';
import type { Log } from './log';
import type { Settings } from './settings';

/** What every route and job is given. */
export interface Services {
  settings: Settings;
  database: Database;
  identity: Identity;
  log: Log;
  nowMs: () => number;
}
