import { oneAtATime } from '../services/oneAtATime';
import { MIGRATIONS } from './migrations';

export type SqlValue = string | number | null;

/** The part of an expo-sqlite connection that the app uses. */
export interface Sql {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string, params: SqlValue[]): Promise<Row[]>;
}

/** One connection, used in turns: transactions that overlap on it would run into each other. */
export interface Database {
  read<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
  write<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
}

export async function prepareDatabase(sql: Sql): Promise<Database> {
  const inTurn = oneAtATime();
  const database: Database = {
    read: (work) => inTurn(() => work(sql)),
    write: (work) =>
      inTurn(async () => {
        await sql.execAsync('BEGIN');
        try {
          const result = await work(sql);
          await sql.execAsync('COMMIT');
          return result;
        } catch (error) {
          // On a full disk SQLite has rolled back already, and the first error is the useful one.
          await sql.execAsync('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
  };

  const [stored] = await sql.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < (stored?.user_version ?? 0)) continue;
    await database.write(() => sql.execAsync(`${migration} PRAGMA user_version = ${index + 1};`));
  }
  return database;
}
