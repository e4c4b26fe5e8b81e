import type { ReactElement } from 'react';
import { PixelRatio, View, type StyleProp, type TextStyle, type ViewStyle } from 'react-native';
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
  /** Takes a whole line, to leave the others room. */
  ownLine?: boolean;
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

/** Widths are equal until that would break a word, at about 8 points a letter, or 7 in a detail. */
function leastWidth({ label, detail = '' }: Segment<unknown>): number {
  const longestWord = (text: string): number =>
    Math.max(...text.split(' ').map((word) => word.length));
  return Math.max(longestWord(label) * 8, longestWord(detail) * 7 + 6);
}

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
              {
                minWidth: option.ownLine
                  ? '100%'
                  : Math.max(size.target, leastWidth(option) * PixelRatio.getFontScale()),
              },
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
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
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
