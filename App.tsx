import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashGuard } from './src/components/startup/CrashGuard';
import { Started } from './src/components/startup/Started';
import { StartupProblem } from './src/components/startup/StartupProblem';
import { fontAssets } from './src/constants/fontAssets';
import { useStartup } from './src/hooks/useStartup';
import { useTheme } from './src/hooks/useTheme';
import type { Services } from './src/services/services';
import { usePreferencesReady } from './src/store/preferencesStore';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactElement | null {
  const { scheme, colors } = useTheme();
  const [fontsLoaded, fontError] = useFonts(fontAssets);
  const preferencesReady = usePreferencesReady();
  const [startup, startAgain] = useStartup(services);

  const ready = preferencesReady && (fontsLoaded || fontError !== null) && startup !== null;
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);
  if (!ready) return null;

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.page }}>
      <SafeAreaProvider>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        <CrashGuard>
          {typeof startup === 'string' ? (
            <StartupProblem problem={startup} onRetry={startAgain} />
          ) : (
            <Started runtime={startup} />
          )}
        </CrashGuard>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
