import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { traceOf, type Log } from '../log';
import { MIGRATIONS_DIR } from '../paths';
import { StartupError } from '../startup-error';
import { LOCKS, type Engine } from './database';

export async function openPostgres(connectionString: string, log: Log): Promise<Engine> {
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 5000 });
  // A dropped connection raises an event that would otherwise end the process. The pool replaces it.
  const onLost = (error: Error) => log.warn(traceOf(error), 'A database connection was lost');
  pool.on('error', onLost).on('connect', (connection) => connection.on('error', onLost));

  const connection = await pool.connect().catch((error: unknown) => {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(`Can't connect to Postgres (${message || code}). Check DATABASE_URL.`);
  });
  try {
    await connection.query('select pg_advisory_lock($1)', [LOCKS.migrations]);
    await migrate(drizzle({ client: connection }), { migrationsFolder: MIGRATIONS_DIR });
  } finally {
    // Closing the connection frees the lock.
    connection.release(true);
  }
  return {
    drizzle: drizzle({ client: pool, casing: 'snake_case' }),
    tidy: () => Promise.resolve(),
    close: () => pool.end(),
  };
}
