import { Appearance, StyleSheet } from 'react-native';
import { create } from 'zustand';
import { themes, type Scheme, type Theme } from '../constants/theme';
import { readingSizes, textVariants, type ReadingSize } from '../constants/typography';
import { usePreferences } from '../store/preferencesStore';

function currentScheme(): Scheme {
  const { theme } = usePreferences.getState();
  if (theme !== 'system') return theme;
  return Appearance.getColorScheme() === 'dark' ? 'dark' : 'light';
}

// One listener for the whole app: useColorScheme would add one for every piece of text.
const useScheme = create<Scheme>(currentScheme);
const followScheme = (): void => useScheme.setState(currentScheme());
usePreferences.subscribe(followScheme);
Appearance.addChangeListener(followScheme);

export function useTheme(): Theme {
  return themes[useScheme()];
}

export function useReadingSize(): ReadingSize {
  return usePreferences((preferences) => readingSizes[preferences.fontStep]);
}

/** For a heading among reading text, which must not be the smaller of the two. */
export function useReadingHeading(): ReadingSize | null {
  const reading = useReadingSize();
  return reading.fontSize > textVariants.heading.fontSize ? reading : null;
}

/** Makes a hook for a style sheet that is built once per theme and shared by every instance. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (theme: Theme) => T & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => T {
  const sheets: Partial<Record<Scheme, T>> = {};
  return function useStyles(): T {
    const theme = useTheme();
    return (sheets[theme.scheme] ??= StyleSheet.create<T>(build(theme)));
  };
}
