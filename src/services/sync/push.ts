import type { Batch } from '@stemlark/domain/changes';
import { newSetOf } from '@stemlark/domain/merge';
import { MAX_BATCH_SIZE, type PushReply } from '@stemlark/domain/sync';
import type { PendingChange } from '../../db/queries/pendingChanges';
import type { Api } from '../api/api';
import { ApiError } from '../api/errors';

/**
 * Sends as much from the head of the queue as one request can carry, and returns those changes,
 * with the server's reason on any that it will never take.
 */
export async function pushHead(
  api: Api,
  [head, ...rest]: readonly PendingChange[],
): Promise<PendingChange[]> {
  if (!head) return [];
  const { change, writerId } = head;
  if (change.entity === 'create')
    return [
      await sendAlone(head, api.request({ method: 'POST', url: '/sets', data: newSetOf(change) })),
    ];
  if (change.entity === 'delete')
    return [await sendAlone(head, api.request({ method: 'DELETE', url: `/sets/${change.setId}` }))];

  const run: PendingChange[] = [];
  const batch: Batch = { writerId, changes: [] };
  for (const item of [head, ...rest].slice(0, MAX_BATCH_SIZE)) {
    if (
      item.writerId !== writerId ||
      item.change.entity === 'create' ||
      item.change.entity === 'delete'
    )
      break;
    run.push(item);
    batch.changes.push({ ...item.change, clientSeq: item.clientSeq });
  }

  const { results } = await api.request<PushReply>({
    method: 'PUT',
    url: '/responses',
    data: batch,
    validateStatus: (status) => status === 200 || status === 409,
  });
  return run.map((item) => {
    const result = results.find(({ clientSeq }) => clientSeq === item.clientSeq);
    if (!result) throw new Error('The server did not acknowledge a change.');
    return result.outcome === 'invalid' ? { ...item, refusal: result.message } : item;
  });
}

async function sendAlone(item: PendingChange, request: Promise<unknown>): Promise<PendingChange> {
  try {
    await request;
    return item;
  } catch (error) {
    // Only Stemlark's own verdict sets a change aside. A proxy's 400 or 404 carries no code.
    const final =
      error instanceof ApiError && (error.code === 'invalid_request' || error.code === 'not_found');
    if (!final) throw error;
    return { ...item, refusal: error.message };
  }
}
