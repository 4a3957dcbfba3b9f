export type SqlValue = string | number | null;

/** One open SQLite connection. The client never overlaps two calls. */
export interface SqlDriver {
  /** Runs statements that take no parameters and return nothing. */
  exec(sql: string): Promise<void>;
  /** Runs one statement, and gives each row's values in column order. */
  query(sql: string, params: readonly SqlValue[]): Promise<SqlValue[][]>;
}

/** Secure storage for one small secret. */
export interface SecretStore {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

/** All that the client needs from the device it runs on. */
export interface Device {
  database: SqlDriver;
  secrets: SecretStore;
  fetch: typeof fetch;
  nowMs(): number;
  /** The IANA zone, read afresh each time. */
  timeZone(): string;
  /** A random lower-case UUID. */
  newId: () => string;
  /** The content of `@expat/core/rates.json`. It is large, so it is asked for only when the database lacks it. */
  loadRateBundle(): Promise<{ snapshots: unknown }>;
}
