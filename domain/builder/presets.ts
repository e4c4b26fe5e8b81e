/** Each preset starts the filters afresh, but for the sections that the student has chosen. */
import { SECTION_FACTS, type Section } from '../blueprint';
import { MAX_SET_SIZE } from '../sets';
import { availableCount } from './counts';
import { clampCount, NO_FILTERS, type Plan } from './plan';
import type { Pool } from './pool';

export function quickTen(pool: Pool, plan: Plan): Plan {
  return unusedIfEnough(pool, { ...afresh(plan), count: 10 }, 10);
}

export function redoMisses(pool: Pool, plan: Plan): Plan {
  const misses: Plan = { ...afresh(plan), source: 'incorrect', mode: 'tutor' };
  return { ...misses, count: clampCount(availableCount(pool, misses)) };
}

export function onePassage(pool: Pool, plan: Plan): Plan {
  return unusedIfEnough(
    pool,
    { ...afresh(plan), format: 'passage', shape: 'passage', count: MAX_SET_SIZE },
    1,
  );
}

export function fullSection(pool: Pool, section: Section): Plan {
  const count = SECTION_FACTS[section].examQuestions;
  const plan: Plan = {
    ...NO_FILTERS,
    sections: [section],
    count,
    shape: 'blueprint',
    mode: 'exam',
    timing: 'x1',
  };
  return unusedIfEnough(pool, plan, count);
}

function afresh(plan: Plan): Plan {
  return { ...plan, ...NO_FILTERS, sections: plan.sections, shape: 'free' };
}

function unusedIfEnough(pool: Pool, plan: Plan, needed: number): Plan {
  return availableCount(pool, plan) >= needed ? plan : { ...plan, source: 'all' };
}
