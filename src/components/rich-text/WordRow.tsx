import type { Cell, Line, TextRange } from '@stemlark/domain/richText/document';
import { piecesOf, type MathTable } from '@stemlark/domain/richText/formula';
import { toWords, type Wash, type Word } from '@stemlark/domain/richText/spans';
import { runsText } from '@stemlark/domain/richText/text';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { FormulaDrawing } from './FormulaDrawing';
import { SpanText } from './SpanText';
import type { LineStyle } from './useLineStyle';
import { useSpanStyle } from './useSpanStyle';

/** The width of Inter's space. */
const SPACE_EM = 0.28;
const JUSTIFY = { left: 'flex-start', center: 'center', right: 'flex-end' } as const;

export interface LineProps {
  line: Line;
  align: Cell['align'];
  style: LineStyle;
  math: MathTable;
  washes: readonly Wash[];
  onWordPress?: (word: TextRange) => void;
}

/** A line as a wrapping row of words, which can be tapped and can stand beside drawn formulas. */
export function WordRow({
  line,
  align,
  style,
  math,
  washes,
  onWordPress,
}: LineProps): ReactElement {
  const spanStyle = useSpanStyle(style);

  /** A word wraps whole, punctuation and all, except between the pieces of a long formula. */
  function unbreakableParts(word: Word): ReactElement[][] {
    const onPress = onWordPress && (() => onWordPress(word));
    const parts: ReactElement[][] = [[]];
    for (const span of word.spans) {
      const look = spanStyle(span);
      const pieces = piecesOf(span.tex, math);
      if (!pieces) {
        const shown = { ...span, text: span.text.replaceAll('\n', ' ') };
        parts
          .at(-1)
          ?.push(
            <SpanText
              key={span.start}
              span={shown}
              math={math}
              style={[styles.fit, style, look]}
              onPress={onPress}
            />,
          );
      }
      pieces?.forEach((piece, index) => {
        if (index > 0) parts.push([]);
        const label = index === 0 ? runsText([span], math) : undefined;
        parts
          .at(-1)
          ?.push(
            <FormulaDrawing
              key={`${span.start}:${index}`}
              piece={piece}
              look={{ ...style, ...look }}
              offset={span.start}
              label={label}
              onPress={onPress}
            />,
          );
      });
    }
    return parts;
  }

  const items = toWords(line.runs, washes).flatMap((word) => [
    ...unbreakableParts(word).map((part) =>
      part.length === 1 ? (
        part[0]
      ) : (
        <View key={part[0]?.key} style={[styles.row, styles.fit]}>
          {part}
        </View>
      ),
    ),
    word.spans.at(-1)?.text.includes('\n') && (
      <View key={`break${word.end}`} style={styles.lineBreak} />
    ),
  ]);

  return (
    <View
      // Phones would stop at every word. A browser reads on by itself.
      accessible
      aria-label={Platform.OS === 'web' ? undefined : runsText(line.runs, math)}
      // The last space of a line hangs over the edge, as in Text, so arming moves no word.
      style={[
        styles.row,
        { justifyContent: JUSTIFY[align] },
        align === 'left' && { marginRight: -style.fontSize * SPACE_EM },
      ]}
    >
      {items}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  fit: { maxWidth: '100%' },
  lineBreak: { width: '100%' },
});
