import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, size, space } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  label: string;
  onPress: () => void;
  selected?: boolean;
  /** A chip that can be selected is a checkbox, unless it says that it is one radio of a group. */
  role?: 'button' | 'checkbox' | 'radio';
  icon?: IconName;
  disabled?: boolean;
  'aria-label'?: string;
}

export function Chip({
  label,
  selected,
  role = selected === undefined ? 'button' : 'checkbox',
  icon,
  disabled,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const color = selected ? 'brandInk' : 'inkSoft';
  return (
    <Tappable
      {...rest}
      role={role}
      aria-checked={role === 'button' ? undefined : selected === true}
      disabled={disabled}
      style={[styles.target, disabled && styles.disabled]}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        {icon && <Icon name={icon} size={15} color={color} />}

        <Text variant="small" weight="semibold" color={color} style={styles.label}>
          {label}
        </Text>
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  // The pill is drawn smaller than the area that takes the tap.
  target: {
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  pill: {
    minHeight: 36,
    paddingHorizontal: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.sheet,
  },
  label: { flexShrink: 1 },
  selected: { backgroundColor: colors.brandWash, borderColor: colors.brandInk },
  disabled: { opacity: 0.5 },
}));
