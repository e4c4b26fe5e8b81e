import { overlaps, type BlockOf } from '@stemlark/domain/richText/document';
import { formulaKey } from '@stemlark/domain/richText/formula';
import { use, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { space } from '../../constants/theme';
import { RichTextContext } from './context';
import { drawnWidth, FormulaDrawing, unitSize } from './FormulaDrawing';
import { useLineStyle } from './useLineStyle';
import { useSpanStyle } from './useSpanStyle';

const SMALLEST_FONT = 11;
/** A formula may shrink this far to stay on one line. */
const ONE_LINE_SCALE = 0.8;

function fittingSize(widths: number[], room: number, fontSize: number): number {
  if (room === 0) return fontSize;
  // One point spare, so that rounding wraps nothing.
  const sizeFor = (width: number): number => Math.min(fontSize, (room - 1) / (width * unitSize(1)));
  const oneLine = sizeFor(widths.reduce((sum, width) => sum + width, 0));
  const isReadable = oneLine >= Math.max(SMALLEST_FONT, fontSize * ONE_LINE_SCALE);
  return isReadable ? oneLine : sizeFor(Math.max(...widths));
}

/** Wraps at its operators. A piece that is still too wide shrinks the formula, and at last scrolls. */
export function DisplayFormula({ block }: { block: BlockOf<'formula'> }): ReactElement {
  const { assets, washes, onWordPress } = use(RichTextContext);
  const style = useLineStyle('body');
  const spanStyle = useSpanStyle(style);
  const [room, setRoom] = useState(0);

  const formula = assets.math[formulaKey({ tex: block.tex, display: true })];
  if (!formula || !('pieces' in formula)) return <Text style={style}>{block.tex}</Text>;

  const widths = formula.pieces.map(drawnWidth);
  const fitting = fittingSize(widths, room, style.fontSize);
  const colors = washes.filter((wash) => overlaps(wash, block)).map((wash) => wash.color);
  const look = {
    ...style,
    ...spanStyle({ bold: false, italic: false, washes: colors }),
    fontSize: Math.max(SMALLEST_FONT, fitting),
  };
  const pieces = formula.pieces.map((piece, index) => (
    <FormulaDrawing
      key={index}
      piece={piece}
      look={look}
      offset={block.start}
      label={index === 0 ? formula.label : undefined}
      onPress={onWordPress && (() => onWordPress(block))}
    />
  ));

  return (
    <View style={styles.row} onLayout={(event) => setRoom(event.nativeEvent.layout.width)}>
      {fitting >= SMALLEST_FONT ? (
        pieces
      ) : (
        <ScrollView horizontal persistentScrollbar tabIndex={0} style={styles.scroller}>
          <View style={[styles.row, { width: Math.max(...widths) * unitSize(SMALLEST_FONT) }]}>
            {pieces}
          </View>
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    rowGap: space.sm,
  },
  scroller: { width: '100%' },
});
