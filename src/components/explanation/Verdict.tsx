import { CHOICE_LETTERS } from '@stemlark/domain/blueprint';
import type { Question } from '@stemlark/domain/content';
import type { Outcome } from '@stemlark/domain/sets';
import { formatClock } from '@stemlark/domain/timing';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useReadingHeading } from '../../hooks/useTheme';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

const LOOKS = {
  correct: { word: 'Correct.', icon: 'checkmark-circle', tone: 'good' },
  incorrect: { word: 'Incorrect.', icon: 'close-circle', tone: 'bad' },
  omitted: { word: 'Omitted.', icon: 'remove-circle', tone: 'neutral' },
} as const;

interface Props {
  question: Question;
  outcome: Outcome;
  seconds: number | undefined;
  peerPercent: number | null;
  announce: boolean;
}

export function Verdict({
  question,
  outcome,
  seconds,
  peerPercent,
  announce,
}: Props): ReactElement {
  const heading = useReadingHeading();
  const { word, icon, tone } = LOOKS[outcome];
  const verdict =
    outcome === 'correct'
      ? word
      : `${word} The answer is ${CHOICE_LETTERS[question.correctIndex]}.`;
  const taken = seconds === undefined ? '' : `Your time ${formatClock(seconds)} · `;
  const pace = `${taken}Exam pace ${formatClock(question.baseSeconds)}`;

  // Phones need the call. Browsers ignore it, and speak the alert instead.
  useEffect(() => {
    if (announce) AccessibilityInfo.announceForAccessibility(verdict);
  }, [announce, verdict]);

  return (
    <Row role={announce ? 'alert' : undefined}>
      <Icon name={icon} size={30} tone={tone} />
      <View style={styles.words}>
        <Text variant="heading" level={2} style={heading}>
          {verdict}
        </Text>
        <Text variant="small">{pace}</Text>
        {peerPercent !== null && (
          <Text variant="small">{Math.round(peerPercent)}% of peers got it right</Text>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
});
