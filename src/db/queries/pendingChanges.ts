import type { Change, Draft } from '@stemlark/domain/changes';
import type { Sql } from '../database';

export interface PendingChange {
  /** The launch of the app that made the change; `clientSeq` counts within it. */
  writerId: string;
  clientSeq: number;
  change: Change;
  /** Why the server will never take it. Such a change is kept and shown, but not sent again. */
  refusal: string | null;
}

/** Changes that share a slot make each other redundant, so the queue keeps only the last. */
export function slotOf(change: Draft): string | null {
  if (change.entity === 'position') return change.setId;
  return change.entity === 'time' ? `${change.setId} ${change.questionId}` : null;
}

export async function readPendingChanges(sql: Sql, userId: string): Promise<PendingChange[]> {
  const rows = await sql.getAllAsync<Omit<PendingChange, 'change'> & { payload: string }>(
    `SELECT writer_id AS writerId, client_seq AS clientSeq, payload, refusal
     FROM pending_changes WHERE user_id = ? ORDER BY id`,
    [userId],
  );
  return rows.map(({ payload, ...row }) => ({ ...row, change: JSON.parse(payload) as Change }));
}

export async function enqueue(
  sql: Sql,
  userId: string,
  changes: readonly PendingChange[],
): Promise<void> {
  const rows = changes.map(({ writerId, clientSeq, change }) => [
    writerId,
    clientSeq,
    slotOf(change),
    change,
  ]);
  await sql.runAsync(
    `INSERT OR REPLACE INTO pending_changes (user_id, writer_id, client_seq, slot, payload)
     SELECT ?, value ->> 0, value ->> 1, value ->> 2, value -> 3 FROM json_each(?)`,
    [userId, JSON.stringify(rows)],
  );
}

/** Removes the changes that the server took, and sets aside those that it refused. */
export async function dequeue(sql: Sql, sent: readonly PendingChange[]): Promise<void> {
  const taken = sent.filter(({ refusal }) => refusal === null);
  await sql.runAsync(
    `DELETE FROM pending_changes
     WHERE (writer_id, client_seq) IN (SELECT value ->> 0, value ->> 1 FROM json_each(?))`,
    [JSON.stringify(taken.map(({ writerId, clientSeq }) => [writerId, clientSeq]))],
  );
  for (const { writerId, clientSeq, refusal } of sent) {
    if (refusal === null) continue;
    await sql.runAsync(
      'UPDATE pending_changes SET refusal = ?, slot = NULL WHERE writer_id = ? AND client_seq = ?',
      [refusal, writerId, clientSeq],
    );
  }
}
