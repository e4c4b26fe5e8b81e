/** Sets as the domain knows them, to and from their three tables. */
import type { PracticeSet } from '@stemlark/domain/sets';
import { and, eq, type SQL } from 'drizzle-orm';
import { isAnyOf, upsertInto } from '../db/bulk';
import type { Db } from '../db/connection';
import { highlights, practiceSets, responses } from '../db/schema/study';

/** One set before and after a write. A new set has no `was`. */
export interface SetUpdate {
  was?: PracticeSet;
  now: PracticeSet;
}

const upsertSets = upsertInto(practiceSets);
const upsertResponses = upsertInto(responses);

type ResponseRow = typeof responses.$inferSelect;

function responseRows(db: Db, userId: string, which?: SQL): Promise<ResponseRow[]> {
  return db
    .select()
    .from(responses)
    .where(and(eq(responses.userId, userId), which));
}

async function setsAround(
  db: Db,
  owner: string,
  ids: readonly string[],
  rows: ResponseRow[],
): Promise<Map<string, PracticeSet>> {
  const sets = new Map<string, PracticeSet>();
  if (ids.length === 0) return sets;
  const heads = await db
    .select()
    .from(practiceSets)
    .where(and(eq(practiceSets.userId, owner), isAnyOf(practiceSets.id, ids)));
  for (const { userId, revision, ...head } of heads)
    sets.set(head.id, { ...head, responses: [], highlights: [] });
  for (const { userId, ...response } of rows) sets.get(response.setId)?.responses.push(response);
  return sets;
}

/** Those of these sets that the student has, whole, by id. */
export async function loadSets(
  db: Db,
  owner: string,
  ids: readonly string[],
): Promise<Map<string, PracticeSet>> {
  if (ids.length === 0) return new Map();
  const rows = await responseRows(db, owner, isAnyOf(responses.setId, ids));
  const sets = await setsAround(db, owner, ids, rows);
  const marks = await db
    .select()
    .from(highlights)
    .where(and(eq(highlights.userId, owner), isAnyOf(highlights.setId, ids)))
    .orderBy(highlights.arrival);
  for (const { userId, arrival, ...mark } of marks) sets.get(mark.setId)?.highlights.push(mark);
  return sets;
}

/**
 * Enough to build the history of these questions, or of all: the sets that touch them, holding
 * only those responses and no highlights.
 */
export async function loadHistorySets(
  db: Db,
  userId: string,
  questionIds?: readonly string[],
): Promise<PracticeSet[]> {
  const rows = await responseRows(
    db,
    userId,
    questionIds && isAnyOf(responses.questionId, questionIds),
  );
  const sets = await setsAround(db, userId, [...new Set(rows.map((row) => row.setId))], rows);
  return [...sets.values()];
}

/** The merge rules keep the identity of whatever they leave alone. */
function missingFrom<Item>(others: readonly Item[] = [], items: readonly Item[] = []): Item[] {
  const known = new Set(others);
  return items.filter((item) => !known.has(item));
}

export async function saveSets(
  tx: Db,
  userId: string,
  revision: number,
  updates: readonly SetUpdate[],
): Promise<void> {
  await upsertSets(
    tx,
    updates.map(({ now }) => ({
      ...now,
      responses: undefined,
      highlights: undefined,
      userId,
      revision,
    })),
  );

  const changed = updates.flatMap(({ was, now }) => missingFrom(was?.responses, now.responses));
  await upsertResponses(
    tx,
    changed.map((response) => ({ ...response, userId })),
  );

  for (const { was, now } of updates) {
    const erased = missingFrom(now.highlights, was?.highlights).map(({ id }) => id);
    if (erased.length === 0) continue;
    await tx
      .delete(highlights)
      .where(
        and(
          eq(highlights.userId, userId),
          eq(highlights.setId, now.id),
          isAnyOf(highlights.id, erased),
        ),
      );
  }
  const added = updates.flatMap(({ was, now }) => missingFrom(was?.highlights, now.highlights));
  if (added.length > 0)
    await tx.insert(highlights).values(added.map((mark) => ({ ...mark, userId })));
}
