/** Sets with their responses and highlights, as the server last sent them. */
import type { PracticeSet } from '@stemlark/domain/sets';
import type { Sql } from '../database';

export async function readSets(sql: Sql, userId: string): Promise<PracticeSet[]> {
  const rows = await sql.getAllAsync<{ json: string }>('SELECT json FROM sets WHERE user_id = ?', [
    userId,
  ]);
  return rows.map((row) => JSON.parse(row.json) as PracticeSet);
}

export async function writeSets(
  sql: Sql,
  userId: string,
  sets: readonly PracticeSet[],
): Promise<void> {
  await sql.runAsync(
    "INSERT OR REPLACE INTO sets SELECT ?, value ->> 'id', value FROM json_each(?)",
    [userId, JSON.stringify(sets)],
  );
}

export async function deleteSet(sql: Sql, userId: string, id: string): Promise<void> {
  await sql.runAsync('DELETE FROM sets WHERE user_id = ? AND id = ?', [userId, id]);
}
