import { filtersFor, matching, type ReviewFilter } from '@stemlark/domain/review';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import type { Review } from '../../hooks/useReview';
import { Chip } from '../ui/Chip';
import { ChipMenu } from '../ui/ChipMenu';

const NAMES: Record<ReviewFilter, string> = {
  all: 'All',
  incorrect: 'Incorrect',
  flagged: 'Flagged',
  omitted: 'Omitted',
};

function labelOf(filter: ReviewFilter, { progress }: Review): string {
  return `${NAMES[filter]} ${matching(progress, filter).length}`;
}

/** The filters behind one chip, for a header that also holds the actions. */
export function ReviewFilterMenu({ review }: { review: Review }): ReactElement {
  return (
    <ChipMenu
      label={`Show: ${labelOf(review.filter, review)}`}
      title="Show"
      options={filtersFor(review.progress).map((value) => ({
        value,
        label: labelOf(value, review),
      }))}
      value={review.filter}
      onChange={review.setFilter}
    />
  );
}

export function ReviewFilters({ review }: { review: Review }): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Show"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {filtersFor(review.progress).map((filter) => (
        <Chip
          key={filter}
          role="radio"
          label={labelOf(filter, review)}
          selected={filter === review.filter}
          onPress={() => review.setFilter(filter)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, maxWidth: '100%' },
  chips: { gap: 6, paddingHorizontal: space.lg, paddingBottom: 2 },
});
