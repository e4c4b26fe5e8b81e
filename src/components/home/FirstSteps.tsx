import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

/** Stands where Resume and the last score will be, until the student has begun a set. */
export function FirstSteps(): ReactElement {
  const { twoColumns } = useLayout();
  return (
    <Card tone="brand" label="How it works" style={[styles.card, twoColumns && styles.tall]}>
      <View style={styles.steps}>
        <ListRow
          icon="options-outline"
          iconTone="brand"
          label="Take a short set"
          detail="Pick a recommended one, or build your own."
        />
        <ListRow
          icon="bulb-outline"
          iconTone="brand"
          label="Learn from each miss"
          detail="See where your choice went wrong."
        />
        <ListRow
          icon="trending-up"
          iconTone="brand"
          label="Practice what needs it"
          detail="Recommendations follow your results."
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingBottom: space.sm },
  tall: { flexGrow: 1 },
  steps: { flexGrow: 1, justifyContent: 'space-evenly' },
});
