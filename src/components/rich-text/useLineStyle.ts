import { use } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { fonts } from '../../constants/typography';
import { useReadingSize, useTheme } from '../../hooks/useTheme';
import { RichTextContext } from './context';

export type LineKind = 'body' | 'heading' | 'caption' | 'cell' | 'header';
export type LineStyle = TextStyle & { fontSize: number; lineHeight: number; color: string };

const SMALL_SCALE = 0.875;

const sheets = new Map<string, LineStyle>();

/** Lines that look alike share one style, which a browser then needn't set on each word. */
function sharedStyle(line: LineStyle): LineStyle {
  const key = Object.values(line).join();
  const style = sheets.get(key) ?? StyleSheet.create({ line }).line;
  sheets.set(key, style);
  return style;
}

/** The type of a line, from the student's reading size, the theme and the line's place. */
export function useLineStyle(kind: LineKind): LineStyle {
  const { variant, struck } = use(RichTextContext);
  const { colors } = useTheme();
  const size = useReadingSize();

  const quiet = kind === 'caption' || variant === 'note';
  const strong = kind === 'heading' || kind === 'header' || (kind === 'body' && variant === 'stem');
  const scale = quiet || kind === 'cell' || kind === 'header' ? SMALL_SCALE : 1;
  return sharedStyle({
    fontFamily: strong ? fonts.semibold : fonts.regular,
    fontSize: Math.round(size.fontSize * scale),
    lineHeight: Math.round(size.lineHeight * scale),
    color: quiet ? colors.inkSoft : colors.ink,
    ...(struck && { color: colors.inkMuted, textDecorationLine: 'line-through' }),
  });
}
