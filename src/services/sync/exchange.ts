import type { User } from '@stemlark/domain/auth';
import type { Catalog } from '@stemlark/domain/content';
import type { PullReply } from '@stemlark/domain/sync';
import { writeNote } from '../../db/queries/notes';
import type { PendingChange } from '../../db/queries/pendingChanges';
import { catalogState } from '../../store/studyStore';
import type { StudyContext } from '../studyContext';
import type { Ledger } from './ledger';
import { pushHead } from './push';

/** A first sync or a large catalog can take a while on a slow connection. */
const PULL_TIMEOUT_MS = 45_000;

/** Returns the last page. */
async function pull(
  { services, api }: StudyContext,
  ledger: Ledger,
  sent: readonly PendingChange[],
): Promise<PullReply> {
  let unseen = new Set<string>();
  let reply: PullReply;
  do {
    const since = ledger.mark().cursor;
    const askedAt = services.now();
    reply = await api.request<PullReply>({
      url: '/sets',
      params: { since },
      timeout: PULL_TIMEOUT_MS,
    });
    const lastSyncAt = services.now();
    // The server read its clock at some point in the round trip, which only bounds the offset.
    // Moving no further than those bounds demand keeps a slow reply from spoiling a good offset.
    const [least, most] = [reply.serverTime - lastSyncAt, reply.serverTime - askedAt];
    const clockOffset = Math.min(Math.max(ledger.mark().clockOffset, least), most);

    // A server that is behind the cursor starts from the beginning unasked.
    if (since === 0 || reply.cursor < since) unseen = new Set(ledger.confirmedIds());
    for (const { id } of reply.sets) unseen.delete(id);
    await ledger.receive({
      pulled: reply.sets,
      missing: reply.more ? [] : [...unseen],
      // Sent changes stay on screen from the queue until the last page is sure to include them.
      sent: reply.more ? [] : sent,
      mark: { cursor: reply.cursor, clockOffset, lastSyncAt },
    });
  } while (reply.more);
  return reply;
}

/** One round with the server: push the queue, pull what changed, and follow the bank. */
export async function exchange(context: StudyContext, ledger: Ledger): Promise<User> {
  const { database, api, userId, store } = context;

  const queue = await ledger.queued();
  const sent: PendingChange[] = [];
  while (sent.length < queue.length) sent.push(...(await pushHead(api, queue.slice(sent.length))));

  // The reason may be that the server has lost the set.
  if (sent.some(({ refusal }) => refusal !== null)) ledger.rewind();
  const reply = await pull(context, ledger, sent);

  if (reply.bankRevision !== store.getState().catalog?.revision) {
    const catalog = await api.request<Catalog>({ url: '/catalog', timeout: PULL_TIMEOUT_MS });
    await database.write((sql) => writeNote(sql, userId, 'catalog', catalog));
    store.setState(catalogState(catalog));
  }
  return reply.user;
}
