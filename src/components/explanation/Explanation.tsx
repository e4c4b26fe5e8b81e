import { CHOICE_LETTERS } from '@stemlark/domain/blueprint';
import type { Question } from '@stemlark/domain/content';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { RichText } from '../rich-text/RichText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { ChoiceNotes } from './ChoiceNotes';
import { ReportProblem } from './ReportProblem';
import { SkillCard, type SkillRecord } from './SkillCard';
import { Verdict } from './Verdict';

interface Props {
  question: Question;
  chosenIndex: number | null;
  isCorrect: boolean | null;
  /** A second try isn't timed. */
  seconds: number | undefined;
  /** The share of peers who got it right, from 0 to 100, where there are enough of them. */
  peerPercent?: number | null;
  skillRecord: SkillRecord;
  /** The key was corrected after the student answered. */
  keyCorrected?: boolean;
  /** Speaks the verdict, for the moment of a reveal. */
  announce?: boolean;
  onShowEvidence?: () => void;
  onPracticeSkill: () => void;
  /** Resolves to whether the report was saved. */
  onReport: (text: string) => Promise<boolean>;
}

/** Layered so that the first lines say what went wrong, and each card below goes deeper. */
export function Explanation({
  question,
  chosenIndex,
  isCorrect,
  seconds,
  peerPercent = null,
  skillRecord,
  keyCorrected,
  announce = false,
  onShowEvidence,
  onPracticeSkill,
  onReport,
}: Props): ReactElement {
  const { takeaway, reasoning, evidence } = question.explanation;
  const missedWith = isCorrect ? null : chosenIndex;
  const graded = isCorrect ? 'correct' : 'incorrect';

  return (
    <View role="region" aria-label="Explanation" style={styles.layers}>
      <Verdict
        question={question}
        outcome={chosenIndex === null ? 'omitted' : graded}
        seconds={seconds}
        peerPercent={peerPercent}
        announce={announce}
      />
      {keyCorrected && (
        <Notice message="The key to this question was corrected after you answered, and your answer was regraded." />
      )}
      {takeaway !== null && (
        <Card label="Takeaway" tone="brand">
          <RichText text={takeaway} assets={question} />
        </Card>
      )}
      <ChoiceNotes
        label="Why not your answer"
        tone="bad"
        question={question}
        includes={(index) => index === missedWith}
      />
      <Card label={`Why ${CHOICE_LETTERS[question.correctIndex]} is right`}>
        <RichText text={reasoning} assets={question} />
        {onShowEvidence && evidence.length > 0 && (
          <Button
            compact
            variant="secondary"
            icon="locate-outline"
            label="Show the evidence"
            onPress={onShowEvidence}
          />
        )}
      </Card>
      <ChoiceNotes
        label="The other choices"
        question={question}
        includes={(index) => index !== missedWith}
      />
      <SkillCard question={question} record={skillRecord} onPractice={onPracticeSkill} />
      <ReportProblem onReport={onReport} />
    </View>
  );
}

const styles = StyleSheet.create({
  layers: { gap: space.md },
});
