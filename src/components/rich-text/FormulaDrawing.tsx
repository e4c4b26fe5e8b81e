import { UNITS_PER_EM, type FormulaPiece } from '@stemlark/domain/richText/formula';
import type { ReactElement } from 'react';
import { PixelRatio, Pressable, View, type ViewProps } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { LineStyle } from './useLineStyle';
import { offsetProps } from './useMouseSelection';

/** The math font is small for its size; this matches it to Inter. */
const MATH_SCALE = 1.15;
/** How far Inter's baseline lies below the middle of its line. */
const BASELINE_EM = 0.364;
/** Room, in formula units, for italics that lean out of their box. */
const BLEED = 50;
/** Thickens the math font's hairlines, which vanish beside Inter. */
const STROKE = 12;

/** Points per formula unit. Text follows the phone's font setting, so a drawing has to as well. */
export function unitSize(fontSize: number): number {
  return (fontSize * PixelRatio.getFontScale() * MATH_SCALE) / UNITS_PER_EM;
}

/** In formula units, with the space before it. */
export function drawnWidth(piece: FormulaPiece): number {
  return Math.max(2 * BLEED, piece.spaceBefore) + piece.width;
}

interface Props {
  piece: FormulaPiece;
  look: LineStyle;
  offset: number;
  /** Given to a formula's first piece; the others are hidden from screen readers. */
  label?: string;
  onPress?: () => void;
}

/** Padded so that, centered in a row of words, it shares their baseline. */
export function FormulaDrawing({ piece, look, offset, label, onPress }: Props): ReactElement {
  const unit = unitSize(look.fontSize);
  const drop = (BASELINE_EM * UNITS_PER_EM) / MATH_SCALE;
  const line = ((look.lineHeight / look.fontSize) * UNITS_PER_EM) / MATH_SCALE;
  const half = Math.max(piece.height - drop + BLEED, piece.depth + drop + BLEED, line / 2);
  const width = drawnWidth(piece);
  const left = width - piece.width - BLEED;

  const box: ViewProps = {
    ...offsetProps(offset),
    ...(label === undefined
      ? { 'aria-hidden': true }
      : { accessible: true, role: 'img', 'aria-label': label }),
    style: {
      width: width * unit,
      maxWidth: '100%',
      height: 2 * half * unit,
      backgroundColor: look.backgroundColor,
    },
    children: (
      <Svg width="100%" height="100%" viewBox={`${-left} ${-half - drop} ${width} ${2 * half}`}>
        <Path d={piece.glyphs} fill={look.color} stroke={look.color} strokeWidth={STROKE} />
        {piece.bars !== '' && <Path d={piece.bars} fill={look.color} />}
      </Svg>
    ),
  };
  return onPress ? <Pressable {...box} tabIndex={-1} onPress={onPress} /> : <View {...box} />;
}
