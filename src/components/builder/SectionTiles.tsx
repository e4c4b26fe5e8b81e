import { SECTION_FACTS, SECTIONS } from '@stemlark/domain/blueprint';
import { availableCount } from '@stemlark/domain/builder/counts';
import { toggled, withSections } from '@stemlark/domain/builder/plan';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, space } from '../../constants/theme';
import type { Builder } from '../../hooks/useBuilder';
import { useLayout } from '../../hooks/useLayout';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { countInSource, SECTION_ICONS } from './labels';

export function SectionTiles({
  builder: { plan, pool, change },
}: {
  builder: Builder;
}): ReactElement {
  const styles = useStyles();
  const { tones } = useTheme();
  const { narrow } = useLayout();
  return (
    <View style={styles.grid}>
      {SECTIONS.map((section) => {
        const { name } = SECTION_FACTS[section];
        const chosen = plan.sections.includes(section);
        const count = countInSource(
          availableCount(pool, { ...plan, sections: [section] }),
          plan.source,
        );
        return (
          <Tappable
            key={section}
            role="checkbox"
            aria-checked={chosen}
            aria-label={`${name}, ${count}`}
            onPress={() => change(withSections(plan, toggled(plan.sections, section)))}
            style={[
              styles.tile,
              chosen && { backgroundColor: tones[section].wash, borderColor: tones[section].ink },
            ]}
          >
            <Icon
              name={chosen && narrow ? 'checkmark-circle' : SECTION_ICONS[section]}
              tone={section}
            />
            <View style={styles.words}>
              <Text variant="strong" style={styles.name}>
                {name}
              </Text>
              <Text variant="small">{count}</Text>
            </View>
            {chosen && !narrow && <Icon name="checkmark-circle" tone={section} />}
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: 10,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.sheet,
  },
  words: { flex: 1 },
  name: { fontSize: 14 },
}));
