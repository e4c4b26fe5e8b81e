import { use, useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ToastProvider, useToast } from 'react-native-toast-notifications';
import { StudyContext, useStudy } from '../../hooks/useStudy';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { useSpaceAboveScreens } from '../ui/Screen';
import { Text } from '../ui/Text';

const HEIGHT = 30;

function useMessage(): string | null {
  return useStudy(({ online, syncError, pending }) => {
    if (syncError !== null && pending.length > 0) return 'Saved offline — will sync.';
    return online ? null : 'You’re offline.';
  });
}

function Words(): ReactElement | null {
  const message = useMessage();
  if (!message) return null;
  return (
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
  );
}

/**
 * The library loses a show or a hide that lands in the same frame as another. So one toast stays
 * open for good, and is empty while there is nothing to say.
 */
function OpenToast(): null {
  // This is undefined until the provider's own first effect has run.
  const { show } = useToast();
  useEffect(() => void show?.(''), [show]);
  return null;
}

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
      renderToast={() => <WordsIfSignedIn />}
    >
      <OpenToast />
      {children}
    </ToastProvider>
  );
}

function WordsIfSignedIn(): ReactElement | null {
  return use(StudyContext) && <Words />;
}

/** A toast floats, so this holds a strip of the page open under it, and no control is covered. */
export function SyncBanner(): ReactElement | null {
  const insets = useSafeAreaInsets();
  const { colors } = useTheme();
  const message = useMessage();

  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message);
    useSpaceAboveScreens.setState(HEIGHT);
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
