import { useNavigation } from '@react-navigation/native';
import { skillKeyOf } from '@stemlark/domain/blueprint';
import { tallyOf } from '@stemlark/domain/breakdown';
import type { Question } from '@stemlark/domain/content';
import type { Work } from '@stemlark/domain/sitting';
import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { useStanding } from '../../hooks/usePerformance';
import { useStudyActions } from '../../hooks/useStudy';
import { Explanation } from '../explanation/Explanation';
import { haptics } from '../ui/haptics';

interface Props {
  setId: string;
  question: Question;
  chosenIndex: number | null;
  verdict: NonNullable<Work['verdict']>;
  peerPercent: number | undefined;
  /** It was revealed just now, and not on an earlier visit. */
  fresh: boolean;
  /** Says, once, where a fresh verdict stands in its pane. */
  onPlaced(y: number): void;
  onShowEvidence: (() => void) | undefined;
}

/** The explanation, joined to the student's record, the builder and problem reports. */
export function Reveal({ setId, verdict, fresh, onPlaced, ...shown }: Props): ReactElement {
  const navigation = useNavigation();
  const { save } = useStudyActions();
  const firstTries = useStanding()?.firstTries ?? [];
  const placed = useRef(false);
  const { question, chosenIndex } = shown;
  const { isCorrect, seconds, answeredVersion } = verdict;
  const skill = skillKeyOf(question);

  useEffect(() => {
    if (fresh) haptics[isCorrect ? 'success' : 'error']();
  }, [fresh, isCorrect]);

  return (
    <View
      onLayout={({ nativeEvent }) => {
        if (fresh && !placed.current) onPlaced(nativeEvent.layout.y);
        placed.current = true;
      }}
    >
      <Explanation
        {...shown}
        isCorrect={isCorrect}
        seconds={seconds}
        announce={fresh}
        skillRecord={tallyOf(firstTries.filter(({ entry }) => skillKeyOf(entry) === skill))}
        keyCorrected={chosenIndex !== null && answeredVersion < (question.keyCorrectedIn ?? 0)}
        onPracticeSkill={() => navigation.navigate('Builder', { skills: [skill] })}
        onReport={(text) => save({ entity: 'report', setId, questionId: question.id, text })}
      />
    </View>
  );
}
