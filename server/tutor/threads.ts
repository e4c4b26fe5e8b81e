import { subjectOf, type ThreadSummary, type TutorMessage } from '@stemlark/domain/tutor';
import { and, desc, eq, isNull, sql } from 'drizzle-orm';
import type { Db } from '../db/connection';
import { questions } from '../db/schema/bank';
import { tutorMessages } from '../db/schema/tutor';

const MAX_THREADS = 100;
const LAST_ASKED_LENGTH = 120;

export async function loadThreads(db: Db, userId: string): Promise<ThreadSummary[]> {
  const latest = db
    .selectDistinctOn([tutorMessages.questionId])
    .from(tutorMessages)
    .where(and(eq(tutorMessages.userId, userId), eq(tutorMessages.role, 'user')))
    .orderBy(tutorMessages.questionId, desc(tutorMessages.arrival))
    .as('latest');
  const { section, topic, stem, math } = questions;
  const rows = await db
    .select({
      questionId: latest.questionId,
      text: latest.text,
      updatedAt: latest.createdAt,
      question: { section, topic, stem, math },
    })
    .from(latest)
    .leftJoin(questions, eq(questions.id, latest.questionId))
    .orderBy(desc(latest.arrival))
    .limit(MAX_THREADS);
  return rows.map(({ question, text, ...thread }) => ({
    ...thread,
    subject: question && subjectOf(question),
    lastAsked: text.slice(0, LAST_ASKED_LENGTH),
  }));
}

/** The latest `count` messages of a thread, oldest first. */
export async function loadMessages(
  db: Db,
  owner: string,
  questionId: string | null,
  count: number,
): Promise<TutorMessage[]> {
  const inThread =
    questionId === null
      ? isNull(tutorMessages.questionId)
      : eq(tutorMessages.questionId, questionId);
  const rows = await db
    .select()
    .from(tutorMessages)
    .where(and(eq(tutorMessages.userId, owner), inThread))
    .orderBy(desc(tutorMessages.arrival))
    .limit(count);
  return rows.reverse().map(({ userId, arrival, ...message }) => message);
}

export async function saveMessages(
  db: Db,
  userId: string,
  questionId: string | null,
  messages: readonly Pick<TutorMessage, 'role' | 'text' | 'math'>[],
): Promise<void> {
  const createdAt = Date.now();
  await db.transaction(async (tx) => {
    // Inserts made side by side would interleave their ids, and part a question from its reply.
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${`tutor ${userId}`}))`);
    await tx
      .insert(tutorMessages)
      .values(messages.map((message) => ({ ...message, userId, questionId, createdAt })));
  });
}
