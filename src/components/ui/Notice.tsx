import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, size, space, type Tone } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

const ICONS: Partial<Record<Tone, IconName>> = {
  good: 'checkmark-circle-outline',
  warn: 'warning-outline',
  bad: 'alert-circle-outline',
};

export function Notice({ message, tone = 'warn', icon, action, style }: Props): ReactElement {
  const { tones } = useTheme();
  return (
    <View
      role={tone === 'bad' ? 'alert' : 'status'}
      aria-live="polite"
      style={[styles.notice, { backgroundColor: tones[tone].wash }, style]}
    >
      <Icon name={icon ?? ICONS[tone] ?? 'information-circle-outline'} size={18} tone={tone} />
      <Text variant="small" weight="semibold" tone={tone} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Tappable onPress={action.onPress} style={styles.action}>
          <Text variant="small" weight="heavy" tone={tone} center style={styles.link}>
            {action.label}
          </Text>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: space.md },
  action: { minHeight: size.target, minWidth: size.target, justifyContent: 'center' },
  link: { textDecorationLine: 'underline' },
});
