import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import type { ColorName } from '../../constants/colors';
import type { Tone } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
  tone?: Tone;
}

/** Always decorative: the control or the text beside it carries the name. */
export function Icon({ name, size = 20, color = 'inkSoft', tone }: Props): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <Ionicons aria-hidden name={name} size={size} color={tone ? tones[tone].ink : colors[color]} />
  );
}
