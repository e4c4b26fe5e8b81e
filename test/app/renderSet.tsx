import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { Draft } from '@stemlark/domain/changes';
import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { StudyAlerts } from '../../src/components/sync/StudyAlerts';
import { RuntimeContext } from '../../src/hooks/useRuntime';
import { StudyContext } from '../../src/hooks/useStudy';
import type { RootParams } from '../../src/navigation/routes';
import { PlayerScreen } from '../../src/screens/PlayerScreen';
import { ReviewScreen } from '../../src/screens/ReviewScreen';
import { startRuntime } from '../../src/services/runtime';
import { createFakeApi } from '../fake/fakeApi';
import { signedInDevice } from './signedIn';

const EMAIL = 'student@example.com';
const Stack = createNativeStackNavigator<RootParams>();
const Elsewhere = () => null;

/** Needs Jest's fake timers. */
export const pass = (seconds = 0) => act(() => jest.advanceTimersByTimeAsync(seconds * 1000));

/** Presses a control of the open sheet or dialog, or else of the screen. */
export async function tap(name: string | RegExp, role = 'button') {
  const modal = screen.UNSAFE_queryByType(Modal);
  fireEvent.press((modal ? within(modal) : screen).getByRole(role, { name }));
  await pass();
}

/** A signed-in phone that has made and synced these changes, and can show the Player or Review. */
export async function phoneWith(...drafts: Draft[]) {
  const api = createFakeApi();
  api.accounts.add(EMAIL);
  const { device } = await signedInDevice(api, EMAIL);
  const runtime = (await startRuntime(device.services()))!;
  const study = runtime.session.getState().study!;
  const navigation = createNavigationContainerRef<RootParams>();
  await study.save(...drafts);
  await study.sync();

  async function open<Name extends 'Player' | 'Review'>(name: Name, params: RootParams[Name]) {
    render(
      <RuntimeContext value={runtime}>
        <StudyContext value={study}>
          <NavigationContainer
            ref={navigation}
            initialState={{ routes: [{ name: 'Tabs' }, { name, params }] }}
          >
            <Stack.Navigator screenOptions={{ headerShown: false }}>
              <Stack.Screen name="Tabs" component={Elsewhere} />
              <Stack.Screen name="Player" component={PlayerScreen} />
              <Stack.Screen name="Review" component={ReviewScreen} />
              <Stack.Screen name="Results" component={Elsewhere} />
              <Stack.Screen name="Builder" component={Elsewhere} />
              <Stack.Screen name="TutorThread" component={Elsewhere} />
            </Stack.Navigator>
          </NavigationContainer>
          <StudyAlerts />
        </StudyContext>
      </RuntimeContext>,
    );
    await pass();
  }

  return {
    api,
    device,
    study,
    navigation,
    open,
    route: () => navigation.getCurrentRoute(),
    set: () => [...study.store.getState().sets.values()][0]!,
    otherDevice: async () => (await signedInDevice(api, EMAIL)).app.study(),
  };
}
