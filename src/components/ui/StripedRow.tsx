import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, type Tone } from '../../constants/theme';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';
import { Tappable } from './Tappable';

interface Props {
  tone: Tone;
  children: ReactNode;
  onPress?: () => void;
  /** What ends the row. A pressable row ends in a chevron unless given something else, or null. */
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  'aria-label'?: string;
}

export function StripedRow({
  tone,
  children,
  onPress,
  trailing = onPress && <Icon name="chevron-forward" size={18} />,
  style,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const content = (
    <>
      <View style={[styles.stripe, { backgroundColor: tones[tone].ink }]} />
      <View style={styles.body}>{children}</View>
      {trailing}
    </>
  );
  return onPress ? (
    <Tappable {...rest} onPress={onPress} style={[styles.row, style]}>
      {content}
    </Tappable>
  ) : (
    <View role="group" {...rest} style={[styles.row, style]}>
      {content}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    paddingLeft: space.lg,
    backgroundColor: colors.sheet,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.md,
    overflow: 'hidden',
  },
  stripe: { position: 'absolute', left: 0, top: 0, bottom: 0, width: 4 },
  body: { flex: 1, gap: 1 },
}));
