/** The bank as one student can draw from it, indexed once so that every tap after that is cheap. */
import { skillKeyOf, type Section, type SkillKey } from '../blueprint';
import type { Tally } from '../breakdown';
import type { CatalogEntry } from '../content';
import type { History, QuestionStat } from '../history';
import type { PracticeSet } from '../sets';
import { SOURCES, type Format, type Source } from './plan';

/** Questions that only the source filter tells apart. There are a few hundred at most. */
export interface Cell {
  section: Section;
  topic: string;
  skill: SkillKey;
  format: Exclude<Format, 'any'>;
  counts: Record<Source, number>;
}

export interface Candidate {
  entry: CatalogEntry;
  cell: Cell;
  stat: QuestionStat | undefined;
  inOpenSet: boolean;
}

/** A passage's questions in authored order, or one discrete question. */
export type Unit = readonly Candidate[];

export interface Pool {
  cells: readonly Cell[];
  units: readonly Unit[];
  /** The student's first attempts, by topic. */
  records: ReadonlyMap<string, Tally>;
}

export const IN_SOURCE: Record<Source, (stat: QuestionStat | undefined) => boolean> = {
  unused: (stat) => !stat?.used,
  incorrect: (stat) => stat?.lastCorrect === false,
  flagged: (stat) => stat?.flagged === true,
  all: () => true,
};

/** All the chance in a draw is here, so the builder's preview is the very set that it creates. */
export function shuffleBank(
  entries: readonly CatalogEntry[],
  random: () => number,
): CatalogEntry[][] {
  const units: { place: number; entries: CatalogEntry[] }[] = [];
  for (const entry of entries) {
    if (entry.retired) continue;
    const last = units.at(-1)?.entries;
    if (entry.passageId !== null && last?.[0]?.passageId === entry.passageId) last.push(entry);
    else units.push({ place: random(), entries: [entry] });
  }
  return units.sort((a, b) => a.place - b.place).map((unit) => unit.entries);
}

export function poolOf(
  shuffled: readonly (readonly CatalogEntry[])[],
  history: History,
  sets: Iterable<Pick<PracticeSet, 'questionIds' | 'status' | 'deleted'>>,
): Pool {
  const open = new Set(
    [...sets].flatMap((set) => (set.deleted || set.status === 'completed' ? [] : set.questionIds)),
  );
  const cells = new Map<string, Cell>();
  const records = new Map<string, Tally>();

  const admit = (entry: CatalogEntry): Candidate => {
    const stat = history.get(entry.id);
    const cell = cellFor(cells, entry);
    for (const source of SOURCES) if (IN_SOURCE[source](stat)) cell.counts[source] += 1;
    if (stat?.first) {
      const { correct, total } = records.get(entry.topic) ?? { correct: 0, total: 0 };
      records.set(entry.topic, { correct: correct + Number(stat.first.correct), total: total + 1 });
    }
    return { entry, cell, stat, inOpenSet: open.has(entry.id) };
  };

  const units = shuffled.map((entries) => entries.map(admit));
  return { cells: [...cells.values()], units, records };
}

function cellFor(cells: Map<string, Cell>, entry: CatalogEntry): Cell {
  const { section, topic } = entry;
  const skill = skillKeyOf(entry);
  const format = entry.passageId === null ? 'discrete' : 'passage';
  const key = `${topic} ${skill} ${format}`;
  let cell = cells.get(key);
  if (!cell) {
    cell = {
      section,
      topic,
      skill,
      format,
      counts: { unused: 0, incorrect: 0, flagged: 0, all: 0 },
    };
    cells.set(key, cell);
  }
  return cell;
}
