import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { useSession } from '../hooks/useRuntime';
import { useTheme } from '../hooks/useTheme';
import { BuilderScreen } from '../screens/BuilderScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { PlayerScreen } from '../screens/PlayerScreen';
import { ResultsScreen } from '../screens/ResultsScreen';
import { ReviewScreen } from '../screens/ReviewScreen';
import { SetsScreen } from '../screens/SetsScreen';
import { SignInScreen } from '../screens/SignInScreen';
import { TutorThreadScreen } from '../screens/TutorThreadScreen';
import { linking } from './linking';
import type { RootParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootParams>();

/** The session decides which screens exist, so no address or Back press gets past sign-in or the plan. */
export function RootNavigator(): ReactElement {
  const signedIn = useSession((session) => session.user !== null);
  const subscribed = useSession((session) => session.user?.subscriptionActive === true);
  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      linking={linking}
      documentTitle={{
        formatter: (options, route) =>
          [options?.title ?? route?.name, 'Stemlark'].filter(Boolean).join(' · '),
      }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {!signedIn && (
          <Stack.Screen name="SignIn" component={SignInScreen} options={{ title: 'Sign in' }} />
        )}
        {signedIn && !subscribed && (
          <>
            <Stack.Screen
              name="Paywall"
              component={PaywallScreen}
              options={{ title: 'Your plan' }}
            />
            <Stack.Screen name="LockedSets" component={SetsScreen} options={{ title: 'Sets' }} />
          </>
        )}
        {subscribed && (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} options={{ title: 'Home' }} />
            <Stack.Screen name="Builder" component={BuilderScreen} options={{ title: 'New set' }} />
            <Stack.Screen name="Player" component={PlayerScreen} options={{ title: 'Practice' }} />
            <Stack.Screen name="Results" component={ResultsScreen} />
            <Stack.Screen name="Review" component={ReviewScreen} />
            <Stack.Screen
              name="TutorThread"
              component={TutorThreadScreen}
              options={{ title: 'Tutor' }}
            />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {
        primary: colors.brandInk,
        background: colors.page,
        card: colors.sheet,
        text: colors.ink,
        border: colors.hairline,
        notification: colors.dangerFill,
      },
    }),
    [scheme, colors],
  );
}
