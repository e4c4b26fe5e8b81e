/** The tutor's API and its rules. */
import { z } from 'zod';
import type { Section } from './blueprint';
import type { Question } from './content';
import type { MathTable } from './richText/formula';
import { preview } from './richText/text';
import { responseTo, settledAt, type PracticeSet } from './sets';

export const DAILY_MESSAGES = 100;
export const MAX_MESSAGE_LENGTH = 2000;
const MAX_EXPLANATION_LENGTH = 20_000;
const DAY_MS = 86_400_000;

/** How long the server waits for the model. The app waits somewhat longer for the server. */
export const MODEL_TIMEOUT_MS = 45_000;

export const QUICK_PROMPTS = {
  formula: 'Walk through the formula',
  deepDive: 'Deep dive',
  quickCheck: 'Quick check',
} as const;

export const TUTOR_NOTICES = {
  busy: 'Tutor is busy, try again',
  offline: 'Tutor needs a connection.',
  notSetUp: 'The tutor is not set up yet. Ask your prep provider to turn it on.',
  underExam: 'This question is in an Exam Mode set that you have not ended. End the set, then ask.',
  tooLong: `A message can have at most ${MAX_MESSAGE_LENGTH.toLocaleString('en-US')} characters.`,
  usedUp: `You have used today’s ${DAILY_MESSAGES} messages.`,
} as const;

/** POST /tutor. `questionId` is absent in the general thread. */
export const tutorRequestSchema = z.strictObject({
  questionId: z
    .string()
    .regex(/^[^\0]{1,200}$/)
    .nullish(),
  explanation: z
    .string()
    .overwrite((text) => text.slice(0, MAX_EXPLANATION_LENGTH))
    .default(''),
  text: z
    .string()
    .trim()
    .min(1, 'Write a message first.')
    .max(MAX_MESSAGE_LENGTH, TUTOR_NOTICES.tooLong),
});
export type TutorRequest = z.infer<typeof tutorRequestSchema>;

export interface TutorMessage {
  id: string;
  questionId: string | null;
  role: 'user' | 'tutor';
  text: string;
  math: MathTable;
  createdAt: number;
}

export interface Allowance {
  remaining: number;
  resetsAt: number;
}

export interface TutorReply {
  text: string;
  math: MathTable;
}

/** The question that a thread is about, in a line. */
export interface ThreadSubject {
  section: Section;
  topic: string;
  stem: string;
}

export interface ThreadSummary {
  questionId: string | null;
  subject: ThreadSubject | null;
  /** The start of the student's latest message. */
  lastAsked: string;
  updatedAt: number;
}

/** GET /tutor/threads, newest first. GET /tutor/messages?questionId= returns one as `{messages}`. */
export interface TutorOverview {
  available: boolean;
  allowance: Allowance;
  threads: ThreadSummary[];
}

export function subjectOf(
  question: Pick<Question, 'section' | 'topic' | 'stem' | 'math'>,
): ThreadSubject {
  return {
    section: question.section,
    topic: question.topic,
    stem: preview(question.stem, question.math),
  };
}

/** The day is the UTC day. */
export function allowanceAfter(used: number, now: number): Allowance {
  return { remaining: DAILY_MESSAGES - used, resetsAt: (Math.floor(now / DAY_MS) + 1) * DAY_MS };
}

/** The tutor gives no help on a question in an open Exam set, unless its key was seen before. */
export function isUnderExam(sets: Iterable<PracticeSet>, questionId: string): boolean {
  const holders = [...sets].filter((set) => set.questionIds.includes(questionId));
  const keySeen = holders.some((set) => settledAt(set, responseTo(set, questionId)) !== null);
  return !keySeen && holders.some((set) => set.mode === 'exam' && !set.deleted);
}
