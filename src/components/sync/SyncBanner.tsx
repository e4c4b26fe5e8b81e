import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastProvider, useToast } from 'react-native-toast-notifications';
import { useStudy } from '../../hooks/useStudy';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { useSpaceAboveScreens } from '../ui/Screen';
import { Text } from '../ui/Text';

const HEIGHT = 30;

export function SyncBannerHost({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ToastProvider
      placement="top"
      // On iOS the library clears the status bar itself.
      offset={Platform.OS === 'ios' ? 0 : insets.top}
      duration={0}
      animationDuration={0}
      swipeEnabled={false}
      renderToast={({ message }) => (
        <Row role="alert" style={{ height: HEIGHT }}>
          <Icon name="cloud-offline-outline" size={16} tone="warn" />
          <Text
            variant="small"
            weight="semibold"
            tone="warn"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {message}
          </Text>
        </Row>
      )}
    >
      {children}
    </ToastProvider>
  );
}

/** A toast floats, so this holds a strip of the page open under it, and no control is covered. */
export function SyncBanner(): ReactElement | null {
  const toast = useToast();
  const insets = useSafeAreaInsets();
  const { colors } = useTheme();
  const message = useStudy(({ online, syncError, pending }) => {
    if (syncError !== null && pending.length > 0) return 'Saved offline — will sync.';
    return online ? null : 'You’re offline.';
  });

  useEffect(() => {
    // The library fills `toast` in only after its children's first effects have run.
    if (!message || !toast.show) return;
    const id = toast.show(message);
    AccessibilityInfo.announceForAccessibility(message);
    // The library adds a toast on the next frame, and can't hide it any sooner.
    return () => void requestAnimationFrame(() => requestAnimationFrame(() => toast.hide(id)));
  }, [toast, message]);

  useEffect(() => {
    useSpaceAboveScreens.setState(message ? HEIGHT : 0);
    return () => useSpaceAboveScreens.setState(0);
  }, [message]);

  if (!message) return null;
  // The screens below still keep clear of the status bar, so the strip takes only its own height.
  return (
    <View
      style={{
        height: insets.top + HEIGHT,
        marginBottom: -insets.top,
        zIndex: 1,
        backgroundColor: colors.warnWash,
      }}
    />
  );
}
