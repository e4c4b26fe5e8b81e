/** The rules of taking a set. */
import type { Draft } from './changes';
import type { History } from './history';
import {
  outcomeOf,
  responseTo,
  settledAt,
  type Mode,
  type Outcome,
  type PracticeSet,
  type Surface,
} from './sets';
import { modesOn } from './timing';

/** Time runs low in the last fifth of the limit, or the last five minutes of a long set. */
const LOW_SHARE = 0.2;
const LOW_AT_MOST_SEC = 300;

/** What a student has done to a question's four choices. */
export interface Selection {
  chosenIndex: number | null;
  struck: number[];
}

/** A question as the student may see it now. `verdict` is null while the key is hidden. */
export interface Work extends Selection {
  verdict: { isCorrect: boolean | null; seconds?: number; answeredVersion: number } | null;
}

/**
 * A device can hear of a regrade before it has the corrected question. While it still shows the
 * `version` that was answered, it shows the pick as it was made.
 */
export function workOn(set: PracticeSet, questionId: string, version?: number): Work {
  const response = responseTo(set, questionId);
  const behind = response?.answeredVersion === version && response?.questionVersion !== version;
  const pick = behind
    ? response?.picks.findLast(({ updatedAt }) => updatedAt === response.updatedAt)
    : response;
  const verdict = {
    isCorrect: pick?.isCorrect ?? null,
    seconds: response?.timeSpentSec ?? 0,
    answeredVersion: response?.answeredVersion ?? 0,
  };
  return {
    chosenIndex: pick?.chosenIndex ?? null,
    struck: response?.struck ?? [],
    verdict: settledAt(set, response) === null ? null : verdict,
  };
}

/** Choosing the chosen one clears it, and choosing a struck one brings it back. */
export function afterChoosing({ chosenIndex, struck }: Selection, index: number): Selection {
  return {
    chosenIndex: chosenIndex === index ? null : index,
    struck: struck.filter((each) => each !== index),
  };
}

/** A choice can't be both the answer and ruled out. */
export function afterStriking({ chosenIndex, struck }: Selection, index: number): Selection {
  if (struck.includes(index))
    return { chosenIndex, struck: struck.filter((each) => each !== index) };
  return { chosenIndex: chosenIndex === index ? null : chosenIndex, struck: [...struck, index] };
}

export function canReveal(mode: Mode, surface: Surface): boolean {
  return mode === 'tutor' && modesOn(surface).includes('tutor');
}

export type TimeState = 'plenty' | 'low' | 'up';

export function timeStateOf(limitSec: number | null, elapsedSec: number): TimeState {
  if (limitSec === null) return 'plenty';
  if (elapsedSec >= limitSec) return 'up';
  return limitSec - elapsedSec <= Math.min(LOW_AT_MOST_SEC, limitSec * LOW_SHARE)
    ? 'low'
    : 'plenty';
}

/** The mode that the student may switch to, if any. Exam after the limit would end the set. */
export function otherMode(mode: Mode, surface: Surface, time: TimeState): Mode | null {
  if (!modesOn(surface).includes('tutor')) return null;
  if (mode === 'exam') return 'tutor';
  return time === 'up' ? null : 'exam';
}

/** Going to Tutor reveals, and so locks, whatever is answered. */
export function modeSwitch(set: PracticeSet, mode: Mode): Draft[] {
  const reveals = set.responses
    .filter(({ chosenIndex, revealedAt }) => chosenIndex !== null && revealedAt === null)
    .map(({ questionId }): Draft => ({ entity: 'reveal', setId: set.id, questionId }));
  return [{ entity: 'mode', setId: set.id, mode }, ...(mode === 'tutor' ? reveals : [])];
}

/** One cell of the navigator. */
export interface Progress {
  /** The question's place in the set, from 0. */
  index: number;
  state: 'unanswered' | 'answered' | Outcome;
  flagged: boolean;
}

/** Says right or wrong only where the key has been shown. */
export function progressOf(set: PracticeSet, history: History): Progress[] {
  return set.questionIds.map((id, index) => {
    const response = responseTo(set, id);
    const outcome = outcomeOf(response);
    const hidden = outcome === 'omitted' ? 'unanswered' : 'answered';
    return {
      index,
      state: settledAt(set, response) === null ? hidden : outcome,
      flagged: history.get(id)?.flagged ?? false,
    };
  });
}

/** Adjacent questions on one passage, or a stretch of discrete ones. */
export interface Run {
  /** Counts the set's passages from 1. Null for discrete questions. */
  passageNumber: number | null;
  first: number;
  last: number;
}

export function runsOf(questions: readonly { passageId: string | null }[]): Run[] {
  const runs: Run[] = [];
  let passages = 0;
  questions.forEach(({ passageId }, index) => {
    const run = runs.at(-1);
    if (run && questions[run.first]?.passageId === passageId) run.last = index;
    else
      runs.push({
        passageNumber: passageId === null ? null : ++passages,
        first: index,
        last: index,
      });
  });
  return runs;
}

export function isInRun({ first, last }: Run, index: number): boolean {
  return index >= first && index <= last;
}
