import { CONCEPTS, SECTION_FACTS, type Concept, type Section } from '../blueprint';
import { pack, wholeTotals } from './packing';
import type { Unit } from './pool';

const CONCEPT_BY_TOPIC = new Map(
  CONCEPTS.flatMap((concept) =>
    Object.keys(concept.topics).map((code) => [code, concept] as const),
  ),
);

/** `count` questions with the exam's passage mix and concept weights, as far as the pool allows. */
export function drawLikeTheExam(
  section: Section,
  passages: readonly Unit[],
  discrete: readonly Unit[],
  count: number,
): Unit[] {
  const { examQuestions, examDiscrete } = SECTION_FACTS[section];
  const wanted = (count * (examQuestions - examDiscrete)) / examQuestions;
  const least = count - discrete.length;
  const [fromPassages = least] = [...wholeTotals(passages, count)]
    .filter((total) => total >= least)
    .sort((a, b) => Math.abs(a - wanted) - Math.abs(b - wanted));

  const taken = pack(inWeightedTurns(passages, []), fromPassages);
  return [...taken, ...inWeightedTurns(discrete, taken).slice(0, count - fromPassages)];
}

/** Orders units so that, counting those already taken, every prefix is near the exam's weights. */
function inWeightedTurns(units: readonly Unit[], taken: readonly Unit[]): Unit[] {
  const served = new Map<Concept | undefined, number>();
  // A concept's nth question is due at n over its share, as seats are under Sainte-Laguë.
  const serve = (unit: Unit): number => {
    let due = 0;
    for (const { entry } of unit) {
      const concept = CONCEPT_BY_TOPIC.get(entry.topic);
      const before = served.get(concept) ?? 0;
      served.set(concept, before + 1);
      due += (before + 0.5) / (concept?.share ?? 1);
    }
    return due / unit.length;
  };

  taken.forEach(serve);
  return units
    .map((unit) => ({ unit, due: serve(unit) }))
    .sort((a, b) => a.due - b.due)
    .map(({ unit }) => unit);
}
