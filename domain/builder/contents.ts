/** What can be said of a set from the questions in it. */
import { SECTION_FACTS, SECTIONS, topicName, type Section } from '../blueprint';
import type { CatalogEntry } from '../content';
import type { PracticeSet } from '../sets';
import type { Prefill } from './plan';

export function sectionsOf(entries: readonly CatalogEntry[]): Section[] {
  return SECTIONS.filter((section) => entries.some((entry) => entry.section === section));
}

export function makeupOf(entries: readonly CatalogEntry[]): { passages: number; discrete: number } {
  const passageIds = entries.flatMap((entry) => entry.passageId ?? []);
  return { passages: new Set(passageIds).size, discrete: entries.length - passageIds.length };
}

/** "Metabolism", "Bio/Biochem mix" or "Mixed science", numbered when the name is taken. */
export function nameFor(entries: readonly CatalogEntry[], taken: readonly string[]): string {
  const subject = subjectOf(entries);
  let name = subject;
  for (let number = 2; taken.includes(name); number += 1) name = `${subject} ${number}`;
  return name;
}

/** With more topics than this, a set was most likely drawn from whole sections. */
const MOST_CHOSEN_TOPICS = 3;

export function prefillLike(
  set: Pick<PracticeSet, 'questionIds' | 'mode' | 'timing'>,
  entries: readonly CatalogEntry[],
): Prefill {
  const topics = topicsOf(entries);
  return {
    sections: sectionsOf(entries),
    ...(topics.length <= MOST_CHOSEN_TOPICS && { topics }),
    count: set.questionIds.length,
    mode: set.mode,
    timing: set.timing,
  };
}

export function topicsOf(entries: readonly CatalogEntry[]): string[] {
  return [...new Set(entries.map((entry) => entry.topic))];
}

function subjectOf(entries: readonly CatalogEntry[]): string {
  const [topic, ...otherTopics] = topicsOf(entries);
  if (topic && otherTopics.length === 0) return topicName(topic);
  const sections = sectionsOf(entries);
  if (sections[0] && sections.length === 1) return `${SECTION_FACTS[sections[0]].name} mix`;
  return sections.includes('CARS') ? 'Mixed practice' : 'Mixed science';
}
