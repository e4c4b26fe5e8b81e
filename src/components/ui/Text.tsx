import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import type { ColorName } from '../../constants/colors';
import type { Tone } from '../../constants/theme';
import { fonts, textVariants, type TextVariant } from '../../constants/typography';
import { useTheme } from '../../hooks/useTheme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Takes the ink of a meaning or a section, in place of `color`. */
  tone?: Tone;
  weight?: keyof typeof fonts;
  center?: boolean;
  /** Digits of equal width, so that a changing number doesn't jitter. */
  tabular?: boolean;
  /** Makes the text a heading for screen readers. */
  level?: 1 | 2 | 3;
}

const QUIET: Partial<Record<TextVariant, ColorName>> = {
  small: 'inkSoft',
  caption: 'inkSoft',
  label: 'inkMuted',
};

export function Text({
  variant = 'body',
  color = QUIET[variant] ?? 'ink',
  tone,
  weight,
  center,
  tabular,
  level,
  style,
  ...rest
}: Props): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <NativeText
      role={level && 'heading'}
      aria-level={level}
      {...rest}
      style={[
        styles[variant],
        { color: tone ? tones[tone].ink : colors[color] },
        weight && { fontFamily: fonts[weight] },
        center && styles.center,
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...textVariants,
  center: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
