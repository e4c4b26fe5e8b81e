import { SECTION_FACTS, topicName } from '@stemlark/domain/blueprint';
import { sectionsOf, topicsOf } from '@stemlark/domain/builder/contents';
import type { CatalogEntry } from '@stemlark/domain/content';
import type { ReactElement } from 'react';
import { Row } from '../ui/Row';
import { StripedRow } from '../ui/StripedRow';
import { Text } from '../ui/Text';
import { counted } from '../ui/wording';

/** What was drawn from each section, and on which topics. */
export function SetOutline({ drawn }: { drawn: readonly CatalogEntry[] }): ReactElement[] {
  return sectionsOf(drawn).map((section) => {
    const entries = drawn.filter((entry) => entry.section === section);
    return (
      <StripedRow key={section} tone={section}>
        <Row spread>
          <Text variant="strong" tone={section}>
            {SECTION_FACTS[section].name}
          </Text>
          <Text variant="small" weight="semibold" color="ink">
            {counted(entries.length, 'question')}
          </Text>
        </Row>
        <Text variant="small">{topicsOf(entries).map(topicName).join(' · ')}</Text>
      </StripedRow>
    );
  });
}
