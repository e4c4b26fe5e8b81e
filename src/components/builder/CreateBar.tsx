import { makeupOf } from '@stemlark/domain/builder/contents';
import { nearestWithQuestions } from '@stemlark/domain/builder/counts';
import { formatClock, timeLimitSec } from '@stemlark/domain/timing';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../../constants/theme';
import type { Builder } from '../../hooks/useBuilder';
import { useLayout } from '../../hooks/useLayout';
import { useServices } from '../../hooks/useRuntime';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { counted, formatCount } from '../ui/wording';

interface Props {
  builder: Builder;
  onCreated: (setId: string) => void;
}

export function CreateBar({ builder, onCreated }: Props): ReactElement {
  const { surface } = useServices();
  const layout = useLayout();
  const oneLine = layout.twoColumns && !layout.wide;
  const empty = builder.drawn.length === 0;
  const create = (download: boolean): void =>
    void builder.create({ download }).then((setId) => setId !== null && onCreated(setId));

  return (
    <View style={[styles.bar, oneLine && styles.oneLine]}>
      <View role="status" aria-live="polite" style={oneLine && styles.fill}>
        {empty ? <NoMatch builder={builder} /> : <Preview builder={builder} />}
      </View>
      <Row>
        {surface === 'mobile' && (
          <Button
            label="Create & download"
            variant="secondary"
            icon={layout.narrow ? undefined : 'download-outline'}
            compact
            disabled={empty}
            onPress={() => create(true)}
            style={styles.download}
          />
        )}
        <Button
          label="Create"
          disabled={empty}
          onPress={() => create(false)}
          style={oneLine ? styles.roomy : styles.grow}
        />
      </Row>
    </View>
  );
}

function Preview({ builder: { plan, available, drawn } }: { builder: Builder }): ReactElement {
  const { passages, discrete } = makeupOf(drawn);
  const limit = timeLimitSec(drawn, plan.timing);
  const parts = [
    passages > 0 && counted(passages, 'passage'),
    discrete > 0 && `${discrete} discrete`,
  ];
  return (
    <>
      <Row spread wrap style={styles.facts}>
        <Text variant="strong">{formatCount(available)} available</Text>
        <Text variant="small">
          {parts.filter(Boolean).join(' + ')} · {limit === null ? 'Untimed' : formatClock(limit)}
        </Text>
      </Row>
      {plan.shape !== 'passage' && available < plan.count && (
        <Text variant="small" tone="warn">
          This set will have {counted(available, 'question')}, not {plan.count}.
        </Text>
      )}
    </>
  );
}

function NoMatch({ builder: { plan, pool, change } }: { builder: Builder }): ReactElement {
  const wayOut = nearestWithQuestions(pool, plan);
  return (
    <Row spread wrap style={styles.facts}>
      <Text variant="strong" tone="warn">
        No questions match these filters.
      </Text>
      {wayOut && (
        <Chip
          role="button"
          selected
          icon="arrow-forward"
          label={`${wayOut.label} (${formatCount(wayOut.available)})`}
          onPress={() => change(wayOut.change)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.sm },
  oneLine: { flexDirection: 'row', alignItems: 'center', gap: space.xl },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  facts: { rowGap: 0 },
  download: { minHeight: size.button, flexShrink: 1 },
  roomy: { minWidth: 168 },
});
