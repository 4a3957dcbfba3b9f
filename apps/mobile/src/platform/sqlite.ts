import type { SqlDriver, SqlValue } from '@expat/client';
import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

const MAX_PREPARED = 64;

/** Only the async API: on the web the sync one cuts results short. */
export async function openSqlite(): Promise<SqlDriver> {
  const database = await openDatabaseAsync('expat-money.db');
  /** Least recently used first. */
  const prepared = new Map<string, SQLiteStatement>();

  async function keep(sql: string, statement: SQLiteStatement): Promise<void> {
    prepared.set(sql, statement);
    const [oldest] = prepared;
    if (!oldest || prepared.size <= MAX_PREPARED) return;
    prepared.delete(oldest[0]);
    await oldest[1].finalizeAsync();
  }

  return {
    exec: (sql) => database.execAsync(sql),
    async query(sql, params) {
      const statement = prepared.get(sql) ?? (await database.prepareAsync(sql));
      prepared.delete(sql);
      try {
        const rows = await (
          await statement.executeForRawResultAsync<Record<string, SqlValue>>([...params])
        ).getAllAsync();
        await keep(sql, statement);
        return rows;
      } catch (error) {
        // A statement that has failed reports that failure again when it is reset or finalized.
        await statement.finalizeAsync().catch(() => undefined);
        throw error;
      }
    },
  };
}
