/** Which sets to suggest next. Derived from the history alone, so it follows every change to it. */
import { SECTIONS, type Section } from './blueprint';
import type { CatalogEntry } from './content';
import type { History } from './history';

const SET_SIZE = 10;
const TOPICS_OFFERED = 3;

/** The pools to draw on, best first. */
const SOURCES = ['unused', 'incorrect', 'all'] as const;
type Source = (typeof SOURCES)[number];

export interface Recommendation {
  id: string;
  section: Section;
  /** A topic code, or null for a balanced set across the section. */
  topic: string | null;
  /** The builder's source filter, under which at least `questionCount` questions match. */
  source: Source;
  questionCount: number;
  reason: string;
}

/** First attempts whose key has been shown; an open Exam set gives nothing away. */
interface Results {
  answered: number;
  correct: number;
}

interface Standing extends Results {
  section: Section;
  topic: string | null;
  pools: Record<Source, number>;
}

function standingsBy(
  group: 'section' | 'topic',
  entries: readonly CatalogEntry[],
  history: History,
): Standing[] {
  const standings = new Map<string, Standing>();
  for (const entry of entries) {
    let standing = standings.get(entry[group]);
    if (!standing) {
      standing = {
        section: entry.section,
        topic: group === 'topic' ? entry.topic : null,
        pools: { unused: 0, incorrect: 0, all: 0 },
        answered: 0,
        correct: 0,
      };
      standings.set(entry[group], standing);
    }
    const stat = history.get(entry.id);
    if (stat?.first) standing.answered++;
    if (stat?.first?.correct) standing.correct++;
    if (entry.retired) continue;
    standing.pools.all++;
    if (!stat?.used) standing.pools.unused++;
    if (stat?.lastCorrect === false) standing.pools.incorrect++;
  }
  return [...standings.values()];
}

function sourceFor({ pools }: Standing): Source {
  return SOURCES.find((source) => pools[source] > 0) ?? 'all';
}

/** A few answers can't name a weakest topic, so the reason quotes its evidence instead. */
function reasonFor({ topic, answered, correct }: Standing, source: Source): string {
  if (topic === null) return 'A balanced set to find your starting point';
  if (answered === 0) return 'No results in this topic yet';
  const evidence = `${correct} of ${answered} correct so far`;
  return source === 'incorrect' ? `Redo your misses: ${evidence}` : evidence;
}

function toRecommendation(standing: Standing): Recommendation {
  const { section, topic, pools } = standing;
  const source = sourceFor(standing);
  const questionCount = Math.min(SET_SIZE, pools[source]);
  return {
    id: topic ?? section,
    section,
    topic,
    source,
    questionCount,
    reason: reasonFor(standing, source),
  };
}

/**
 * The miss rate, pulled toward the student's overall one, plus a bonus for little evidence. The
 * bonus fades as the whole record grows: early sets cover ground, and later ones follow results.
 */
function priorityOf(topic: Results, overall: Results): number {
  const overallRate = (overall.correct + 6) / (overall.answered + 10);
  const curiosity = 500 / (overall.answered + 500);
  const weight = topic.answered + 4;
  return 1 - (topic.correct + 4 * overallRate) / weight + curiosity / Math.sqrt(weight);
}

/** Best first: three topics, or one balanced set per section for a student with no results. */
export function recommend(entries: readonly CatalogEntry[], history: History): Recommendation[] {
  const hasQuestions = (standing: Standing): boolean => standing.pools.all > 0;
  const topics = standingsBy('topic', entries, history);
  const total = (field: keyof Results): number =>
    topics.reduce((sum, standing) => sum + standing[field], 0);
  const overall = { answered: total('answered'), correct: total('correct') };

  if (overall.answered === 0) {
    return standingsBy('section', entries, history)
      .filter(hasQuestions)
      .sort((a, b) => SECTIONS.indexOf(a.section) - SECTIONS.indexOf(b.section))
      .map(toRecommendation);
  }

  const candidates = topics.filter(hasQuestions);
  const chosen: Standing[] = [];
  const exhausted = (standing: Standing): number => Number(sourceFor(standing) === 'all');
  const repeats = ({ section }: Standing): number =>
    chosen.filter((other) => other.section === section).length;

  // Untried topics all tie, so ties go to a section not yet offered, then to the larger pool.
  while (chosen.length < TOPICS_OFFERED && candidates.length > 0) {
    candidates.sort(
      (a, b) =>
        exhausted(a) - exhausted(b) ||
        priorityOf(b, overall) - priorityOf(a, overall) ||
        repeats(a) - repeats(b) ||
        b.pools.unused - a.pools.unused,
    );
    chosen.push(...candidates.splice(0, 1));
  }
  return chosen.map(toRecommendation);
}
