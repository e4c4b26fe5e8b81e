import { batchSchema, editSchema } from '@stemlark/domain/changes';
import { applyEdit, wasOverruled, whyInvalid, type Grader } from '@stemlark/domain/merge';
import { responseTo, type PracticeSet } from '@stemlark/domain/sets';
import type { ChangeResult } from '@stemlark/domain/sync';

/** One student's sets. */
export function createFakeSets(grade: Grader) {
  let rows = new Map<string, { set: PracticeSet; revision: number }>();
  let writers = new Map<string, number>();
  let revision = 0;
  /** Like the server's clock, it is not set back by a restore. */
  let clock = 0;

  const get = (id: string) => rows.get(id)?.set;
  const put = (set: PracticeSet) => void rows.set(set.id, { set, revision: (revision = ++clock) });

  function take(writerId: string, change: { clientSeq: number }): ChangeResult {
    const { clientSeq } = change;
    const edit = editSchema.safeParse(change).data;
    const message = edit ? whyInvalid(get(edit.setId), edit) : 'That change could not be read.';
    if (!edit || message) return { clientSeq, outcome: 'invalid', message: message! };
    if (clientSeq <= (writers.get(writerId) ?? 0)) return { clientSeq, outcome: 'duplicate' };

    writers.set(writerId, clientSeq);
    const set = applyEdit(get(edit.setId)!, edit, grade);
    put(set);
    return edit.entity === 'answer' && wasOverruled(set, edit)
      ? { clientSeq, outcome: 'conflict', response: responseTo(set, edit.questionId) }
      : { clientSeq, outcome: 'applied' };
  }

  return {
    get,
    put,
    cursor: () => revision,
    since(cursor: number): PracticeSet[] {
      const from = cursor > revision ? 0 : cursor;
      return [...rows.values()].filter((row) => row.revision > from).map((row) => row.set);
    },
    /** Returns what restores the backup. */
    backUp() {
      const backup = { rows: new Map(rows), writers: new Map(writers), revision };
      return () => void ({ rows, writers, revision } = backup);
    },
    push(body: unknown): ChangeResult[] {
      const { writerId, changes } = batchSchema.parse(body);
      return changes.map((change) => take(writerId, change));
    },
  };
}
