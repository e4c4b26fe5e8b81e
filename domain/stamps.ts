import type { Draft } from './changes';
import type { History } from './history';
import { responseTo, type PracticeSet } from './sets';

/** The time now, unless a slow clock would put the change behind the very thing it replaces. */
export function stampFor(
  draft: Draft,
  set: PracticeSet | undefined,
  history: History,
  now: number,
): number {
  return Math.max(Math.round(now), (set ? replacedStamp(draft, set, history) : 0) + 1);
}

function replacedStamp(draft: Draft, set: PracticeSet, history: History): number {
  switch (draft.entity) {
    case 'answer':
    case 'reveal':
      return responseTo(set, draft.questionId)?.picks.at(-1)?.updatedAt ?? 0;
    case 'strikes':
      return responseTo(set, draft.questionId)?.struckAt ?? 0;
    case 'flag':
      return history.get(draft.questionId)?.flaggedAt ?? 0;
    case 'position':
      return set.stamps.currentIndex;
    case 'mode':
    case 'name':
      return set.stamps[draft.entity];
    case 'end':
      return set.updatedAt;
    default:
      return 0;
  }
}
