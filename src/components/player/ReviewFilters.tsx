import { filtersFor, matching, type ReviewFilter } from '@stemlark/domain/review';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import type { Review } from '../../hooks/useReview';
import { Chip } from '../ui/Chip';

const NAMES: Record<ReviewFilter, string> = {
  all: 'All',
  incorrect: 'Incorrect',
  flagged: 'Flagged',
  omitted: 'Omitted',
};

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
          label={`${NAMES[filter]} ${matching(review.progress, filter).length}`}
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
