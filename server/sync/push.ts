import { editSchema, type batchSchema, type Edit } from '@stemlark/domain/changes';
import { applyEdit, wasOverruled, whyInvalid, type Grader } from '@stemlark/domain/merge';
import { responseTo, type PracticeSet } from '@stemlark/domain/sets';
import type { ChangeResult } from '@stemlark/domain/sync';
import { and, eq } from 'drizzle-orm';
import type { z } from 'zod';
import { upsertInto } from '../db/bulk';
import type { Db } from '../db/connection';
import { reports, writers } from '../db/schema/study';
import { describeMismatch } from '../http/errors';
import { commitSets } from './commit';
import { loadGrader } from './grader';
import { writeAsStudent } from './locks';
import { loadSets } from './setStore';

const upsertWriters = upsertInto(writers);

interface Received {
  clientSeq: number;
  parsed: z.ZodSafeParseResult<Edit>;
}

/** What a batch works on, in memory, between one bulk read and one bulk write. */
interface Ledger {
  sets: Map<string, PracticeSet>;
  clientSeq: number;
  reports: { questionId: string; text: string }[];
}

function receive(ledger: Ledger, { clientSeq, parsed }: Received, grade: Grader): ChangeResult {
  if (!parsed.success)
    return { clientSeq, outcome: 'invalid', message: describeMismatch(parsed.error) };
  const edit = parsed.data;
  const was = ledger.sets.get(edit.setId);
  const message = whyInvalid(was, edit) ?? '';
  if (!was || message) return { clientSeq, outcome: 'invalid', message };
  if (clientSeq <= ledger.clientSeq) return { clientSeq, outcome: 'duplicate' };

  const now = applyEdit(was, edit, grade);
  ledger.clientSeq = clientSeq;
  ledger.sets.set(now.id, now);
  if (edit.entity === 'report')
    ledger.reports.push({ questionId: edit.questionId, text: edit.text });
  if (!wasOverruled(now, edit)) return { clientSeq, outcome: 'applied' };
  const response = 'questionId' in edit ? responseTo(now, edit.questionId) : undefined;
  return { clientSeq, outcome: 'conflict', response };
}

/** The questions whose standing pick or strike-outs an edit may settle anew. */
function questionsToGrade(edit: Edit, set: PracticeSet | undefined): string[] {
  if (edit.entity === 'end') return set?.questionIds ?? [];
  const graded = edit.entity === 'answer' || edit.entity === 'reveal' || edit.entity === 'strikes';
  return graded ? [edit.questionId] : [];
}

/** Applies a device's changes in order, in one transaction, and says what became of each. */
export function pushBatch(
  db: Db,
  userId: string,
  { writerId, changes }: z.output<typeof batchSchema>,
): Promise<ChangeResult[]> {
  const received = changes.map((change) => ({
    clientSeq: change.clientSeq,
    parsed: editSchema.safeParse(change),
  }));
  const edits = received.flatMap(({ parsed }) => parsed.data ?? []);

  return writeAsStudent(db, userId, async (tx, revision) => {
    const [writer] = await tx
      .select()
      .from(writers)
      .where(and(eq(writers.userId, userId), eq(writers.id, writerId)));
    const stored = await loadSets(tx, userId, [...new Set(edits.map(({ setId }) => setId))]);
    const grade = await loadGrader(
      tx,
      edits.flatMap((edit) => questionsToGrade(edit, stored.get(edit.setId))),
    );

    const ledger: Ledger = {
      sets: new Map(stored),
      clientSeq: writer?.clientSeq ?? 0,
      reports: [],
    };
    const results = received.map((change) => receive(ledger, change, grade));

    await upsertWriters(tx, [{ userId, id: writerId, clientSeq: ledger.clientSeq }]);
    if (ledger.reports.length > 0)
      await tx.insert(reports).values(ledger.reports.map((report) => ({ ...report, userId })));
    const updates = [...ledger.sets.values()].map((now) => ({ was: stored.get(now.id), now }));
    await commitSets(
      tx,
      userId,
      revision,
      updates.filter(({ was, now }) => was !== now),
    );
    return results;
  });
}
