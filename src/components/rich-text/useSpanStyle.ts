import type { Span, Wash } from '@stemlark/domain/richText/spans';
import type { TextStyle } from 'react-native';
import { highlighters, highlightInk, type Colors } from '../../constants/colors';
import { fonts } from '../../constants/typography';
import { useTheme } from '../../hooks/useTheme';
import type { LineStyle } from './useLineStyle';

type SpanStyle = TextStyle & { color?: string };

function washStyle(wash: Wash['color'], colors: Colors): SpanStyle {
  switch (wash) {
    case 'anchor':
      return { backgroundColor: colors.brandFill, color: colors.onFill };
    case 'evidence':
      return {
        backgroundColor: colors.glow,
        textDecorationLine: 'underline',
        textDecorationColor: colors.brandInk,
      };
    default:
      return { backgroundColor: highlighters[wash], color: highlightInk };
  }
}

/** What a span adds to its line's style. */
export function useSpanStyle(
  line: LineStyle,
): (span: Pick<Span, 'bold' | 'italic' | 'washes'>) => SpanStyle {
  const { colors } = useTheme();
  const boldFace = line.fontFamily === fonts.semibold ? fonts.heavy : fonts.semibold;
  return ({ bold, italic, washes }) => {
    const face: SpanStyle = bold || italic ? { fontFamily: bold ? boldFace : fonts.italic } : {};
    return washes.reduce((style, wash) => ({ ...style, ...washStyle(wash, colors) }), face);
  };
}
