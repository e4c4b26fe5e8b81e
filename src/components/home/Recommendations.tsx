import { useNavigation } from '@react-navigation/native';
import { SECTION_FACTS, topicName } from '@stemlark/domain/blueprint';
import type { Recommendation } from '@stemlark/domain/recommend';
import type { ReactElement } from 'react';
import { Group } from '../ui/Group';
import { Notice } from '../ui/Notice';
import { StripedRow } from '../ui/StripedRow';
import { Text } from '../ui/Text';
import { counted } from '../ui/wording';

export function Recommendations({
  recommendations,
}: {
  recommendations: readonly Recommendation[];
}): ReactElement {
  const navigation = useNavigation();
  return (
    <Group label="Recommended for you">
      {recommendations.map(({ id, section, topic, source, questionCount, reason }) => (
        <StripedRow
          key={id}
          tone={section}
          onPress={() =>
            navigation.navigate('Builder', {
              sections: [section],
              ...(topic && { topics: [topic] }),
              source,
              count: questionCount,
            })
          }
        >
          <Text variant="small">
            <Text variant="small" weight="semibold" tone={section}>
              {SECTION_FACTS[section].name}
            </Text>
            {` · ${counted(questionCount, 'question')}`}
          </Text>
          <Text variant="strong">{topic ? topicName(topic) : 'All topics'}</Text>
          <Text variant="small">{reason}</Text>
        </StripedRow>
      ))}
      {recommendations.length === 0 && (
        <Notice
          tone="neutral"
          message="The bank has no questions yet. They appear here once your prep provider adds them."
        />
      )}
    </Group>
  );
}
