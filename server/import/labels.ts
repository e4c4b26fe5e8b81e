/** Reads a question's section, topic, skill and seconds as people write them. */
import {
  SECTION_FACTS,
  SECTIONS,
  SKILL_KEYS,
  SKILL_NAMES,
  TOPICS,
  type Section,
  type SkillKey,
  type Topic,
} from '@stemlark/domain/blueprint';
import type { DraftQuestion } from './drafts';
import { LIMITS } from './limits';
import { quoted, type Place, type ProblemLog } from './problems';

export interface WrittenLabels {
  section?: string;
  topic?: string;
  skill?: string;
  seconds?: string;
}

type Labels = Pick<DraftQuestion, 'section' | 'topic' | 'reasoningSkill' | 'seconds'>;

/** A name without its case, spaces and punctuation. */
export function bareName(name: string): string {
  return name
    .toLowerCase()
    .replaceAll('&', 'and')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

const SECTION_SPELLINGS: Record<Section, RegExp> = {
  ChemPhys:
    /^(cp|cpbs|chem(istry|ical)?(and)?phys.*|phys(ics)?|(gen(eral)?|o(rganic)?)?chem(istry)?)$/,
  CARS: /^(cars|criticalanalysis.*)$/,
  BioBiochem: /^(bb|bbls|bio(logy|logical)?(and)?biochem.*|bio(logy)?|biochem(istry)?)$/,
  PsychSoc:
    /^(ps|psbb|psych(ology|ological)?(and)?soc.*|psych(ology)?|soc(iology)?|behavioralsciences?)$/,
};

const SKILL_SPELLINGS: Record<SkillKey, RegExp> = {
  sci1: /concept|knowledge|^recall$/,
  sci2: /problemsolving|^(scientific)?reasoning$|^application$/,
  sci3: /research|design/,
  sci4: /data|statistic/,
  cars1: /comprehension/,
  cars2: /within/,
  cars3: /beyond/,
};

export function findSection(text: string): Section | undefined {
  const name = bareName(text);
  return SECTIONS.find((section) => SECTION_SPELLINGS[section].test(name));
}

const TOPIC_BY_NAME = new Map(
  TOPICS.flatMap((topic) =>
    [topic.code, topic.name].map((name) => [bareName(name), topic] as const),
  ),
);

export function findTopic(text: string): Topic | undefined {
  const [, code] = /^(?:(?:content )?category )?(\d+[a-e])\b/i.exec(text) ?? [];
  return TOPIC_BY_NAME.get(bareName(code ?? text));
}

export function skillsOf(section: Section | undefined): SkillKey[] {
  return SKILL_KEYS.filter((key) => key.startsWith('cars') === (section === 'CARS'));
}

export function findSkill(text: string, section: Section | undefined): number | undefined {
  const name = bareName(text.replace(/\.0+$/, ''));
  const [, digits] = /^(?:skill|sirs|cars|s)?(\d+)/.exec(name) ?? [];
  const index = skillsOf(section).findIndex((key, at) =>
    digits ? Number(digits) === at + 1 : SKILL_SPELLINGS[key].test(name),
  );
  return index < 0 ? undefined : index + 1;
}

/** A default stands in for a label that is missing, and with a warning for one that is unknown. */
export function readLabels(
  written: WrittenLabels,
  defaults: WrittenLabels,
  place: Place,
  log: ProblemLog,
): Labels {
  function read<Value>(
    label: keyof WrittenLabels,
    find: (text: string) => Value | undefined,
    allowed: string,
    fallback = defaults[label],
  ): Value | undefined {
    const text = written[label];
    const own = text ? find(text) : undefined;
    if (own !== undefined) return own;
    const given = fallback ? find(fallback) : undefined;
    const fault = text ? `The ${label} ${quoted(text)} is unknown` : `There is no ${label}`;
    if (given === undefined) log.error(place, `${fault}. Write ${allowed}, or pass --${label}.`);
    else if (text) log.warn(place, `${fault}, so ${fallback} is used.`);
    return given;
  }

  const topic = read(
    'topic',
    findTopic,
    'a code such as 1A (in CARS, Humanities or Social sciences)',
  );
  const section = read(
    'section',
    findSection,
    `one of ${SECTIONS.join(', ')}`,
    defaults.section ?? topic?.section,
  );
  const skills = skillsOf(section).map((key, index) => `${index + 1} (${SKILL_NAMES[key]})`);
  const skill = read('skill', (text) => findSkill(text, section), skills.join(', '));
  if (topic && section && topic.section !== section) {
    log.error(
      place,
      `Topic ${topic.code} belongs to ${SECTION_FACTS[topic.section].name}, not ${SECTION_FACTS[section].name}. Change one of them.`,
    );
  }

  const seconds = written.seconds
    ? Number(written.seconds.replace(/\s*s(ec(onds)?)?$/i, ''))
    : null;
  if (
    seconds !== null &&
    !(Number.isInteger(seconds) && seconds > 0 && seconds <= LIMITS.seconds)
  ) {
    log.error(
      place,
      `Write seconds as a whole number from 1 to ${LIMITS.seconds}, or leave it empty.`,
    );
  }
  return {
    section: section ?? null,
    topic: topic?.code ?? null,
    reasoningSkill: skill ?? null,
    seconds,
  };
}
