import type { ReactElement } from 'react';
import { View } from 'react-native';
import { space } from '../../constants/theme';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

/** Stands where Resume and the last score will be, until the student has begun a set. */
export function FirstSteps(): ReactElement {
  return (
    <Card tone="brand" label="How it works" style={{ gap: space.xs, paddingBottom: space.sm }}>
      <View>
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
