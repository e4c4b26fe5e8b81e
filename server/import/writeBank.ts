import path from 'node:path';
import { isDeepStrictEqual } from 'node:util';
import type { RichAssets } from '@stemlark/domain/content';
import { keyWasCorrected } from '@stemlark/domain/corrections';
import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { isAnyOf } from '../db/bulk';
import type { Db } from '../db/connection';
import { passages, questions, questionVersions } from '../db/schema/bank';
import { regradeResponses } from '../sync/regrade';
import { batches } from './collections';
import { contentHash, passageContent, questionContent } from './content';
import { passagesOf, type Draft, type DraftQuestion, type ReportProgress } from './drafts';
import { assignPositions } from './positions';
import { raiseRevision, type StoredBank } from './stored';

/** Larger batches are no faster, and leave garbage that outlives the young heap. */
const ROWS_PER_INSERT = 50;

interface Changes {
  bank: StoredBank;
  drafts: readonly DraftQuestion[];
  /** The questions and passages that are new, or differ from what is stored. */
  edited: ReadonlySet<Draft>;
  figures: ReadonlyMap<Draft, RichAssets['figures']>;
  math: ReadonlyMap<Draft, RichAssets['math']>;
}

export interface Tally {
  added: number;
  changed: number;
  unchanged: number;
  /** Ids of the questions whose key was corrected. */
  correctedKeys: string[];
  /** Students' answers whose grade changed. */
  regraded: number;
}

function overwriting(table: typeof passages | typeof questions): Record<string, SQL> {
  return Object.fromEntries(
    Object.entries(getTableColumns(table)).map(([key, { name }]) => [
      key,
      sql`excluded.${sql.identifier(name)}`,
    ]),
  );
}

async function writePassages(
  tx: Db,
  { bank, drafts, edited, figures, math }: Changes,
): Promise<Set<string | null>> {
  const changed = passagesOf(drafts).filter((passage) => edited.has(passage));
  for (const batch of batches(changed, ROWS_PER_INSERT)) {
    const rows = batch.map((draft) => ({
      ...passageContent(draft, figures.get(draft)),
      contentHash: contentHash(draft, figures.get(draft)),
      math: math.get(draft) ?? {},
      version: (bank.passages.get(draft.id)?.version ?? 0) + 1,
    }));
    await tx
      .insert(passages)
      .values(rows)
      .onConflictDoUpdate({ target: passages.id, set: overwriting(passages) });
  }
  return new Set(changed.map(({ id }) => id));
}

/** Returns whether any question that is otherwise unchanged moved within its passage. */
async function writeQuestions(
  tx: Db,
  { bank, drafts, edited, figures, math }: Changes,
  onProgress?: ReportProgress,
): Promise<boolean> {
  const placed = assignPositions(drafts, bank);
  const changed = placed.filter(({ draft }) => edited.has(draft));
  let done = 0;
  for (const batch of batches(changed, ROWS_PER_INSERT)) {
    const rows = batch.map(({ draft, ...positions }) => {
      const stored = bank.questions.get(draft.id);
      const version = (stored?.version ?? 0) + 1;
      // Spreads come last: V8 gives an object that starts with one a hidden class of its own.
      return {
        contentHash: contentHash(draft, figures.get(draft)),
        math: math.get(draft) ?? {},
        version,
        keyCorrectedIn:
          stored && keyWasCorrected(stored, draft) ? version : (stored?.keyCorrectedIn ?? null),
        retired: stored?.retired ?? false,
        sourceFile: stored?.sourceFile ?? path.resolve(draft.place.file),
        ...questionContent(draft, figures.get(draft)),
        ...positions,
      };
    });
    await tx
      .insert(questions)
      .values(rows)
      .onConflictDoUpdate({ target: questions.id, set: overwriting(questions) });
    done += rows.length;
    onProgress?.({ step: 'Writing questions', done, total: changed.length });
  }

  const moved = placed.filter(
    ({ draft, positionInPassage }) =>
      !edited.has(draft) && bank.questions.get(draft.id)?.positionInPassage !== positionInPassage,
  );
  for (const { draft, positionInPassage } of moved) {
    await tx.update(questions).set({ positionInPassage }).where(eq(questions.id, draft.id));
  }
  return moved.length > 0;
}

async function recordVersions(tx: Db, ids: readonly string[]): Promise<void> {
  const { id, version, choices, correctIndex } = questions;
  await tx
    .insert(questionVersions)
    .select(
      tx
        .select({ questionId: id, version, choices, correctIndex })
        .from(questions)
        .where(isAnyOf(id, ids)),
    );
}

export async function writeBank(
  tx: Db,
  changes: Changes,
  onProgress?: ReportProgress,
): Promise<Tally> {
  const { bank, drafts } = changes;
  const changedPassages = await writePassages(tx, changes);
  const reordered = await writeQuestions(tx, changes, onProgress);

  // Devices learn of a changed passage through the versions of its questions.
  const edited = drafts.filter((draft) => changes.edited.has(draft));
  const editedIds = new Set(edited.map(({ id }) => id));
  const swept = [...bank.questions.values()]
    .filter(({ id, passageId }) => changedPassages.has(passageId) && !editedIds.has(id))
    .map(({ id }) => id);
  await tx
    .update(questions)
    .set({ version: sql`${questions.version} + 1` })
    .where(isAnyOf(questions.id, swept));

  const touched = new Set([...editedIds, ...swept]);
  await recordVersions(tx, [...touched]);
  if (touched.size > 0 || reordered) await raiseRevision(tx);

  const corrections = edited.flatMap((now) => {
    const was = bank.questions.get(now.id);
    return was ? { was, now } : [];
  });
  const affectingPicks = corrections.filter(
    ({ was, now }) =>
      was.correctIndex !== now.correctIndex || !isDeepStrictEqual(was.choices, now.choices),
  );
  return {
    added: edited.length - corrections.length,
    changed: corrections.length + swept.length,
    unchanged: drafts.filter(({ id }) => !touched.has(id)).length,
    correctedKeys: affectingPicks
      .filter(({ was, now }) => keyWasCorrected(was, now))
      .map(({ now }) => now.id),
    regraded: await regradeResponses(
      tx,
      affectingPicks.map(({ now }) => now.id),
    ),
  };
}
