/** Right answers counted by section, topic and reasoning skill. */
import {
  SECTION_FACTS,
  SECTIONS,
  SKILL_KEYS,
  SKILL_NAMES,
  skillKeyOf,
  TOPICS,
  type Section,
} from './blueprint';
import type { Prefill } from './builder/plan';
import type { CatalogEntry } from './content';

export interface Tally {
  correct: number;
  total: number;
}

export interface Mark {
  entry: CatalogEntry;
  correct: boolean;
}

export interface Group extends Tally {
  key: string;
  name: string;
  /** Null for a science skill, which three sections share. */
  section: Section | null;
  /** The builder's filters for more of the same. */
  prefill: Prefill;
}

export type Grouping = 'section' | 'topic' | 'skill';
export type Breakdown = Record<Grouping, Group[]>;

const GROUPS: Record<Grouping, Omit<Group, keyof Tally>[]> = {
  section: SECTIONS.map((key) => ({
    key,
    name: SECTION_FACTS[key].name,
    section: key,
    prefill: { sections: [key] },
  })),
  topic: TOPICS.map(({ code, name, section }) => ({
    key: code,
    name,
    section,
    prefill: { topics: [code] },
  })),
  skill: SKILL_KEYS.map((key) => ({
    key,
    name: SKILL_NAMES[key],
    section: key.startsWith('cars') ? 'CARS' : null,
    prefill: { skills: [key] },
  })),
};

export function percentOf({ correct, total }: Tally): number {
  return total === 0 ? 0 : Math.round((100 * correct) / total);
}

export function tallyOf(marks: readonly Mark[]): Tally {
  return { correct: marks.filter((mark) => mark.correct).length, total: marks.length };
}

/** In the exam's order, without the groups that have no marks. */
export function breakdownOf(marks: readonly Mark[]): Breakdown {
  function by(grouping: Grouping, keyOf: (entry: CatalogEntry) => string): Group[] {
    const groups = new Map(
      GROUPS[grouping].map((group) => [group.key, { ...group, correct: 0, total: 0 }]),
    );
    for (const { entry, correct } of marks) {
      const group = groups.get(keyOf(entry));
      if (!group) continue;
      group.total += 1;
      group.correct += Number(correct);
    }
    return [...groups.values()].filter((group) => group.total > 0);
  }
  return {
    section: by('section', (entry) => entry.section),
    topic: by('topic', (entry) => entry.topic),
    skill: by('skill', skillKeyOf),
  };
}
