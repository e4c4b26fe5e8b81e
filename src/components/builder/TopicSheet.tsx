import { SECTIONS } from '@stemlark/domain/blueprint';
import { sectionsIn } from '@stemlark/domain/builder/plan';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { size, space } from '../../constants/theme';
import type { Builder } from '../../hooks/useBuilder';
import { Button } from '../ui/Button';
import { Columns } from '../ui/Columns';
import { Row } from '../ui/Row';
import { Segmented } from '../ui/Segmented';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { formatCount } from '../ui/wording';
import { SkillList } from './SkillList';
import { TopicList } from './TopicList';

const PAGES = [
  { value: 'topics', label: 'Topics' },
  { value: 'skills', label: 'Skills and type' },
] as const;

interface Props {
  builder: Builder;
  onClose: () => void;
}

export function TopicSheet({ builder, onClose }: Props): ReactElement {
  const [page, setPage] = useState<'topics' | 'skills'>('topics');
  const [query, setQuery] = useState('');
  // The chosen sections come first, and then hold still while the student picks.
  const [sections] = useState(() => [...new Set([...sectionsIn(builder.plan), ...SECTIONS])]);

  return (
    <Sheet
      visible
      tall
      title="Topics and skills"
      onClose={onClose}
      header={
        <Columns
          gap={space.sm}
          left={
            <Segmented
              tabs
              label="Kind of filter"
              options={PAGES}
              value={page}
              onChange={setPage}
              style={styles.pages}
            />
          }
          right={
            page === 'topics' && (
              <TextField
                label="Search topics"
                hideLabel
                placeholder="Search topics"
                icon="search"
                inputMode="search"
                autoCorrect={false}
                value={query}
                onChangeText={setQuery}
              />
            )
          }
        />
      }
      footer={
        <Row>
          <Text variant="strong" aria-live="polite" style={styles.count}>
            {formatCount(builder.available)} available
          </Text>
          <Button
            label="Clear"
            variant="ghost"
            compact
            onPress={() => builder.change({ topics: [], skills: [], format: 'any' })}
          />
          <Button label="Done" compact onPress={onClose} style={styles.done} />
        </Row>
      }
    >
      {page === 'topics' ? (
        <TopicList builder={builder} sections={sections} query={query} />
      ) : (
        <SkillList builder={builder} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pages: { minHeight: size.button, alignContent: 'stretch' },
  count: { flex: 1 },
  done: { minWidth: 88 },
});
