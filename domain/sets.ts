/** A student's sets. Every moment is a stamp: milliseconds since 1970 on the server's clock. */

export const MODES = ['tutor', 'exam'] as const;
export type Mode = (typeof MODES)[number];

export const TIMINGS = ['unlimited', 'x1', 'x125', 'x15', 'x2'] as const;
export type Timing = (typeof TIMINGS)[number];

export const SURFACES = ['mobile', 'desktop'] as const;
export type Surface = (typeof SURFACES)[number];

export const HIGHLIGHT_COLORS = ['yellow', 'green', 'blue', 'pink'] as const;
export type HighlightColor = (typeof HIGHLIGHT_COLORS)[number];

export type SetStatus = 'not_started' | 'in_progress' | 'completed';

export const MAX_SET_SIZE = 59;
export const MAX_SET_NAME_LENGTH = 80;

/** One tap on a choice, or the clearing of one, as the device saw and graded it. */
export interface Pick {
  chosenIndex: number | null;
  isCorrect: boolean | null;
  /** The version of the question whose choice order `chosenIndex` refers to. */
  questionVersion: number;
  updatedAt: number;
}

/** Keyed by set and question. Its own pick fields are the standing pick, graded by the server. */
export interface Response extends Pick {
  setId: string;
  questionId: string;
  /** The version that the standing pick was made on. */
  answeredVersion: number;
  /** Recent picks, oldest first, so that an end which arrives late can still choose among them. */
  picks: Pick[];
  revealedAt: number | null;
  /** The last flag change made in this set. The question's flag is in its QuestionStat. */
  flagged: boolean;
  flaggedAt: number;
  struck: number[];
  struckAt: number;
  timeSpentSec: number;
}

export interface Highlight {
  id: string;
  setId: string;
  /** The passage, or the question whose stem is marked. */
  targetId: string;
  start: number;
  end: number;
  color: HighlightColor;
  /** The marked words and their surroundings, to find them again after a content update. */
  quote: string;
  before: string;
  after: string;
}

export interface PracticeSet {
  id: string;
  name: string;
  questionIds: string[];
  mode: Mode;
  timing: Timing;
  status: SetStatus;
  timeLimitSec: number | null;
  elapsedSec: number;
  currentIndex: number;
  createdOn: Surface;
  createdAt: number;
  /** The latest stamp of any work on the set. */
  updatedAt: number;
  completedAt: number | null;
  /** A deleted set stays as a tombstone, because it may turn out to have been completed. */
  deleted: boolean;
  stamps: Record<'name' | 'mode' | 'currentIndex', number>;
  responses: Response[];
  highlights: Highlight[];
  erasedHighlightIds: string[];
}

export function responseTo(set: PracticeSet, questionId: string): Response | undefined {
  return set.responses.find((response) => response.questionId === questionId);
}

/** When the student could first see the key, or null while it is still hidden from them. */
export function settledAt(set: PracticeSet, response: Response | undefined): number | null {
  const at = Math.min(response?.revealedAt ?? Infinity, set.completedAt ?? Infinity);
  return at === Infinity ? null : at;
}

export type Outcome = 'correct' | 'incorrect' | 'omitted';

export function outcomeOf(response: Response | undefined): Outcome {
  if (!response || response.chosenIndex === null) return 'omitted';
  return response.isCorrect ? 'correct' : 'incorrect';
}

export type Score = Record<Outcome | 'total', number>;

export function scoreOf(set: PracticeSet): Score {
  const total = set.questionIds.length;
  const correct = set.responses.filter((response) => outcomeOf(response) === 'correct').length;
  const answered = answeredCount(set);
  return { total, correct, incorrect: answered - correct, omitted: total - answered };
}

export function answeredCount(set: PracticeSet): number {
  return set.responses.filter((response) => response.chosenIndex !== null).length;
}
