/** What a student asks the builder for. */
import { z } from 'zod';
import {
  SECTIONS,
  SKILL_KEYS,
  TOPICS,
  TOPIC_BY_CODE,
  type Section,
  type SkillKey,
} from '../blueprint';
import { MAX_SET_SIZE, MODES, TIMINGS, type Mode, type Surface, type Timing } from '../sets';
import { offeredOn } from '../timing';

export const SOURCES = ['unused', 'incorrect', 'flagged', 'all'] as const;
export type Source = (typeof SOURCES)[number];

export const FORMATS = ['any', 'passage', 'discrete'] as const;
export type Format = (typeof FORMATS)[number];

/** AND between the groups, OR inside one. An empty group leaves nothing out. */
export interface Filters {
  sections: readonly Section[];
  /** Topic codes. They narrow their own section only. */
  topics: readonly string[];
  skills: readonly SkillKey[];
  format: Format;
  source: Source;
}

export interface Plan extends Filters {
  count: number;
  mode: Mode;
  timing: Timing;
  /** `blueprint` follows the exam's passage mix and concept weights; `passage` takes just one. */
  shape: 'free' | 'blueprint' | 'passage';
}

export type Prefill = Partial<Omit<Plan, 'shape'>>;

export const NO_FILTERS: Filters = {
  sections: [],
  topics: [],
  skills: [],
  format: 'any',
  source: 'unused',
};

const USUAL_COUNT = 10;

function someOf<T extends string>(known: readonly T[]): z.ZodType<T[]> {
  return z
    .array(z.string())
    .catch([])
    .transform((asked) => known.filter((value) => asked.includes(value)));
}

/** A prefill can come from a typed address, so whatever makes no sense in it is passed over. */
const prefillSchema = z.object({
  sections: someOf(SECTIONS),
  topics: someOf(TOPICS.map((topic) => topic.code)),
  skills: someOf(SKILL_KEYS),
  format: z.enum(FORMATS).catch(NO_FILTERS.format),
  source: z.enum(SOURCES).catch(NO_FILTERS.source),
  count: z.int().catch(USUAL_COUNT).transform(clampCount),
  mode: z.enum(MODES).nullable().catch(null),
  timing: z.enum(TIMINGS).nullable().catch(null),
});

export function planFrom(
  prefill: Prefill,
  usual: Pick<Plan, 'mode' | 'timing'>,
  surface: Surface,
): Plan {
  const { mode, timing, ...asked } = prefillSchema.parse(prefill);
  return {
    ...asked,
    ...withTopics(asked, asked.topics),
    ...offeredOn(surface, { mode: mode ?? usual.mode, timing: timing ?? usual.timing }),
    shape: 'free',
  };
}

/** A preset's shape lasts until the student sets the count or the question type themselves. */
export function revised(plan: Plan, change: Partial<Plan>, surface: Surface): Plan {
  const shape = 'count' in change || 'format' in change ? 'free' : plan.shape;
  const wish = { ...plan, shape, ...change };
  return { ...wish, ...offeredOn(surface, wish) };
}

export function toggled<T>(values: readonly T[], value: T): T[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

/** The sections that questions may come from: all four until one is chosen. */
export function sectionsIn({ sections }: Pick<Filters, 'sections'>): readonly Section[] {
  return sections.length > 0 ? SECTIONS.filter((section) => sections.includes(section)) : SECTIONS;
}

/** The skills that those sections test. */
export function skillsIn(filters: Pick<Filters, 'sections'>): SkillKey[] {
  return SKILL_KEYS.filter((skill) =>
    sectionsIn(filters).some((section) => (section === 'CARS') === skill.startsWith('cars')),
  );
}

/** A section that is let go takes its topics and skills along, so no hidden filter stays behind. */
export function withSections(
  filters: Filters,
  sections: readonly Section[],
): Pick<Filters, 'sections' | 'topics' | 'skills'> {
  return {
    sections,
    topics: filters.topics.filter((code) => sections.some((section) => isIn(section, code))),
    skills: filters.skills.filter((skill) => skillsIn({ sections }).includes(skill)),
  };
}

/** Picking a topic chooses its section too. */
export function withTopics(
  filters: Filters,
  topics: readonly string[],
): Pick<Filters, 'sections' | 'topics' | 'skills'> {
  const sections = SECTIONS.filter(
    (section) => filters.sections.includes(section) || topics.some((code) => isIn(section, code)),
  );
  return withSections({ ...filters, topics }, sections);
}

/** The topics that questions may come from, in one section. */
export function topicsIn(filters: Pick<Filters, 'topics'>, section: Section): string[] {
  const picked = filters.topics.filter((code) => isIn(section, code));
  if (picked.length > 0) return picked;
  return TOPICS.filter((topic) => topic.section === section).map((topic) => topic.code);
}

function isIn(section: Section, topicCode: string): boolean {
  return TOPIC_BY_CODE.get(topicCode)?.section === section;
}

export function clampCount(count: number): number {
  return Math.min(MAX_SET_SIZE, Math.max(1, count));
}

/** Reads a typed count. `correction` says what was done about text that isn't a valid one. */
export function readCount(
  typed: string,
  previous: number,
): { count: number; correction: string | null } {
  const text = typed.trim();
  if (!/^-?\d+$/.test(text)) {
    return {
      count: previous,
      correction: `Type a whole number from 1 to ${MAX_SET_SIZE}. Kept ${previous}.`,
    };
  }
  const count = clampCount(Number(text));
  const correction = `A set holds 1 to ${MAX_SET_SIZE} questions. Changed to ${count}.`;
  return { count, correction: count === Number(text) ? null : correction };
}
