/** A student's sets on this device: what the server last said, plus what is still to be sent. */
import type { Draft } from '@stemlark/domain/changes';
import { buildHistory, questionsAffected, updateHistory } from '@stemlark/domain/history';
import { applyChange } from '@stemlark/domain/merge';
import { scoreOf, type PracticeSet } from '@stemlark/domain/sets';
import { stampFor } from '@stemlark/domain/stamps';
import { readNote, writeNote } from '../../db/queries/notes';
import {
  dequeue,
  enqueue,
  readPendingChanges,
  slotOf,
  type PendingChange,
} from '../../db/queries/pendingChanges';
import { readSets, writeSets } from '../../db/queries/sets';
import { raiseAlert } from '../../store/studyStore';
import { oneAtATime } from '../oneAtATime';
import type { StudyContext } from '../studyContext';

/** Where this device stands with the server. */
export interface SyncMark {
  cursor: number;
  /** The server's clock minus the device's. */
  clockOffset: number;
  lastSyncAt: number | null;
}

export interface Ledger {
  mark(): SyncMark;
  /** The queue, once every save already asked for is in it. */
  queued(): Promise<readonly PendingChange[]>;
  /** Stores the changes, all or none, and only then shows them. */
  save(drafts: readonly Draft[]): Promise<void>;
  /** Stores pulled sets and the new mark, and dequeues what was sent, in one transaction. */
  receive(
    sets: readonly PracticeSet[],
    sent: readonly PendingChange[],
    mark: SyncMark,
  ): Promise<void>;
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

  function tellIfScoreChanged(was: PracticeSet | undefined, now: PracticeSet | undefined): void {
    if (was?.status !== 'completed' || !now || now.deleted) return;
    const [before, after] = [scoreOf(was), scoreOf(now)];
    if (before.correct === after.correct) return;
    raiseAlert(store, {
      title: 'A score has changed',
      message: `“${now.name}” is now ${after.correct} of ${after.total}, from ${before.correct}. Answers arrived from another device, or a question was corrected.`,
    });
  }

  return {
    mark: () => mark,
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
          const item = {
            writerId,
            clientSeq: ++clientSeq,
            change: { ...draft, updatedAt },
            refusal: null,
          };
          replay(sets, [item]);
          return item;
        });
        await database.write((sql) => enqueue(sql, userId, added));

        const slots = added.flatMap(({ change }) => slotOf(change) ?? []);
        const kept = pending.filter(({ change }) => !slots.includes(slotOf(change) ?? ''));
        show(sets, new Set(drafts.map((draft) => draft.setId)), [...kept, ...added]);
      }),

    receive: (pulled, sent, newMark) =>
      inTurn(async () => {
        await database.write(async (sql) => {
          await writeSets(sql, userId, pulled);
          await dequeue(sql, sent);
          await writeNote(sql, userId, 'sync', newMark);
        });
        mark = newMark;
        for (const set of pulled) confirmed.set(set.id, set);

        const was = store.getState();
        const refused = sent.filter(({ refusal }) => refusal !== null);
        store.setState({
          lastSyncAt: mark.lastSyncAt,
          setAside: refused.length > 0 ? [...was.setAside, ...refused] : was.setAside,
        });
        if (refused.length > 0) {
          raiseAlert(store, {
            title: 'A change was not accepted',
            message:
              'The server refused some of your work. It is kept on this device, and Settings says why.',
          });
        }
        const touched = new Set([
          ...pulled.map((set) => set.id),
          ...sent.map(({ change }) => change.setId),
        ]);
        if (touched.size === 0) return;

        const gone = new Set(sent.map(keyOf));
        const pending = was.pending.filter((item) => !gone.has(keyOf(item)));
        const sets = new Map(was.sets);
        for (const id of touched) {
          const set = confirmed.get(id);
          if (set) sets.set(id, set);
          else sets.delete(id);
        }
        show(
          replay(
            sets,
            pending.filter(({ change }) => touched.has(change.setId)),
          ),
          touched,
          pending,
        );
        for (const id of touched) tellIfScoreChanged(was.sets.get(id), sets.get(id));
      }),
  };
}
