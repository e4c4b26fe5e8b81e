/** What a correction to a question does to the answers that students already gave. */

export interface ChoiceVersion {
  version: number;
  choices: readonly string[];
  correctIndex: number;
}

export interface GradedPick {
  chosenIndex: number;
  isCorrect: boolean;
  /** The version whose order of choices `chosenIndex` refers to. */
  questionVersion: number;
}

type Choices = Omit<ChoiceVersion, 'version'>;

/** Where each old choice now stands. Unchanged texts claim their places before rewritten ones. */
function placesOf(from: Choices, to: Choices): number[] {
  const free = new Set(to.choices.keys());
  const places = from.choices.map(() => -1);
  const preferences: ((old: number, place: number) => boolean)[] = [
    (old, place) => old === place && from.choices[old] === to.choices[place],
    (old, place) => from.choices[old] === to.choices[place],
    (old, place) => old === from.correctIndex && place === to.correctIndex && !free.has(old),
    (old, place) => old === place,
    () => true,
  ];
  for (const suits of preferences) {
    places.forEach((taken, old) => {
      const place = taken < 0 ? [...free].find((candidate) => suits(old, candidate)) : undefined;
      if (place === undefined) return;
      places[old] = place;
      free.delete(place);
    });
  }
  return places;
}

/** True when a different choice became the key; moving or rewording the key is no correction. */
export function keyWasCorrected(from: Choices, to: Choices): boolean {
  return placesOf(from, to)[from.correctIndex] !== to.correctIndex;
}

function carryOneStep(pick: GradedPick, from: ChoiceVersion, to: ChoiceVersion): GradedPick {
  const chosenIndex = placesOf(from, to)[pick.chosenIndex] ?? pick.chosenIndex;
  const rewritten = to.choices[chosenIndex] !== from.choices[pick.chosenIndex];
  const regraded = !rewritten && keyWasCorrected(from, to);
  return {
    chosenIndex,
    isCorrect: regraded ? chosenIndex === to.correctIndex : pick.isCorrect,
    questionVersion: to.version,
  };
}

/**
 * Brings a pick up to the newest version in a question's history. It follows its text, a corrected
 * key regrades it, and a rewritten choice keeps its grade. Going a version at a time gives an answer
 * that arrives late the same result as one that was stored all along.
 */
export function carryPick(pick: GradedPick, history: readonly ChoiceVersion[]): GradedPick {
  const steps = history
    .filter((entry) => entry.version >= pick.questionVersion)
    .sort((a, b) => a.version - b.version);
  return steps.reduce(
    (carried, to, index) => carryOneStep(carried, steps[index - 1] ?? to, to),
    pick,
  );
}
