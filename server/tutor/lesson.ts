/** What a model may know of the question that a thread is about. */
import type { Explanation, RichAssets } from '@stemlark/domain/content';
import { isUnderExam, TUTOR_NOTICES, type TutorRequest } from '@stemlark/domain/tutor';
import { and, eq, sql } from 'drizzle-orm';
import { loadPassages, loadQuestions } from '../bank/queries';
import type { Db } from '../db/connection';
import { practiceSets } from '../db/schema/study';
import { ApiError } from '../http/errors';
import { loadSets } from '../sync/setStore';

export interface Lesson {
  /** Null in the general thread. */
  question: {
    passage: string | null;
    stem: string;
    choices: string[];
    correctIndex: number;
  } | null;
  explanation: Omit<Explanation, 'evidence'>;
}

/** A model reads no pictures, so it gets what a screen reader would. */
function describeFigures(text: string, { figures }: RichAssets): string {
  return text.replace(/!\[[^\]]*\]\(fig:([^)]+)\)/g, (_, name: string) => {
    const figure = figures[name];
    return figure ? `(Figure: ${`${figure.caption} ${figure.alt}`.trim()})` : '';
  });
}

async function refuseUnderExam(db: Db, userId: string, questionId: string): Promise<void> {
  const holders = await db
    .select({ id: practiceSets.id })
    .from(practiceSets)
    .where(and(eq(practiceSets.userId, userId), sql`${practiceSets.questionIds} ? ${questionId}`));
  const sets = await loadSets(
    db,
    userId,
    holders.map(({ id }) => id),
  );
  if (isUnderExam(sets.values(), questionId))
    throw new ApiError('forbidden', TUTOR_NOTICES.underExam);
}

/** The bank's own explanation is preferred to the one that the app sent. */
export async function loadLesson(db: Db, userId: string, request: TutorRequest): Promise<Lesson> {
  const [question] = request.questionId ? await loadQuestions(db, [request.questionId]) : [];
  if (!question) {
    const explanation = {
      takeaway: null,
      reasoning: request.explanation,
      choiceNotes: [],
      skillNote: null,
    };
    return { question: null, explanation };
  }

  await refuseUnderExam(db, userId, question.id);
  const [passage] = question.passageId ? await loadPassages(db, [question.passageId]) : [];
  const read = (text: string): string => describeFigures(text, question);
  const { takeaway, reasoning, choiceNotes, skillNote } = question.explanation;
  return {
    question: {
      passage: passage ? describeFigures(passage.body, passage) : null,
      stem: read(question.stem),
      choices: question.choices.map(read),
      correctIndex: question.correctIndex,
    },
    explanation: {
      takeaway: takeaway && read(takeaway),
      reasoning: read(reasoning),
      choiceNotes: choiceNotes.map((note) => note && read(note)),
      skillNote: skillNote && read(skillNote),
    },
  };
}
