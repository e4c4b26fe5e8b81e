/**
 * How a change lands in a set. The server and every device use these rules, and applying a change
 * twice does no more than applying it once.
 */
import type { Change, Edit, NewSet } from './changes';
import { responseTo, type Pick, type PracticeSet, type Response } from './sets';

const PICKS_KEPT = 20;

/** Carries a pick to the question's current version and marks it. Only the server can. */
export type Grader = (questionId: string, pick: Pick) => Omit<Pick, 'updatedAt'>;

const NO_PICK: Pick = { chosenIndex: null, isCorrect: null, questionVersion: 0, updatedAt: 0 };

export function openSet(fields: NewSet): PracticeSet {
  return {
    ...fields,
    status: 'not_started',
    elapsedSec: 0,
    currentIndex: 0,
    updatedAt: fields.createdAt,
    completedAt: null,
    deleted: false,
    stamps: { name: 0, mode: 0, currentIndex: 0 },
    responses: [],
    highlights: [],
    erasedHighlightIds: [],
  };
}

export function newSetOf(change: Extract<Change, { entity: 'create' }>): NewSet {
  const { entity, setId, updatedAt, ...fields } = change;
  return { ...fields, id: setId, createdAt: updatedAt };
}

/** Why an edit can never apply to this set, or null if it can. */
export function whyInvalid(set: PracticeSet | undefined, edit: Edit): string | null {
  if (!set) return 'That set does not exist.';
  const outside =
    ('questionId' in edit && !set.questionIds.includes(edit.questionId)) ||
    (edit.entity === 'position' && edit.currentIndex >= set.questionIds.length);
  return outside ? 'That question is not in the set.' : null;
}

/** Whether an edit, now applied, lost to something newer or to the set's end. */
export function wasOverruled(set: PracticeSet, edit: Edit): boolean {
  return edit.entity === 'answer' && responseTo(set, edit.questionId)?.updatedAt !== edit.updatedAt;
}

export function applyChange(set: PracticeSet | undefined, change: Change): PracticeSet | undefined {
  if (change.entity === 'create') return set ?? openSet(newSetOf(change));
  if (!set) return undefined;
  return change.entity === 'delete' ? { ...set, deleted: true } : applyEdit(set, change);
}

export function applyEdit(set: PracticeSet, edit: Edit, grade?: Grader): PracticeSet {
  const next = { ...set, ...fieldsChangedBy(set, edit, grade) };
  next.updatedAt = Math.max(set.updatedAt, edit.updatedAt);
  if (next.completedAt !== null) next.status = 'completed';
  else if (edit.entity === 'answer' && edit.chosenIndex !== null) next.status = 'in_progress';
  return next;
}

function fieldsChangedBy(set: PracticeSet, edit: Edit, grade?: Grader): Partial<PracticeSet> {
  const at = edit.updatedAt;
  const afterEnd = set.completedAt !== null && at > set.completedAt;
  const settle = (response: Response): Response =>
    withStandingPick(response, set.completedAt, grade);

  switch (edit.entity) {
    case 'answer': {
      const { chosenIndex, isCorrect, questionVersion } = edit;
      const pick = { chosenIndex, isCorrect, questionVersion, updatedAt: at };
      return withResponse(set, edit.questionId, (was) =>
        settle({ ...was, picks: withPick(was, pick) }),
      );
    }
    case 'reveal':
      return withResponse(set, edit.questionId, (was) =>
        settle({ ...was, revealedAt: Math.min(was.revealedAt ?? at, at) }),
      );
    case 'flag':
      return withResponse(set, edit.questionId, (was) =>
        at > was.flaggedAt ? { ...was, flagged: edit.flagged, flaggedAt: at } : was,
      );
    case 'strikes':
      return withResponse(set, edit.questionId, (was) =>
        at > was.struckAt && !afterEnd
          ? { ...was, struck: standingStrikes(edit, grade), struckAt: at }
          : was,
      );
    case 'time':
      if (afterEnd) return {};
      return {
        elapsedSec: Math.max(set.elapsedSec, edit.elapsedSec),
        ...withResponse(set, edit.questionId, (was) => ({
          ...was,
          timeSpentSec: Math.max(was.timeSpentSec, edit.timeSpentSec),
        })),
      };
    case 'position':
      return latest(set, 'currentIndex', edit.currentIndex, at);
    case 'mode':
      return afterEnd ? {} : latest(set, 'mode', edit.mode, at);
    case 'name':
      return latest(set, 'name', edit.name, at);
    case 'end':
      if (set.completedAt !== null && set.completedAt <= at) return {};
      return {
        completedAt: at,
        responses: set.responses.map((response) => withStandingPick(response, at, grade)),
      };
    case 'highlight': {
      const { id } = edit.highlight;
      const known =
        set.erasedHighlightIds.includes(id) || set.highlights.some((mark) => mark.id === id);
      if (afterEnd || known) return {};
      return { highlights: [...set.highlights, { ...edit.highlight, setId: set.id }] };
    }
    case 'erase':
      if (afterEnd || set.erasedHighlightIds.includes(edit.highlightId)) return {};
      return {
        highlights: set.highlights.filter((mark) => mark.id !== edit.highlightId),
        erasedHighlightIds: [...set.erasedHighlightIds, edit.highlightId],
      };
    case 'report':
      return {};
  }
}

function latest<Field extends keyof PracticeSet['stamps']>(
  set: PracticeSet,
  field: Field,
  value: PracticeSet[Field],
  at: number,
): Partial<PracticeSet> {
  return at > set.stamps[field] ? { [field]: value, stamps: { ...set.stamps, [field]: at } } : {};
}

/** Untouched responses keep their identity, which tells the server and React what changed. */
function withResponse(
  set: PracticeSet,
  questionId: string,
  update: (response: Response) => Response,
): Partial<PracticeSet> {
  const was = responseTo(set, questionId);
  if (was)
    return {
      responses: set.responses.map((response) => (response === was ? update(was) : response)),
    };
  const blank: Response = {
    ...NO_PICK,
    setId: set.id,
    questionId,
    answeredVersion: 0,
    picks: [],
    revealedAt: null,
    flagged: false,
    flaggedAt: 0,
    struck: [],
    struckAt: 0,
    timeSpentSec: 0,
  };
  return { responses: [...set.responses, update(blank)] };
}

/** Strike-outs name places. In a newer version of the question, other choices may hold them. */
function standingStrikes(
  { questionId, struck, questionVersion }: Extract<Edit, { entity: 'strikes' }>,
  grade?: Grader,
): number[] {
  if (!grade || questionVersion === undefined) return struck;
  return struck.filter(
    (chosenIndex) =>
      grade(questionId, { ...NO_PICK, chosenIndex, questionVersion }).questionVersion ===
      questionVersion,
  );
}

function withPick(response: Response, pick: Pick): Pick[] {
  const order = (a: Pick, b: Pick): number =>
    a.updatedAt - b.updatedAt || (a.chosenIndex ?? -1) - (b.chosenIndex ?? -1);
  if (response.picks.some((known) => order(known, pick) === 0)) return response.picks;
  const picks = [...response.picks, pick].sort(order);
  return picks.filter(
    (kept, index) => index >= picks.length - PICKS_KEPT || kept.updatedAt === response.updatedAt,
  );
}

/**
 * The latest pick made before the set ended stands. One made later only fills a blank, and nothing
 * clears an answer that was revealed.
 */
function withStandingPick(
  response: Response,
  completedAt: number | null,
  grade?: Grader,
): Response {
  const end = completedAt ?? Infinity;
  const isAnswer = (pick: Pick): boolean => pick.chosenIndex !== null;
  const picks = response.revealedAt === null ? response.picks : response.picks.filter(isAnswer);
  const inTime = picks.findLast((pick) => pick.updatedAt <= end) ?? NO_PICK;
  const late = picks.find((pick) => pick.updatedAt > end && isAnswer(pick));
  const standing = isAnswer(inTime) ? inTime : (late ?? inTime);

  // On a device, a pick that already stood keeps what the server made of it.
  const asKnown =
    isAnswer(response) && standing.updatedAt === response.updatedAt ? response : standing;
  const { chosenIndex, isCorrect, questionVersion } = isAnswer(standing)
    ? (grade?.(response.questionId, standing) ?? asKnown)
    : { ...standing, isCorrect: null };
  return {
    ...response,
    chosenIndex,
    isCorrect,
    questionVersion,
    answeredVersion: standing.questionVersion,
    updatedAt: standing.updatedAt,
  };
}
