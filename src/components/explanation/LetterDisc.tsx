import { CHOICE_LETTERS } from '@stemlark/domain/blueprint';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Text } from '../ui/Text';

interface Props {
  index: number;
  tone?: 'brand' | 'good' | 'bad';
}

const LOOKS = {
  resting: { ground: 'raised', ink: 'ink' },
  brand: { ground: 'brandFill', ink: 'onFill' },
  good: { ground: 'goodInk', ink: 'onSolid' },
  bad: { ground: 'badInk', ink: 'onSolid' },
} as const;

export function LetterDisc({ index, tone }: Props): ReactElement {
  const { colors } = useTheme();
  const { ground, ink } = LOOKS[tone ?? 'resting'];
  return (
    <View style={[styles.disc, { backgroundColor: colors[ground] }]}>
      <Text variant="small" weight="heavy" color={ink}>
        {CHOICE_LETTERS[index]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    minWidth: 28,
    minHeight: 28,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
