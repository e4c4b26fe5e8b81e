import { readCount } from '@stemlark/domain/builder/plan';
import { MAX_SET_SIZE } from '@stemlark/domain/sets';
import { useState, type ReactElement } from 'react';
import { TextInput } from 'react-native';
import { radius, size, space } from '../../constants/theme';
import { fonts, textVariants } from '../../constants/typography';
import type { Builder } from '../../hooks/useBuilder';
import { useLayout } from '../../hooks/useLayout';
import { themedStyles } from '../../hooks/useTheme';
import { Chip } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

const SHAPE_NOTES = {
  blueprint: 'Follows the exam’s passage mix and weights, as far as the questions allow.',
  passage: 'One passage with its questions.',
};

export function CountPicker({
  builder: { plan, available, drawn, change },
}: {
  builder: Builder;
}): ReactElement {
  const styles = useStyles();
  const { narrow } = useLayout();
  const [typing, setTyping] = useState<{ text: string; before: number } | null>(null);
  const [reading, setReading] = useState<ReturnType<typeof readCount> | null>(null);
  const count = plan.shape === 'passage' ? drawn.length : plan.count;
  const correction = reading?.count === count && typing?.text !== '' && reading.correction;

  function pick(next: number): void {
    setTyping(null);
    setReading(null);
    change({ count: next });
  }

  // The count follows every keystroke, because a phone's Create button doesn't blur the field.
  function type(text: string): void {
    const before = typing?.before ?? plan.count;
    const read = readCount(text, before);
    setTyping(Number(text) > MAX_SET_SIZE ? null : { text, before });
    setReading(read);
    change({ count: read.count });
  }

  const most = Math.min(available, MAX_SET_SIZE);
  const picks = [
    ...(narrow ? [20] : [10, 20]).filter((usual) => usual < most),
    ...(most > 0 ? [most] : []),
  ];

  return (
    <>
      <Row spread wrap>
        <Row gap={space.xs}>
          <IconButton
            variant="disc"
            icon="remove"
            label="Fewer questions"
            disabled={count <= 1}
            onPress={() => pick(count - 1)}
          />
          <TextInput
            aria-label="Number of questions"
            inputMode="numeric"
            enterKeyHint="done"
            selectTextOnFocus
            maxFontSizeMultiplier={1.3}
            value={typing?.text ?? String(count)}
            onChangeText={type}
            onBlur={() => setTyping(null)}
            style={styles.count}
          />
          <IconButton
            variant="disc"
            icon="add"
            label="More questions"
            disabled={count >= MAX_SET_SIZE}
            onPress={() => pick(count + 1)}
          />
        </Row>
        <Row role="radiogroup" aria-label="Quick picks" gap={6}>
          {picks.map((quick) => (
            <Chip
              key={quick}
              role="radio"
              label={quick === available ? `All ${quick}` : String(quick)}
              selected={quick === Math.min(count, available)}
              onPress={() => pick(quick)}
            />
          ))}
        </Row>
      </Row>
      {Boolean(correction) && (
        <Text variant="small" tone="warn" role="alert">
          {correction}
        </Text>
      )}
      {plan.shape !== 'free' && (
        <Notice
          tone="brand"
          icon="flash-outline"
          message={SHAPE_NOTES[plan.shape]}
          action={{ label: 'Turn off', onPress: () => pick(Math.max(1, count)) }}
        />
      )}
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  count: {
    width: 56,
    minHeight: size.target,
    padding: 0,
    borderRadius: radius.sm,
    outlineColor: colors.brandInk,
    color: colors.ink,
    fontFamily: fonts.heavy,
    fontSize: textVariants.title.fontSize,
    textAlign: 'center',
  },
}));
