/** What a student's sets add up to, question by question. */
import { responseTo, settledAt, type PracticeSet, type Response } from './sets';

export interface Attempt {
  setId: string;
  correct: boolean;
  /** When its key became visible. */
  at: number;
}

export interface QuestionStat {
  /** Answered in some set, whether or not the key has been shown. */
  used: boolean;
  /** These three count an answer only once it is revealed or its set is completed. */
  lastCorrect: boolean | null;
  lastAt: number;
  first: Attempt | null;
  flagged: boolean;
  flaggedAt: number;
}

/** By question id. A question that the student never touched has no entry. */
export type History = ReadonlyMap<string, QuestionStat>;

export function buildHistory(sets: Iterable<PracticeSet>): History {
  const history = new Map<string, QuestionStat>();
  for (const set of sets) {
    for (const response of set.responses) count(history, set, response);
  }
  return history;
}

/** The same as building it anew, when only these questions' responses have changed. */
export function updateHistory(
  previous: History,
  sets: Iterable<PracticeSet>,
  questionIds: readonly string[],
): History {
  if (questionIds.length === 0) return previous;
  const history = new Map(previous);
  const changed = new Set(questionIds);
  for (const questionId of changed) history.delete(questionId);
  for (const set of sets) {
    for (const response of set.responses) {
      if (changed.has(response.questionId)) count(history, set, response);
    }
  }
  return history;
}

/** The questions whose history may differ between two states of one set. */
export function questionsAffected(was: PracticeSet | undefined, now: PracticeSet): string[] {
  if (!was || was.completedAt !== now.completedAt || was.deleted !== now.deleted)
    return now.questionIds;
  const fields = ['chosenIndex', 'isCorrect', 'revealedAt', 'flagged', 'flaggedAt'] as const;
  return now.questionIds.filter((id) => {
    const [before, after] = [responseTo(was, id), responseTo(now, id)].map((response) =>
      response && leavesTrace(response) ? response : undefined,
    );
    return fields.some((field) => before?.[field] !== after?.[field]);
  });
}

function leavesTrace(response: Response): boolean {
  return response.chosenIndex !== null || response.flaggedAt > 0;
}

function count(history: Map<string, QuestionStat>, set: PracticeSet, response: Response): void {
  if (!leavesTrace(response)) return;
  let stat = history.get(response.questionId);
  if (!stat) {
    stat = { used: false, lastCorrect: null, lastAt: 0, first: null, flagged: false, flaggedAt: 0 };
    history.set(response.questionId, stat);
  }

  const discarded = set.deleted && set.completedAt === null;
  if (response.flaggedAt > stat.flaggedAt) {
    stat.flagged = response.flagged && !discarded;
    stat.flaggedAt = response.flaggedAt;
  }
  if (discarded || response.chosenIndex === null) return;

  stat.used = true;
  const at = settledAt(set, response);
  if (at === null) return;
  const correct = response.isCorrect === true;
  if (!stat.first || at < stat.first.at) stat.first = { setId: set.id, correct, at };
  if (at >= stat.lastAt) {
    stat.lastCorrect = correct;
    stat.lastAt = at;
  }
}
