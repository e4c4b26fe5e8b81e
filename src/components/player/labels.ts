import type { Run } from '@stemlark/domain/sitting';

/** "Passage 1 · Questions 1–5". */
export function runTitle({ passageNumber, first, last }: Run): string {
  const span = first === last ? `Question ${first + 1}` : `Questions ${first + 1}–${last + 1}`;
  return `${passageNumber === null ? 'Discrete' : `Passage ${passageNumber}`} · ${span}`;
}
