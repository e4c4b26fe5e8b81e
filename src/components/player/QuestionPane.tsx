import type { Question } from '@stemlark/domain/content';
import type { HighlightTool } from '@stemlark/domain/richText/highlights';
import { workOn, type Work } from '@stemlark/domain/sitting';
import type { PeerStat } from '@stemlark/domain/sync';
import { memo, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useSetView } from '../../hooks/useOpenSet';
import { RichText } from '../rich-text/RichText';
import { Text } from '../ui/Text';
import { Choice } from './Choice';
import { Pane, type PaneHandle } from './Pane';
import { Reveal } from './Reveal';
import { useMarks } from './useMarks';

/** About what the verdict and the takeaway need. */
const VERDICT_HEIGHT = 260;

interface Props {
  setId: string;
  question: Question;
  title: string | undefined;
  secondTry: Work | undefined;
  peerStat: PeerStat | undefined;
  justRevealed: boolean;
  tool: HighlightTool | null;
  onChoose(choice: number): void;
  onStrike(choice: number): void;
  onShowEvidence: ((quotes: readonly string[]) => void) | undefined;
}

export const QuestionPane = memo(function QuestionPane({
  setId,
  question,
  title,
  secondTry,
  peerStat,
  justRevealed,
  tool,
  onChoose,
  onStrike,
  onShowEvidence,
}: Props): ReactElement {
  const stored = useSetView(setId, (set) => workOn(set, question.id, question.version));
  const { chosenIndex, struck, verdict } = secondTry ?? stored;
  const marks = useMarks(setId, question.id);
  const pane = useRef<PaneHandle>(null);

  return (
    <Pane ref={pane} label="Question">
      {title !== undefined && (
        <Text variant="label" level={2}>
          {title}
        </Text>
      )}
      <RichText {...marks} text={question.stem} assets={question} variant="stem" tool={tool} />
      <View role="radiogroup" aria-label="Choices" style={styles.choices}>
        {question.choices.map((_, index) => (
          <Choice
            key={index}
            question={question}
            index={index}
            chosen={index === chosenIndex}
            struck={struck.includes(index)}
            revealed={verdict !== null}
            isKey={verdict !== null && index === question.correctIndex}
            pickRate={verdict ? peerStat?.pickRates[index] : undefined}
            onChoose={onChoose}
            onStrike={onStrike}
          />
        ))}
      </View>
      {verdict && (
        <Reveal
          setId={setId}
          question={question}
          chosenIndex={chosenIndex}
          verdict={verdict}
          peerPercent={peerStat?.percentCorrect}
          fresh={justRevealed}
          onPlaced={(y) => pane.current?.bringIntoView(y, VERDICT_HEIGHT)}
          onShowEvidence={onShowEvidence && (() => onShowEvidence(question.explanation.evidence))}
        />
      )}
    </Pane>
  );
});

const styles = StyleSheet.create({
  choices: { gap: space.sm },
});
