/**
 * Merging only ever adds to a set. So where the server's copy has less than it once had, the server
 * was restored from a backup, and a device can send the difference again under its first stamps.
 */
import type { Change, Edit } from './changes';
import { openSet } from './merge';
import { responseTo, type PracticeSet, type Response } from './sets';

/** The changes that bring the server's copy of a set, if it has one, back up to `held`. */
export function changesLost(held: PracticeSet, server: PracticeSet | undefined): Change[] {
  if (!server) return [creationOf(held), ...changesLost(held, openSet(held))];

  const { id: setId, name, mode, currentIndex, stamps, completedAt } = held;
  // For changes that keep no stamp. It need only be before the end.
  const early = { setId, updatedAt: held.createdAt };
  const isLost = (field: keyof typeof stamps): boolean => stamps[field] > server.stamps[field];
  const marksKnown = [...server.erasedHighlightIds, ...server.highlights.map(({ id }) => id)];

  const changes: (Change | false)[] = [
    ...held.responses.flatMap((response) => editsLost(held, response, server)),
    ...held.highlights
      .filter(({ id }) => !marksKnown.includes(id))
      .map((highlight): Edit => ({ entity: 'highlight', ...early, highlight })),
    ...held.erasedHighlightIds
      .filter((id) => !server.erasedHighlightIds.includes(id))
      .map((highlightId): Edit => ({ entity: 'erase', ...early, highlightId })),
    isLost('name') && { entity: 'name', setId, name, updatedAt: stamps.name },
    isLost('mode') && { entity: 'mode', setId, mode, updatedAt: stamps.mode },
    isLost('currentIndex') && {
      entity: 'position',
      setId,
      currentIndex,
      updatedAt: stamps.currentIndex,
    },
    completedAt !== null &&
      completedAt < (server.completedAt ?? Infinity) && {
        entity: 'end',
        setId,
        updatedAt: completedAt,
      },
    held.deleted && !server.deleted && { entity: 'delete', ...early },
  ];
  return changes.filter((change) => change !== false);
}

function creationOf(set: PracticeSet): Change {
  const { name, questionIds, mode, timing, timeLimitSec, createdOn } = set;
  const fields = { name, questionIds, mode, timing, timeLimitSec, createdOn };
  return { entity: 'create', setId: set.id, updatedAt: set.createdAt, ...fields };
}

function editsLost(set: PracticeSet, held: Response, server: PracticeSet): Edit[] {
  const { setId, questionId, revealedAt, flagged, flaggedAt, struck, struckAt, timeSpentSec } =
    held;
  const { elapsedSec, createdAt } = set;
  const on = { setId, questionId };
  const kept = responseTo(server, questionId);
  const picks = held.picks.filter(
    ({ updatedAt }) => !kept?.picks.some((pick) => pick.updatedAt === updatedAt),
  );
  // The server lets old picks go in any case, so only the standing one shows a loss.
  const answerLost = picks.some(({ updatedAt }) => updatedAt === held.updatedAt);
  const timeLost = timeSpentSec > (kept?.timeSpentSec ?? 0) || elapsedSec > server.elapsedSec;

  const edits: (Edit | false)[] = [
    ...picks.map((pick): Edit | false => answerLost && { entity: 'answer', ...on, ...pick }),
    revealedAt !== null && !kept?.revealedAt && { entity: 'reveal', ...on, updatedAt: revealedAt },
    flaggedAt > (kept?.flaggedAt ?? 0) && { entity: 'flag', ...on, flagged, updatedAt: flaggedAt },
    struckAt > (kept?.struckAt ?? 0) && { entity: 'strikes', ...on, struck, updatedAt: struckAt },
    timeLost && { entity: 'time', ...on, timeSpentSec, elapsedSec, updatedAt: createdAt },
  ];
  return edits.filter((edit) => edit !== false);
}
