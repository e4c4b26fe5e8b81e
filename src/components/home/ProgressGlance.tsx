import type { ReactElement } from 'react';
import { View } from 'react-native';
import { space } from '../../constants/theme';
import { useStanding } from '../../hooks/usePerformance';
import { TrendCard } from '../performance/TrendCard';

/** A wide window has room for the trend on Home too. */
export function ProgressGlance(): ReactElement | null {
  const standing = useStanding();
  if (!standing?.firstTries.length) return null;
  return (
    <View style={{ marginTop: space.md }}>
      <TrendCard firstTries={standing.firstTries} />
    </View>
  );
}
