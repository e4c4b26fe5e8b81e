import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { radius, space, type Tone } from '../../constants/theme';
import { Card } from '../ui/Card';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { formatCount } from '../ui/wording';

interface Tile {
  label: string;
  count: number;
  tone?: Tone;
  /** Leads to those questions. A count of zero leads nowhere. */
  onPress?: () => void;
}

export function CountTiles({ tiles }: { tiles: readonly Tile[] }): ReactElement {
  return (
    <Row>
      {tiles.map(({ label, count, tone, onPress }) => {
        const press = count > 0 ? onPress : undefined;
        return (
          <Card
            key={label}
            role={press ? 'button' : 'group'}
            aria-label={`${count} ${label}`}
            onPress={press}
            style={styles.tile}
          >
            <Text variant="numeral" tone={tone}>
              {formatCount(count)}
            </Text>
            <Text variant="small">{label}</Text>
          </Card>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 0,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
    borderRadius: radius.md,
  },
});
