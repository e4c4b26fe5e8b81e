import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { radius, size, space, type Tone } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const ROOMY_FROM = 600;

interface EmptyProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void; icon?: IconName; busy?: boolean };
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'brand',
  action,
  children,
}: EmptyProps): ReactElement {
  const { tones } = useTheme();
  const short = useLayout().height < ROOMY_FROM;
  return (
    <View style={[styles.state, short && styles.low]}>
      <View style={[styles.tile, short && styles.lowTile, { backgroundColor: tones[tone].wash }]}>
        <Icon name={icon} size={short ? 22 : 30} tone={tone} />
      </View>
      <Text variant="heading" level={2} center>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="inkSoft" center style={short ? styles.lowMessage : styles.message}>
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

export function LoadingState({ label = 'Loading…' }: { label?: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="status" style={styles.state}>
      <ActivityIndicator aria-hidden size="large" color={colors.brandInk} />
      <Text color="inkSoft" center>
        {label}
      </Text>
    </View>
  );
}

interface ErrorProps {
  title?: string;
  message: string;
  onRetry: () => void;
}

export function ErrorState({
  title = 'Something went wrong',
  message,
  onRetry,
}: ErrorProps): ReactElement {
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="bad"
      title={title}
      message={message}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
  },
  low: { paddingVertical: space.xs },
  tile: {
    width: 64,
    height: 64,
    marginBottom: space.sm,
    borderRadius: radius.xl,
    alignItems: 'center',
    justifyContent: 'center',
  },
  lowTile: { width: 40, height: 40, marginBottom: 0, borderRadius: radius.md },
  lowMessage: { maxWidth: size.sheetWidth },
  message: { maxWidth: 340 },
  action: { marginTop: space.md, paddingHorizontal: space.xl },
});
