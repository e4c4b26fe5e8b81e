/** What students have said about questions, and what their answers suggest. */
import { CHOICE_LETTERS } from '@stemlark/domain/blueprint';
import { plainText } from '@stemlark/domain/richText/text';
import { and, desc, eq, gte, sql } from 'drizzle-orm';
import type { Db } from '../db/connection';
import { questions } from '../db/schema/bank';
import { peerCounts } from '../db/schema/peers';
import { reports } from '../db/schema/study';
import { groupBy } from './collections';
import { oneLine, quoted } from './problems';

const inUse = eq(questions.retired, false);

function heading({ id, stem }: { id: string; stem: string }): string {
  return `  ${id}  ${quoted(plainText(stem))}`;
}

async function reportedLines(db: Db, since: Date | undefined): Promise<string[]> {
  const rows = await db
    .select({
      id: questions.id,
      stem: questions.stem,
      text: reports.text,
      createdAt: reports.createdAt,
    })
    .from(reports)
    .innerJoin(questions, eq(questions.id, reports.questionId))
    .where(and(inUse, since && gte(reports.createdAt, since)))
    .orderBy(desc(reports.createdAt));
  return [...groupBy(rows, heading)].flatMap(([title, own]) => [
    title,
    ...own.map(
      ({ createdAt, text }) => `    ${createdAt.toISOString().slice(0, 10)}  ${oneLine(text)}`,
    ),
  ]);
}

/** The widest gap comes first, since it is the least likely to be chance. */
async function outdrawnLines(db: Db): Promise<string[]> {
  const lead = sql`(select max(pick) from unnest(${peerCounts.picks}) pick) - ${peerCounts.picks}[${questions.correctIndex} + 1]`;
  const rows = await db
    .select({
      id: questions.id,
      stem: questions.stem,
      correctIndex: questions.correctIndex,
      picks: peerCounts.picks,
    })
    .from(peerCounts)
    .innerJoin(questions, eq(questions.id, peerCounts.questionId))
    .where(and(inUse, sql`${lead} > 0`))
    .orderBy(desc(lead), questions.id);
  return rows.flatMap((row) => {
    const picks = row.picks.map(
      (count, index) =>
        `${CHOICE_LETTERS[index]}${index === row.correctIndex ? ' (key)' : ''} ${count}`,
    );
    return [heading(row), `    First attempts: ${picks.join(', ')}`];
  });
}

export async function reportLines(db: Db, since?: Date): Promise<string[]> {
  const orNone = (lines: string[]): string[] => (lines.length > 0 ? lines : ['  None.']);
  return [
    'Reported by students',
    ...orNone(await reportedLines(db, since)),
    '',
    'A wrong choice outdraws the key',
    ...orNone(await outdrawnLines(db)),
  ];
}
