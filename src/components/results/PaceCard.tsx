import { topicName } from '@stemlark/domain/blueprint';
import { formatClock } from '@stemlark/domain/timing';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { space } from '../../constants/theme';
import type { AnswerResult } from '../../hooks/useResults';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { OUTCOMES } from './outcomes';
import { PaceChart } from './PaceChart';

interface Props {
  answers: readonly AnswerResult[];
  /** Whether the list of questions starts open. */
  roomy: boolean;
  onOpen: (questionId: string) => void;
}

export function PaceCard({ answers, roomy, onOpen }: Props): ReactElement {
  const [listed, setListed] = useState(roomy);
  // A question that was never reached would only flatter the average.
  const seen = answers.filter(({ seconds, outcome }) => seconds > 0 || outcome !== 'omitted');
  const average = seen.reduce((sum, { seconds }) => sum + seconds, 0) / Math.max(1, seen.length);

  return (
    <Card
      label="Time per question"
      aside={<Text variant="small">{formatClock(average)} average</Text>}
      style={{ gap: space.sm, paddingBottom: space.sm }}
    >
      <PaceChart answers={answers} onOpen={onOpen} />
      {listed && (
        <View>
          {answers.map(({ entry, outcome, seconds }, index) => (
            <ListRow
              key={entry.id}
              label={`Question ${index + 1}`}
              detail={`${OUTCOMES[outcome].name} · ${topicName(entry.topic)}`}
              icon={OUTCOMES[outcome].icon}
              iconTone={OUTCOMES[outcome].tone}
              trailing={
                <Text tabular color="inkSoft">
                  {formatClock(seconds)}
                </Text>
              }
              onPress={() => onOpen(entry.id)}
            />
          ))}
        </View>
      )}
      <Button
        compact
        variant="ghost"
        icon={listed ? 'chevron-up' : 'list'}
        label={listed ? 'Hide the list' : 'List each question'}
        onPress={() => setListed(!listed)}
      />
    </Card>
  );
}
