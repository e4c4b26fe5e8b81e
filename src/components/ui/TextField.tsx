import type { ReactElement, Ref } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';
import { radius, size, space } from '../../constants/theme';
import { fonts } from '../../constants/typography';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers alone, where the placeholder says enough. */
  hideLabel?: boolean;
  icon?: IconName;
  error?: string | null;
  disabled?: boolean;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  icon,
  error,
  containerStyle,
  style,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  return (
    <View style={[styles.field, containerStyle]}>
      {!hideLabel && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      <View>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-disabled={rest.disabled}
          readOnly={rest.disabled}
          placeholderTextColor={colors.inkMuted}
          cursorColor={colors.brandInk}
          keyboardAppearance={scheme}
          {...rest}
          style={[
            styles.input,
            icon && styles.besideIcon,
            Boolean(error) && styles.invalid,
            rest.disabled && styles.disabled,
            style,
          ]}
        />
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={18} color="inkMuted" />
          </View>
        )}
      </View>
      {Boolean(error) && (
        <Text variant="small" tone="bad" role="alert">
          {error}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  field: { gap: space.sm },
  input: {
    minHeight: size.button,
    paddingHorizontal: 14,
    paddingVertical: space.md,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.outline,
    outlineColor: colors.brandInk,
    backgroundColor: colors.well,
    color: colors.ink,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  besideIcon: { paddingLeft: 40 },
  icon: {
    position: 'absolute',
    left: 14,
    top: 0,
    bottom: 0,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  invalid: { borderColor: colors.badInk, outlineColor: colors.badInk },
  disabled: { borderColor: colors.hairline, color: colors.inkMuted },
}));
