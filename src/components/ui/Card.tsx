import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius, space, type Tone } from '../../constants/theme';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props extends Pick<ViewProps, 'children' | 'style' | 'role' | 'aria-label' | 'onLayout'> {
  /** A heading in small capitals. */
  label?: string;
  /** Sits at the far end of the label's line. */
  aside?: ReactNode;
  /** Fills the card with a wash. */
  tone?: Tone;
  /** A violet edge, for the one card that a screen leads with. */
  accent?: boolean;
  onPress?: () => void;
}

export function Card({
  label,
  aside,
  tone,
  accent,
  onPress,
  style,
  children,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const wash = tone && { backgroundColor: tones[tone].wash, borderColor: tones[tone].wash };
  const look = [styles.card, wash, accent && styles.accent, style];
  const content = (
    <>
      {label !== undefined && (
        <View style={styles.head}>
          <Text variant="label" tone={tone} level={2} style={styles.label}>
            {label}
          </Text>
          {aside}
        </View>
      )}
      {children}
    </>
  );
  return onPress ? (
    <Tappable {...rest} onPress={onPress} style={look}>
      {content}
    </Tappable>
  ) : (
    <View {...rest} style={look}>
      {content}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: {
    backgroundColor: colors.sheet,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.lg,
    padding: space.lg,
    gap: space.md,
  },
  accent: { borderColor: colors.brandFill },
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  label: { flexShrink: 1 },
}));
