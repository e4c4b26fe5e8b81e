import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { size } from '../../constants/theme';
import { useLatestCallback } from '../../hooks/useLatestCallback';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Row';
import { movesOf, type Turn } from './moves';
import { useChrome } from './useChrome';

// Most moves leave these as they were.
const StillButton = memo(Button);
const StillIconButton = memo(IconButton);

export function Actions({ turn }: { turn: Turn }): ReactElement {
  const { actionsInHeader: compact, tight } = useChrome();
  const { main, other } = movesOf(turn);
  const back = useLatestCallback(() => turn.step(-1));
  const onOther = useLatestCallback(() => other?.onPress());
  const onMain = useLatestCallback(main.onPress);
  return (
    <Row gap={tight ? 6 : undefined} style={turn.visit.settling && styles.settling}>
      <StillIconButton
        variant="square"
        icon="chevron-back"
        label="Previous"
        disabled={turn.isFirst}
        style={compact && styles.compact}
        onPress={back}
      />
      {other && (
        <StillButton
          {...other}
          onPress={onOther}
          icon={tight ? undefined : other.icon}
          variant="secondary"
          compact={compact}
          style={tight && styles.tight}
        />
      )}
      <StillButton
        {...main}
        onPress={onMain}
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
