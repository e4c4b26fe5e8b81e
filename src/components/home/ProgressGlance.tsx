import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useStanding } from '../../hooks/usePerformance';
import { TrendCard } from '../performance/TrendCard';
import { SectionShelf } from './SectionShelf';

/** A wide window has room for the bank and the trend on Home too. */
export function ProgressGlance(): ReactElement {
  const firstTries = useStanding()?.firstTries ?? [];
  return (
    <View style={styles.glance}>
      <SectionShelf />
      {firstTries.length > 0 && <TrendCard firstTries={firstTries} />}
    </View>
  );
}

const styles = StyleSheet.create({
  glance: { marginTop: space.sm, gap: space.lg },
});
