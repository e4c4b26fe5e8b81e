import { useNavigation } from '@react-navigation/native';
import { SECTION_FACTS } from '@stemlark/domain/blueprint';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/theme';
import { useSectionCounts } from '../../hooks/usePerformance';
import { SECTION_ICONS } from '../builder/labels';
import { Card } from '../ui/Card';
import { Group } from '../ui/Group';
import { Icon } from '../ui/Icon';
import { ProgressBar } from '../ui/ProgressBar';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { outOf } from '../ui/wording';

/** How much of each section the student has used, and a way into the rest. */
export function SectionShelf(): ReactElement {
  const navigation = useNavigation();
  const sections = useSectionCounts();
  return (
    <Group label="Practice by section">
      <Row gap={space.md} style={styles.shelf}>
        {sections.map(({ section, used, inBank }) => (
          <Card
            key={section}
            style={styles.card}
            onPress={() => navigation.navigate('Builder', { sections: [section] })}
          >
            <Row spread>
              <Icon name={SECTION_ICONS[section]} size={24} tone={section} />
              <Icon name="chevron-forward" size={18} />
            </Row>
            <Text variant="heading">{SECTION_FACTS[section].name}</Text>
            <ProgressBar value={used / inBank} tone={section} />
            <Text variant="small">{outOf(used, inBank)} used</Text>
          </Card>
        ))}
      </Row>
    </Group>
  );
}

const styles = StyleSheet.create({
  shelf: { alignItems: 'stretch' },
  card: { flex: 1, gap: space.sm },
});
