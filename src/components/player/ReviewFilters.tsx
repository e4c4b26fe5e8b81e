import { filtersFor, matching, type ReviewFilter } from '@stemlark/domain/review';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import type { Review } from '../../hooks/useReview';
import { Chip } from '../ui/Chip';
import { Menu } from '../ui/Menu';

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
  const [open, setOpen] = useState(false);
  return (
    <>
      <Chip
        label={`Show: ${labelOf(review.filter, review)}`}
        icon="chevron-down"
        onPress={() => setOpen(true)}
      />
      <Menu
        visible={open}
        title="Show"
        items={filtersFor(review.progress).map((filter) => ({
          label: labelOf(filter, review),
          icon: filter === review.filter ? 'radio-button-on' : 'radio-button-off',
          iconTone: 'brand',
          onPress: () => review.setFilter(filter),
        }))}
        onClose={() => setOpen(false)}
      />
    </>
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
