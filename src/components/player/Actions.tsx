import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { size } from '../../constants/theme';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { movesOf, type Turn } from './moves';
import { useChrome } from './useChrome';

export function Actions({ turn }: { turn: Turn }): ReactElement {
  const { actionsInHeader: compact, tight } = useChrome();
  const { main, other } = movesOf(turn);
  return (
    <Row gap={tight ? 6 : undefined} style={turn.visit.settling && styles.settling}>
      <IconButton
        variant="square"
        icon="chevron-back"
        label="Previous"
        disabled={turn.isFirst}
        style={compact && styles.compact}
        onPress={() => turn.step(-1)}
      />
      {other && (
        <Button
          {...other}
          icon={tight ? undefined : other.icon}
          variant="secondary"
          compact={compact}
          style={tight && styles.tight}
        />
      )}
      <Button
        {...main}
        compact={compact}
        style={[!compact && styles.main, tight && styles.tight]}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  settling: { pointerEvents: 'none' },
  compact: { width: size.target, height: size.target },
  tight: { paddingHorizontal: 10 },
  main: { flex: 1 },
});
