import { NO_FILTERS, sectionsIn, topicsIn, withSections, type Filters } from './plan';
import type { Cell, Pool } from './pool';

export function matchingCells(pool: Pool, filters: Filters): Cell[] {
  const { skills, format } = filters;
  const topics = new Set(sectionsIn(filters).flatMap((section) => topicsIn(filters, section)));
  return pool.cells.filter(
    (cell) =>
      topics.has(cell.topic) &&
      (skills.length === 0 || skills.includes(cell.skill)) &&
      (format === 'any' || format === cell.format),
  );
}

/** Takes the same time whatever the size of the bank. */
export function availableCount(pool: Pool, filters: Filters): number {
  return matchingCells(pool, filters).reduce((sum, cell) => sum + cell.counts[filters.source], 0);
}

export interface WayOut {
  label: string;
  change: Partial<Filters>;
  available: number;
}

/** The smallest change that gives empty filters some questions; null only for an empty bank. */
export function nearestWithQuestions(pool: Pool, filters: Filters): WayOut | null {
  const changes: [string, Partial<Filters>][] = [
    ['Include both question types', { format: 'any' }],
    ['Include every skill', { skills: [] }],
    ['Include every topic', { topics: [] }],
    ['Include every section', withSections(filters, [])],
    ['Draw from unused', { source: 'unused' }],
    ['Draw from all', { source: 'all' }],
    ['Clear every filter', { ...NO_FILTERS, source: 'all' }],
  ];
  // Someone who has used a topic up still wants that topic, more than they want it to be new.
  if (filters.source === 'unused') changes.unshift(['Include used questions', { source: 'all' }]);

  for (const [label, change] of changes) {
    const available = availableCount(pool, { ...filters, ...change });
    if (available > 0) return { label, change, available };
  }
  return null;
}
