import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size, space, type Tone } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';

interface Props {
  label: string;
  detail?: string;
  count: string;
  tone: Tone;
  checked: boolean;
  onPress: () => void;
}

export function CheckRow({ label, detail, count, tone, checked, onPress }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <Tappable
      role="checkbox"
      aria-checked={checked}
      aria-label={[label, count, detail].filter(Boolean).join(', ')}
      onPress={onPress}
      activeColor={colors.raised}
      style={styles.row}
    >
      {checked ? (
        <Icon name="checkbox" size={24} tone={tone} />
      ) : (
        <Icon name="square-outline" size={24} color="outline" />
      )}
      <View style={styles.words}>
        <Text variant="strong">{label}</Text>
        {detail !== undefined && (
          <Text variant="caption" color="inkMuted">
            {detail}
          </Text>
        )}
      </View>
      <Text variant="small" tone={checked ? tone : undefined}>
        {count}
      </Text>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: 6,
    paddingHorizontal: space.sm,
    marginHorizontal: -space.sm,
    borderRadius: radius.md,
  },
  words: { flex: 1 },
});
