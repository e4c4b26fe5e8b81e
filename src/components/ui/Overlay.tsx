import { useEffect, type ReactElement, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space } from '../../constants/theme';
import { useFocusReturn } from '../../hooks/useKeyboardFocus';
import { useOnLeave } from '../../hooks/useOnLeave';
import { themedStyles } from '../../hooks/useTheme';
import { TopLayerSlot } from './TopLayer';

interface PanelProps {
  /** Rests on the bottom edge, instead of floating in the middle. */
  docked: boolean;
  sticky?: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
  onClose: () => void;
}

interface Props extends PanelProps {
  visible: boolean;
  label: string;
}

/** iOS won't present one modal while another is still on its way out. */
export function closeThen(close: () => void, next: () => void): void {
  close();
  setTimeout(next, 50);
}

/** What a Sheet and a Dialog share: a panel over a scrim, closed by Back, Escape or a tap outside. */
export function Overlay({ visible, label, ...panel }: Props): ReactElement | null {
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={panel.onClose}
    >
      <Panel {...panel} />
      <TopLayerSlot />
    </Modal>
  );
}

function Panel({ docked, sticky, style, children, onClose }: PanelProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const drop = useSharedValue<number>(docked ? 160 : space.lg);
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }), [drop]);
  useEffect(() => drop.set(withSpring(0, { duration: 200, dampingRatio: 1 })), [drop]);
  useOnLeave(onClose);
  useFocusReturn();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
      <View
        style={[
          styles.stage,
          !docked && styles.centered,
          { paddingTop: insets.top + space.lg, marginLeft: insets.left, marginRight: insets.right },
        ]}
      >
        <View
          aria-hidden
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => !sticky}
          onResponderRelease={(event) => {
            // Else a browser follows the touch with a click on whatever lay under the scrim.
            event.preventDefault();
            onClose();
          }}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            docked && [styles.docked, { paddingBottom: insets.bottom }],
            style,
            rising,
          ]}
        >
          {children}
        </Animated.View>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centered: { justifyContent: 'center', padding: space.lg },
  panel: {
    width: '100%',
    flexShrink: 1,
    overflow: 'hidden',
    backgroundColor: colors.sheet,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.hairline,
  },
  docked: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0, borderBottomWidth: 0 },
}));
