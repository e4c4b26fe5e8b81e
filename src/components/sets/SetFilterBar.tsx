import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { useServices } from '../../hooks/useRuntime';
import type { SetFilter } from '../../hooks/useSetList';
import { Chip } from '../ui/Chip';
import { Row } from '../ui/Row';
import { STATUS_BADGES } from './describeSet';

const STATUSES = ['all', 'not_started', 'in_progress', 'completed'] as const;

interface Props {
  filter: SetFilter;
  onChange: (filter: SetFilter) => void;
}

export function SetFilterBar({ filter, onChange }: Props): ReactElement {
  const { surface } = useServices();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      <Row role="radiogroup" aria-label="Status">
        {STATUSES.map((status) => (
          <Chip
            key={status}
            role="radio"
            label={status === 'all' ? 'All' : STATUS_BADGES[status].label}
            selected={filter.status === status}
            onPress={() => onChange({ ...filter, status })}
          />
        ))}
      </Row>
      {surface === 'mobile' && (
        <Chip
          label="Downloaded"
          icon="arrow-down-circle"
          selected={filter.downloaded}
          onPress={() => onChange({ ...filter, downloaded: !filter.downloaded })}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, marginHorizontal: -space.lg },
  chips: { paddingHorizontal: space.lg, gap: space.sm },
});
