import type { Progress } from './sitting';

const REVIEW_FILTERS = ['all', 'incorrect', 'flagged', 'omitted'] as const;
export type ReviewFilter = (typeof REVIEW_FILTERS)[number];

/** The places in the set of the questions that a filter shows. */
export function matching(progress: readonly Progress[], filter: ReviewFilter): number[] {
  return progress
    .filter(
      ({ state, flagged }) =>
        filter === 'all' || (filter === 'flagged' ? flagged : state === filter),
    )
    .map(({ index }) => index);
}

/** Omitted is offered only when there are any. */
export function filtersFor(progress: readonly Progress[]): ReviewFilter[] {
  return REVIEW_FILTERS.filter(
    (filter) => filter !== 'omitted' || matching(progress, filter).length > 0,
  );
}
