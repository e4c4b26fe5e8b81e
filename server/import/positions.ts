import { groupBy } from './collections';
import type { DraftQuestion } from './drafts';
import type { StoredBank, StoredQuestion } from './stored';

type Positioned = Pick<StoredQuestion, 'position' | 'positionInPassage'> & { draft: DraftQuestion };

/**
 * New passages and discrete questions go last. A file that has all of a passage's questions sets
 * their order; one that has only some leaves it, and appends its new ones.
 */
export function assignPositions(drafts: readonly DraftQuestion[], bank: StoredBank): Positioned[] {
  const stored = [...bank.questions.values()];
  const storedGroups = groupBy(stored, ({ id, passageId }) => passageId ?? `alone ${id}`);
  let last = stored.reduce((highest, { position }) => Math.max(highest, position), 0);

  return [...groupBy(drafts, ({ id, passage }) => passage?.id ?? `alone ${id}`)].flatMap(
    ([key, group]) => {
      const siblings = storedGroups.get(key) ?? [];
      const position = siblings[0]?.position ?? ++last;
      const ids = new Set(group.map(({ id }) => id));
      const isWhole = siblings.every(({ id }) => ids.has(id));
      const kept = new Map(
        isWhole ? [] : siblings.map((sibling) => [sibling.id, sibling.positionInPassage]),
      );
      let next = Math.max(-1, ...kept.values()) + 1;
      return group.map((draft) => ({
        draft,
        position,
        positionInPassage: kept.get(draft.id) ?? next++,
      }));
    },
  );
}
