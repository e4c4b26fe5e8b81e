import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { size, space } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import { Button, type ButtonVariant } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

export interface DialogAction {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  busy?: boolean;
}

interface Props {
  visible: boolean;
  title: string;
  message?: string;
  children?: ReactNode;
  /** The main action first. An action doesn't close the dialog by itself. */
  actions?: readonly DialogAction[];
  cancelLabel?: string;
  /** Ignores a tap outside, which would lose what the student has typed. */
  sticky?: boolean;
  onClose: () => void;
}

export function Dialog({
  visible,
  title,
  message,
  children,
  actions = [],
  cancelLabel = 'Cancel',
  sticky,
  onClose,
}: Props): ReactElement {
  const { short, twoColumns } = useLayout();
  const flat = short && twoColumns;
  return (
    <Overlay
      visible={visible}
      label={title}
      onClose={onClose}
      docked={false}
      sticky={sticky}
      style={flat ? styles.flatPanel : styles.panel}
    >
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
        <Text variant="numeral" level={2}>
          {title}
        </Text>
        {message !== undefined && <Text color="inkSoft">{message}</Text>}
        {children}
        {/* Cancel is drawn last but comes first, so a stray Enter never confirms. */}
        <View style={[styles.buttons, flat && styles.flatButtons]}>
          <Button
            label={cancelLabel}
            variant="neutral"
            style={flat && styles.grow}
            onPress={onClose}
          />
          {[...actions].reverse().map((action) => (
            <Button key={action.label} {...action} style={flat && styles.grow} />
          ))}
        </View>
      </ScrollView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  panel: { maxWidth: size.formWidth },
  body: { padding: space.xl, gap: space.md },
  buttons: { flexDirection: 'column-reverse', gap: space.sm, marginTop: space.sm },
  // A phone on its side has no height for a stack of buttons.
  flatPanel: { maxWidth: 640 },
  flatButtons: { flexDirection: 'row', flexWrap: 'wrap' },
  grow: { flexGrow: 1 },
});
