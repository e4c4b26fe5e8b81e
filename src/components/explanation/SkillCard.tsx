import { SKILL_NAMES, skillKeyOf, topicName } from '@stemlark/domain/blueprint';
import type { Question } from '@stemlark/domain/content';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useReadingHeading } from '../../hooks/useTheme';
import { RichText } from '../rich-text/RichText';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ProgressBar } from '../ui/ProgressBar';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';
import { outOf } from '../ui/wording';
import { SkillGuideSheet } from './SkillGuideSheet';

export interface SkillRecord {
  correct: number;
  total: number;
}

interface Props {
  question: Question;
  record: SkillRecord;
  onPractice: () => void;
}

export function SkillCard({ question, record, onPractice }: Props): ReactElement {
  const [guideOpen, setGuideOpen] = useState(false);
  const heading = useReadingHeading();
  const skill = skillKeyOf(question);
  const { skillNote } = question.explanation;

  return (
    <Card
      label={`Reasoning skill ${question.reasoningSkill}`}
      aside={<Badge label={topicName(question.topic)} tone={question.section} />}
    >
      <Text variant="heading" style={heading}>
        {SKILL_NAMES[skill]}
      </Text>
      {skillNote !== null && <RichText text={skillNote} assets={question} variant="note" />}
      {record.total > 0 ? (
        <Row>
          <ProgressBar value={record.correct / record.total} style={styles.grow} />
          <Text variant="small" tabular>{`You: ${outOf(record.correct, record.total)}`}</Text>
        </Row>
      ) : (
        <Text variant="small">You have no record on this skill yet.</Text>
      )}
      <Row wrap>
        <Button
          compact
          variant="neutral"
          label="Skill guide"
          style={styles.grow}
          onPress={() => setGuideOpen(true)}
        />
        <Button
          compact
          variant="secondary"
          label="Practice this skill"
          style={styles.grow}
          onPress={onPractice}
        />
      </Row>
      {guideOpen && <SkillGuideSheet skill={skill} onClose={() => setGuideOpen(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
});
