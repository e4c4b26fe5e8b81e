import { TOPICS, type Topic } from '@stemlark/domain/blueprint';
import type { CatalogEntry } from '@stemlark/domain/content';
import type { QuestionStat } from '@stemlark/domain/history';

/** A Lehmer generator: the same seed gives the same numbers between 0 and 1. */
export function seededRandom(seed: number): () => number {
  let state = (Math.abs(seed) % 2147483646) + 1;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

/** A catalog of at least `size` questions in the exam's proportions. */
export function syntheticCatalog(size: number, random: () => number): CatalogEntry[] {
  const below = (limit: number): number => Math.floor(random() * limit);
  const entries: CatalogEntry[] = [];
  while (entries.length < size) {
    const { code, section } = TOPICS[below(TOPICS.length)] as Topic;
    const cars = section === 'CARS';
    const passageId = cars || random() < 0.4 ? `p${entries.length}` : null;
    for (let left = passageId ? (cars ? 5 : 4) + below(3) : 1; left > 0; left -= 1) {
      entries.push({
        id: `q${entries.length}`,
        section,
        topic: code,
        reasoningSkill: 1 + below(cars ? 3 : 4),
        passageId,
        baseSeconds: cars ? 102 : 97,
        version: 1,
        retired: false,
      });
    }
  }
  return entries;
}

export function answeredStat(correct: boolean, flagged = false): QuestionStat {
  const first = { setId: 'earlier', correct, at: 1 };
  return { used: true, lastCorrect: correct, lastAt: 1, first, flagged, flaggedAt: 1 };
}
