import AsyncStorage from '@react-native-async-storage/async-storage';
import { MODES, TIMINGS } from '@stemlark/domain/sets';
import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { FONT_STEPS } from '../constants/typography';

/** A value that is missing or unreadable falls back to its default, and the others are kept. */
const preferencesSchema = z.object({
  theme: z.enum(['system', 'light', 'dark']).catch('system'),
  fontStep: z.literal(FONT_STEPS).catch(2),
  defaultMode: z.enum(MODES).catch('tutor'),
  defaultTiming: z.enum(TIMINGS).catch('x1'),
});

type Preferences = z.infer<typeof preferencesSchema>;

/** True once the stored preferences are read. Drawing earlier would flash the wrong theme. */
export const usePreferencesReady = create<boolean>(() => false);

export const usePreferences = create<Preferences>()(
  persist(() => preferencesSchema.parse({}), {
    name: 'stemlark.preferences',
    storage: createJSONStorage(() => AsyncStorage),
    merge: (stored, defaults) => preferencesSchema.catch(defaults).parse(stored),
    // Unlike onFinishHydration, this also runs when the storage can't be read.
    onRehydrateStorage: () => () => usePreferencesReady.setState(true),
  }),
);

export function setPreferences(change: Partial<Preferences>): void {
  usePreferences.setState(change);
}
