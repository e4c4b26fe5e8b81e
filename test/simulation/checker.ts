/** Judges the outcome from the true order of events alone. It shares no rule with domain/. */
import type { Draft } from '@stemlark/domain/changes';
import type { PracticeSet } from '@stemlark/domain/sets';
import { isDeepStrictEqual } from 'node:util';

type Of<Entity> = Extract<Draft, { entity: Entity }>;

const only = <Entity extends Draft['entity']>(entity: Entity, acts: Draft[]) =>
  acts.filter((act) => act.entity === entity) as Of<Entity>[];

function expected(acts: Draft[]) {
  const endsAt = acts.findIndex((act) => act.entity === 'end');
  const [before, after] = endsAt < 0 ? [acts, []] : [acts.slice(0, endsAt), acts.slice(endsAt)];
  const erased = only('erase', acts).map((act) => act.highlightId);

  const questions = only('create', acts)[0]!.questionIds.map((id) => {
    const on = (some: Draft[]) =>
      some.filter((act) => 'questionId' in act && act.questionId === id);
    const picks = (some: Draft[]) => only('answer', on(some)).map((act) => act.chosenIndex);
    const revealed = only('reveal', on(acts)).length > 0;
    const inTime = picks(before).findLast((pick) => pick !== null || !revealed);
    return {
      chosen: inTime ?? picks(after).find((pick) => pick !== null) ?? null,
      flagged: only('flag', on(acts)).at(-1)?.flagged ?? false,
      revealed,
    };
  });
  return {
    questions,
    completed: endsAt >= 0,
    deleted: only('delete', acts).length > 0,
    currentIndex: only('position', acts).at(-1)?.currentIndex ?? 0,
    elapsedAtLeast: Math.max(0, ...only('time', before).map((act) => act.elapsedSec)),
    highlights: only('highlight', before)
      .map((act) => act.highlight.id)
      .filter((id) => !erased.includes(id)),
  };
}

/** `log` holds what the devices told the student was saved, in true order. Returns the faults. */
export function check(
  log: Draft[],
  server: PracticeSet[],
  devices: ReadonlyMap<string, PracticeSet>[],
): string[] {
  const faults = only('create', log).flatMap(({ setId }) => {
    const set = server.find(({ id }) => id === setId);
    if (!set) return `Set ${setId} was lost.`;
    const wanted = expected(log.filter((act) => act.setId === setId));
    const found = {
      questions: set.questionIds.map((id) => {
        const response = set.responses.find(({ questionId }) => questionId === id);
        return {
          chosen: response?.chosenIndex ?? null,
          flagged: response?.flagged ?? false,
          revealed: Boolean(response?.revealedAt),
        };
      }),
      completed: set.status === 'completed',
      deleted: set.deleted,
      currentIndex: set.currentIndex,
      elapsedAtLeast: Math.min(set.elapsedSec, wanted.elapsedAtLeast),
      highlights: wanted.highlights.filter((id) => set.highlights.some((mark) => mark.id === id)),
    };
    return JSON.stringify(found) === JSON.stringify(wanted)
      ? []
      : `Set ${setId} should be ${JSON.stringify(wanted)} but is ${JSON.stringify(found)}.`;
  });

  // Neither sets nor responses come in any promised order.
  const plain = (sets: Iterable<PracticeSet>) =>
    new Map(
      [...sets].map((set) => [
        set.id,
        {
          ...set,
          responses: new Map(set.responses.map((response) => [response.questionId, response])),
        },
      ]),
    );
  devices.forEach((sets, index) => {
    if (!isDeepStrictEqual(plain(sets.values()), plain(server)))
      faults.push(`Device ${index} differs from the server.`);
  });
  return faults;
}
