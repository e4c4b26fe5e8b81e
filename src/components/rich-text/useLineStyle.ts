import { use, useMemo } from 'react';
import type { TextStyle } from 'react-native';
import { fonts } from '../../constants/typography';
import { useReadingSize, useTheme } from '../../hooks/useTheme';
import { RichTextContext } from './context';

export type LineKind = 'body' | 'heading' | 'caption' | 'cell' | 'header';
export type LineStyle = TextStyle & { fontSize: number; lineHeight: number; color: string };

const SMALL_SCALE = 0.875;

/** The type of a line, from the student's reading size, the theme and the line's place. */
export function useLineStyle(kind: LineKind): LineStyle {
  const { variant, struck } = use(RichTextContext);
  const { colors } = useTheme();
  const size = useReadingSize();

  return useMemo(() => {
    const quiet = kind === 'caption' || variant === 'note';
    const strong =
      kind === 'heading' || kind === 'header' || (kind === 'body' && variant === 'stem');
    const scale = quiet || kind === 'cell' || kind === 'header' ? SMALL_SCALE : 1;
    const style: LineStyle = {
      fontFamily: strong ? fonts.semibold : fonts.regular,
      fontSize: Math.round(size.fontSize * scale),
      lineHeight: Math.round(size.lineHeight * scale),
      color: quiet ? colors.inkSoft : colors.ink,
    };
    return struck
      ? { ...style, color: colors.inkMuted, textDecorationLine: 'line-through' }
      : style;
  }, [kind, variant, struck, colors, size]);
}
