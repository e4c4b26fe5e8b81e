import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size, space, type Tone } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface ListRowProps {
  label: string;
  detail?: string;
  icon?: IconName;
  iconTone?: Tone;
  /** On a pressable row this must not be a control: controls can't nest. */
  trailing?: ReactNode;
  destructive?: boolean;
  disabled?: boolean;
  onPress?: () => void;
}

/** A line of a menu or of a card of settings. */
export function ListRow({
  label,
  detail,
  icon,
  iconTone,
  trailing,
  destructive,
  disabled,
  onPress,
}: ListRowProps): ReactElement {
  const { colors } = useTheme();
  const tone = destructive ? 'bad' : undefined;
  const content = (
    <>
      {icon && <Icon name={icon} size={22} tone={tone ?? iconTone} />}
      <View style={styles.words}>
        <Text variant="strong" tone={tone}>
          {label}
        </Text>
        {detail !== undefined && <Text variant="small">{detail}</Text>}
      </View>
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tappable
      onPress={onPress}
      disabled={disabled}
      activeColor={colors.raised}
      style={[styles.row, disabled && styles.disabled]}
    >
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.sm,
    marginHorizontal: -space.sm,
    borderRadius: radius.md,
  },
  words: { flex: 1 },
  disabled: { opacity: 0.5 },
});
