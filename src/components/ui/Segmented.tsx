import type { ReactElement } from 'react';
import { View, type StyleProp, type TextStyle, type ViewStyle } from 'react-native';
import { radius, size, space } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface Segment<T> {
  value: T;
  label: string;
  /** A second, quieter line. */
  detail?: string;
  /** What a screen reader says, where the label is only a sample. */
  spoken?: string;
  labelStyle?: TextStyle;
  disabled?: boolean;
}

interface Props<T> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Segment<T>[];
  value: T;
  onChange: (value: T) => void;
  /** For segments that switch what is shown, instead of choosing a value. */
  tabs?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Roughly the widest that a character of a label runs. */
const CHARACTER_WIDTH = 8;

export function Segmented<T extends string | number>({
  label,
  options,
  value,
  onChange,
  tabs,
  style,
}: Props<T>): ReactElement {
  const styles = useStyles();
  return (
    <View role={tabs ? 'tablist' : 'radiogroup'} aria-label={label} style={[styles.row, style]}>
      {options.map((option) => {
        const chosen = option.value === value;
        const color = chosen ? 'brandInk' : 'inkSoft';
        // Widths are equal until that would break a word.
        const longestWord = Math.max(...option.label.split(' ').map((word) => word.length));
        return (
          <Tappable
            key={option.value}
            role={tabs ? 'tab' : 'radio'}
            aria-label={option.spoken ?? [option.label, option.detail].filter(Boolean).join(', ')}
            aria-checked={tabs ? undefined : chosen}
            aria-selected={tabs ? chosen : undefined}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              { minWidth: longestWord * CHARACTER_WIDTH },
              chosen && styles.chosen,
              option.disabled && styles.disabled,
            ]}
          >
            <Text variant="small" weight="semibold" color={color} center style={option.labelStyle}>
              {option.label}
            </Text>
            {option.detail !== undefined && (
              <Text variant="caption" color={color} center>
                {option.detail}
              </Text>
            )}
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: 6 },
  segment: {
    flex: 1,
    minHeight: size.target,
    paddingVertical: 6,
    paddingHorizontal: space.xs / 2,
    justifyContent: 'center',
    borderRadius: radius.segment,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.sheet,
  },
  chosen: { backgroundColor: colors.brandWash, borderColor: colors.brandInk },
  disabled: { opacity: 0.5 },
}));
