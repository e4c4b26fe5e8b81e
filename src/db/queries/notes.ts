/** Small JSON values kept by key: the sync cursor, the catalog, cached replies. */
import type { Sql } from '../database';

export async function readNote<T>(sql: Sql, userId: string, key: string): Promise<T | null> {
  const [row] = await sql.getAllAsync<{ json: string }>(
    'SELECT json FROM notes WHERE user_id = ? AND key = ?',
    [userId, key],
  );
  return row ? (JSON.parse(row.json) as T) : null;
}

export async function writeNote(
  sql: Sql,
  userId: string,
  key: string,
  value: unknown,
): Promise<void> {
  await sql.runAsync('INSERT OR REPLACE INTO notes VALUES (?, ?, ?)', [
    userId,
    key,
    JSON.stringify(value),
  ]);
}
