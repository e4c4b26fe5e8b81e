import type { Sql } from '../database';

export async function deleteUserRows(sql: Sql, userId: string): Promise<void> {
  for (const table of ['sets', 'pending_changes', 'downloads', 'notes']) {
    await sql.runAsync(`DELETE FROM ${table} WHERE user_id = ?`, [userId]);
  }
}
