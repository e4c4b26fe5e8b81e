/** A student's sets on this device: what the server last said, plus what is still to be sent. */
import type { Change, Draft } from '@stemlark/domain/changes';
import { buildHistory, questionsAffected, updateHistory } from '@stemlark/domain/history';
import { applyChange } from '@stemlark/domain/merge';
import { changesLost } from '@stemlark/domain/recovery';
import type { PracticeSet } from '@stemlark/domain/sets';
import { stampFor } from '@stemlark/domain/stamps';
import { readNote, writeNote } from '../../db/queries/notes';
import {
  dequeue,
  enqueue,
  readPendingChanges,
  slotOf,
  type PendingChange,
} from '../../db/queries/pendingChanges';
import { deleteSet, readSets, writeSets } from '../../db/queries/sets';
import { oneAtATime } from '../oneAtATime';
import type { StudyContext } from '../studyContext';
import { tellIfScoreChanged, tellOfRefusal } from './news';

/** Where this device stands with the server. */
export interface SyncMark {
  cursor: number;
  /** The server's clock minus the device's. */
  clockOffset: number;
  lastSyncAt: number | null;
}

interface Delivery {
  pulled: readonly PracticeSet[];
  /** The ids of sets that the server once had, and has no longer. */
  missing: readonly string[];
  sent: readonly PendingChange[];
  mark: SyncMark;
}

export interface Ledger {
  mark(): SyncMark;
  /** Makes the next pull start from the beginning, which shows any set that is missing. */
  rewind(): void;
  confirmedIds(): string[];
  /** The queue, once every save already asked for is in it. */
  queued(): Promise<readonly PendingChange[]>;
  /** Stores the changes, all or none, and only then shows them. */
  save(drafts: readonly Draft[]): Promise<void>;
  /**
   * In one transaction: stores pulled sets and the new mark, dequeues what was sent, and queues
   * whatever the server has lost.
   */
  receive(delivery: Delivery): Promise<void>;
}

type Sets = Map<string, PracticeSet>;

const keyOf = ({ writerId, clientSeq }: PendingChange): string => `${writerId} ${clientSeq}`;

function replay(sets: Sets, queue: readonly PendingChange[]): Sets {
  for (const { change } of queue) {
    const next = applyChange(sets.get(change.setId), change);
    if (next) sets.set(next.id, next);
  }
  return sets;
}

export async function openLedger({
  services,
  database,
  userId,
  store,
}: StudyContext): Promise<Ledger> {
  const inTurn = oneAtATime();
  const writerId = services.newId();
  let clientSeq = 0;

  const stored = await database.read(async (sql) => ({
    sets: await readSets(sql, userId),
    queue: await readPendingChanges(sql, userId),
    mark: await readNote<SyncMark>(sql, userId, 'sync'),
  }));
  let mark = stored.mark ?? { cursor: 0, clockOffset: 0, lastSyncAt: null };
  const confirmed: Sets = new Map(stored.sets.map((set) => [set.id, set]));
  const unsent = stored.queue.filter(({ refusal }) => refusal === null);
  const opening = replay(new Map(confirmed), unsent);
  store.setState({
    sets: opening,
    history: buildHistory(opening.values()),
    pending: unsent,
    setAside: stored.queue.filter(({ refusal }) => refusal !== null),
    lastSyncAt: mark.lastSyncAt,
  });

  function show(sets: Sets, touched: ReadonlySet<string>, pending: readonly PendingChange[]): void {
    const was = store.getState();
    const affected = [...touched].flatMap((id) => {
      const [before, after] = [was.sets.get(id), sets.get(id)];
      return after ? questionsAffected(before, after) : (before?.questionIds ?? []);
    });
    store.setState({ sets, pending, history: updateHistory(was.history, sets.values(), affected) });
  }

  const numbered = (change: Change): PendingChange => ({
    writerId,
    clientSeq: ++clientSeq,
    change,
    refusal: null,
  });

  function lostFrom(id: string, server?: PracticeSet): Change[] {
    const held = confirmed.get(id);
    const isSuperseded = (slot: string | null): boolean =>
      slot !== null && store.getState().pending.some(({ change }) => slotOf(change) === slot);
    return held ? changesLost(held, server).filter((change) => !isSuperseded(slotOf(change))) : [];
  }

  /** Draws these sets anew: the server's copy, with the queue on top. */
  function rebuild(touched: ReadonlySet<string>, pending: readonly PendingChange[]): void {
    const was = store.getState().sets;
    const sets = new Map(was);
    for (const id of touched) {
      const set = confirmed.get(id);
      if (set) sets.set(id, set);
      else sets.delete(id);
    }
    const onTop = pending.filter(({ change }) => touched.has(change.setId));
    show(replay(sets, onTop), touched, pending);
    for (const id of touched) tellIfScoreChanged(store, was.get(id), sets.get(id));
  }

  return {
    mark: () => mark,
    rewind() {
      mark = { ...mark, cursor: 0 };
    },
    confirmedIds: () => [...confirmed.keys()],
    queued: () => inTurn(async () => store.getState().pending),

    save: (drafts) =>
      inTurn(async () => {
        const { sets: shown, history, pending } = store.getState();
        const sets = new Map(shown);
        const added = drafts.map((draft): PendingChange => {
          // It replaces the queued reading, which must still count if the set has ended elsewhere since.
          const reading =
            draft.entity === 'time'
              ? pending.find(({ change }) => slotOf(change) === slotOf(draft))
              : undefined;
          const updatedAt =
            reading?.change.updatedAt ??
            stampFor(draft, sets.get(draft.setId), history, services.now() + mark.clockOffset);
          const item = numbered({ ...draft, updatedAt });
          replay(sets, [item]);
          return item;
        });
        await database.write((sql) => enqueue(sql, userId, added));

        const slots = added.flatMap(({ change }) => slotOf(change) ?? []);
        const kept = pending.filter(({ change }) => !slots.includes(slotOf(change) ?? ''));
        show(sets, new Set(drafts.map((draft) => draft.setId)), [...kept, ...added]);
      }),

    receive: ({ pulled, missing, sent, mark: reached }) =>
      inTurn(async () => {
        const was = store.getState();
        // Refused or not yet sent, the changes to a missing set go again, behind its new creation.
        const isOrphan = ({ change }: PendingChange): boolean => missing.includes(change.setId);
        const orphans = was.pending.filter(isOrphan);
        const leaving = [...sent.filter((item) => !isOrphan(item)), ...orphans];
        const again = [
          ...pulled.flatMap((set) => lostFrom(set.id, set)),
          ...missing.flatMap((id) => lostFrom(id)),
          ...orphans.map(({ change }) => change),
        ].map(numbered);
        // A server that lost this much may have lost more, so the next pull starts over.
        const newMark = again.length > 0 ? { ...reached, cursor: 0 } : reached;

        await database.write(async (sql) => {
          await writeSets(sql, userId, pulled);
          for (const id of missing) await deleteSet(sql, userId, id);
          await dequeue(sql, leaving);
          if (again.length > 0) await enqueue(sql, userId, again);
          await writeNote(sql, userId, 'sync', newMark);
        });
        mark = newMark;
        for (const set of pulled) confirmed.set(set.id, set);
        for (const id of missing) confirmed.delete(id);

        store.setState({ lastSyncAt: mark.lastSyncAt });
        const refused = leaving.filter(({ refusal }) => refusal !== null);
        if (refused.length > 0) {
          store.setState({ setAside: [...was.setAside, ...refused] });
          tellOfRefusal(store);
        }
        const touched = new Set([
          ...pulled.map((set) => set.id),
          ...leaving.map(({ change }) => change.setId),
        ]);
        const gone = new Set(leaving.map(keyOf));
        if (touched.size + again.length > 0)
          rebuild(touched, [...was.pending.filter((item) => !gone.has(keyOf(item))), ...again]);
      }),
  };
}
