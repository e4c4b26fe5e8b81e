import type { ReactElement } from 'react';
import { View } from 'react-native';
import { highlighters, highlightInk } from '../../constants/colors';
import { radius, space } from '../../constants/theme';
import { FONT_STEPS, readingSizes } from '../../constants/typography';
import { themedStyles } from '../../hooks/useTheme';
import { setPreferences, usePreferences } from '../../store/preferencesStore';
import { Segmented } from '../ui/Segmented';
import { Text } from '../ui/Text';

const THEMES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

const SIZES = FONT_STEPS.map((step) => ({
  value: step,
  label: 'A',
  spoken: `Size ${step}`,
  labelStyle: { fontSize: readingSizes[step].fontSize, lineHeight: 30 },
}));

export function AppearanceFields(): ReactElement {
  const styles = useStyles();
  const { theme, fontStep } = usePreferences();
  return (
    <>
      <Text variant="strong">Theme</Text>
      <Segmented
        label="Theme"
        options={THEMES}
        value={theme}
        onChange={(next) => setPreferences({ theme: next })}
      />
      <Text variant="strong">Font size</Text>
      <Segmented
        label="Font size"
        options={SIZES}
        value={fontStep}
        onChange={(next) => setPreferences({ fontStep: next })}
      />
      <View style={styles.preview}>
        <Text style={readingSizes[fontStep]}>
          An enzyme speeds a reaction by lowering its{' '}
          <Text style={[readingSizes[fontStep], styles.marked]}>activation energy</Text>.
        </Text>
      </View>
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  preview: { padding: space.md, borderRadius: radius.md, backgroundColor: colors.well },
  marked: { backgroundColor: highlighters.yellow, color: highlightInk },
}));
