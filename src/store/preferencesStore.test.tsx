import AsyncStorage from '@react-native-async-storage/async-storage';
import { usePreferences, usePreferencesReady } from './preferencesStore';

async function launchWith(stored) {
  await AsyncStorage.setItem('stemlark.preferences', stored);
  usePreferencesReady.setState(false);
  await usePreferences.persist.rehydrate();
}

test('a stored value that makes no sense falls back, and the others are kept', async () => {
  await launchWith(JSON.stringify({ state: { theme: 'dark', fontStep: 9 }, version: 0 }));
  expect(usePreferences.getState()).toEqual({
    theme: 'dark',
    fontStep: 2,
    defaultMode: 'tutor',
    defaultTiming: 'x1',
  });
});

test('unreadable storage does not hold the app on its splash screen', async () => {
  await launchWith('{"state":');
  expect(usePreferencesReady.getState()).toBe(true);
});
