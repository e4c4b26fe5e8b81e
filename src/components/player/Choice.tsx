import { CHOICE_LETTERS } from '@stemlark/domain/blueprint';
import type { Question } from '@stemlark/domain/content';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { radius, size, space } from '../../constants/theme';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { LetterDisc } from '../explanation/LetterDisc';
import { ChoiceFigureButton } from '../rich-text/EnlargeButton';
import { RichText } from '../rich-text/RichText';
import { haptics } from '../ui/haptics';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { ProgressBar } from '../ui/ProgressBar';
import { Row } from '../ui/Row';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

interface Props {
  question: Question;
  index: number;
  chosen: boolean;
  struck: boolean;
  revealed: boolean;
  /** False until it is revealed. */
  isKey: boolean;
  /** The share of peers who picked it, from 0 to 1. */
  pickRate: number | undefined;
  onChoose(index: number): void;
  onStrike(index: number): void;
}

export const Choice = memo(function Choice({
  question,
  index,
  chosen,
  struck,
  revealed,
  isKey,
  pickRate,
  onChoose,
  onStrike,
}: Props): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const text = question.choices[index] ?? '';
  const letter = CHOICE_LETTERS[index] ?? '';
  const chosenTone = revealed ? 'bad' : 'brand';
  const tone = isKey ? 'good' : chosen ? chosenTone : undefined;

  return (
    <View
      style={[
        styles.card,
        revealed && styles.settled,
        tone && { borderColor: tones[tone].ink, backgroundColor: tones[tone].wash },
      ]}
    >
      <Tappable
        role="radio"
        aria-checked={chosen}
        disabled={revealed}
        style={[styles.radio, revealed && styles.alone]}
        onPress={() => {
          haptics.tap();
          onChoose(index);
        }}
      >
        <LetterDisc index={index} tone={tone} />
        <View style={styles.words}>
          <RichText text={text} assets={question} variant="choice" struck={struck && !isKey} />
          {revealed && tone && (
            <Row gap={space.xs}>
              <Icon name={isKey ? 'checkmark-circle' : 'close-circle'} size={16} tone={tone} />
              <Text variant="small" weight="semibold" tone={tone} style={styles.fill}>
                {isKey ? `Correct answer${chosen ? ' · Your choice' : ''}` : 'Your answer'}
              </Text>
            </Row>
          )}
          {pickRate !== undefined && (
            <Row role="img" aria-label={`Picked by ${Math.round(pickRate * 100)}% of peers`}>
              <ProgressBar value={pickRate} tone={tone ?? 'neutral'} style={styles.fill} />
              <Text
                variant="small"
                tabular
                style={styles.rate}
              >{`${Math.round(pickRate * 100)}%`}</Text>
            </Row>
          )}
        </View>
      </Tappable>
      <View style={styles.tools}>
        {!revealed && (
          <IconButton
            icon={struck ? 'arrow-undo-outline' : 'remove-circle-outline'}
            label={`${struck ? 'Restore' : 'Strike out'} ${letter}`}
            color="inkMuted"
            onPress={() => onStrike(index)}
          />
        )}
        <ChoiceFigureButton text={text} assets={question} letter={letter} />
      </View>
    </View>
  );
});

const useStyles = themedStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    borderRadius: radius.md,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.sheet,
  },
  settled: { borderColor: colors.hairline },
  radio: {
    flex: 1,
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    paddingLeft: space.md,
    borderRadius: radius.md,
  },
  alone: { paddingRight: space.md },
  words: { flex: 1, gap: space.xs },
  fill: { flex: 1 },
  rate: { minWidth: space.xxl, textAlign: 'right' },
  tools: { justifyContent: 'center' },
}));
