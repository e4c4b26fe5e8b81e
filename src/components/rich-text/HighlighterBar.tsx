import type { HighlightTool } from '@stemlark/domain/richText/highlights';
import { HIGHLIGHT_COLORS } from '@stemlark/domain/sets';
import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { highlighters, highlightInk } from '../../constants/colors';
import { radius, size, space } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { hasMouse } from './useMouseSelection';

const NAMES: Record<HighlightTool, string> = {
  yellow: 'Yellow',
  green: 'Green',
  blue: 'Blue',
  pink: 'Pink',
  erase: 'Erase',
};
const TOOLS: HighlightTool[] = [...HIGHLIGHT_COLORS, 'erase'];

interface Props {
  tool: HighlightTool;
  onChange: (tool: HighlightTool) => void;
}

function hintFor(tool: HighlightTool): string {
  if (tool === 'erase') return `${hasMouse() ? 'Click' : 'Tap'} a highlight to erase it`;
  return hasMouse() ? 'Drag across the words' : 'Tap the first word, then the last';
}

export function HighlighterBar({ tool, onChange }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <View role="radiogroup" aria-label="Highlighter tool" style={styles.tools}>
        {TOOLS.map((each) => (
          <Tappable
            key={each}
            role="radio"
            aria-label={NAMES[each]}
            aria-checked={each === tool}
            style={[styles.target, each === tool && styles.chosen]}
            onPress={() => onChange(each)}
          >
            {each === 'erase' ? (
              <View style={styles.swatch}>
                <Icon name="backspace-outline" size={18} color="ink" />
              </View>
            ) : (
              <View style={[styles.swatch, { backgroundColor: highlighters[each] }]}>
                {each === tool && (
                  <Ionicons aria-hidden name="checkmark" size={18} color={highlightInk} />
                )}
              </View>
            )}
          </Tappable>
        ))}
      </View>
      <Text variant="caption" style={styles.hint}>
        {hintFor(tool)}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => {
  const disc = {
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  } as const;
  return {
    bar: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'center',
      columnGap: space.sm,
      paddingHorizontal: space.sm,
      paddingVertical: space.xs,
      backgroundColor: colors.sheet,
      borderWidth: 1,
      borderColor: colors.hairline,
      borderRadius: radius.button,
    },
    tools: { flexDirection: 'row' },
    target: { ...disc, width: size.target, height: size.target },
    chosen: { borderWidth: 2, borderColor: colors.brandInk },
    swatch: { ...disc, width: space.xxl, height: space.xxl, backgroundColor: colors.raised },
    hint: { flexGrow: 1, flexBasis: 100, textAlign: 'center' },
  };
});
