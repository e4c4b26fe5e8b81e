import type { Bundle } from '@stemlark/domain/sync';
import type { Sql } from '../database';

export interface Download {
  setId: string;
  status: 'queued' | 'downloading' | 'ready' | 'failed';
  /** Text and figures stored so far. */
  bytes: number;
  /** From 0 to 1. */
  progress: number;
  /** The sum of its questions' versions. */
  contentVersion: number;
  /** Names within the file store, never whole paths: iOS moves the app's folder on an update. */
  files: string[];
  error: string | null;
}

export async function readDownloads(sql: Sql, userId: string): Promise<Download[]> {
  const rows = await sql.getAllAsync<{ json: string }>(
    'SELECT json FROM downloads WHERE user_id = ? ORDER BY rowid',
    [userId],
  );
  return rows.map((row) => JSON.parse(row.json) as Download);
}

/** Without a bundle, the stored one stays. */
export async function writeDownload(
  sql: Sql,
  userId: string,
  download: Download,
  bundle: string | null,
): Promise<void> {
  await sql.runAsync(
    `INSERT INTO downloads VALUES (?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET json = excluded.json, bundle = coalesce(excluded.bundle, bundle)`,
    [userId, download.setId, JSON.stringify(download), bundle],
  );
}

export async function readBundle(sql: Sql, userId: string, setId: string): Promise<Bundle | null> {
  const [row] = await sql.getAllAsync<{ bundle: string | null }>(
    'SELECT bundle FROM downloads WHERE user_id = ? AND set_id = ?',
    [userId, setId],
  );
  return row?.bundle ? (JSON.parse(row.bundle) as Bundle) : null;
}

export async function deleteDownload(sql: Sql, userId: string, setId: string): Promise<void> {
  await sql.runAsync('DELETE FROM downloads WHERE user_id = ? AND set_id = ?', [userId, setId]);
}
