import { useNavigation } from '@react-navigation/native';
import { SECTION_FACTS } from '@stemlark/domain/blueprint';
import { percentOf, type Group } from '@stemlark/domain/breakdown';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { radius, size, space } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Tappable } from '../ui/Tappable';
import { Text } from '../ui/Text';
import { outOf } from '../ui/wording';

const BAR = { height: 6, rx: 3 };

/** Names the section where a run of its topics or skills begins. */
function headingOf({ key, section }: Group, previous: Group | undefined): string | null {
  if (key === section || section === previous?.section) return null;
  return section ? SECTION_FACTS[section].name : 'Science sections';
}

/** Each bar opens the builder on more of the same. */
export function AccuracyBars({ groups }: { groups: readonly Group[] }): ReactElement {
  const navigation = useNavigation();
  const { colors, tones } = useTheme();
  return (
    <View>
      {groups.flatMap((group, index) => {
        const heading = headingOf(group, groups[index - 1]);
        const tone = group.section ?? 'brand';
        const [count, percent] = [outOf(group.correct, group.total), `${percentOf(group)}%`];
        return [
          heading !== null && (
            <Text
              key={`${group.key} heading`}
              variant="small"
              weight="heavy"
              tone={tone}
              level={3}
              style={index > 0 && styles.heading}
            >
              {heading}
            </Text>
          ),
          <Tappable
            key={group.key}
            aria-label={`${group.name}, ${count}, ${percent}. Practice`}
            activeColor={colors.raised}
            onPress={() => navigation.navigate('Builder', group.prefill)}
            style={styles.row}
          >
            <Row>
              <Text style={styles.name}>{group.name}</Text>
              <Text variant="small">{count}</Text>
              <Text variant="strong" style={styles.percent}>
                {percent}
              </Text>
              <Icon name="chevron-forward" size={14} color="inkMuted" />
            </Row>
            <Svg aria-hidden width="100%" height={BAR.height}>
              <Rect {...BAR} width="100%" fill={colors.hairline} />
              <Rect {...BAR} width={percent} fill={tones[tone].ink} />
            </Svg>
          </Tappable>,
        ];
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.target,
    gap: space.xs,
    padding: space.sm,
    marginHorizontal: -space.sm,
    borderRadius: radius.sm,
  },
  heading: { marginTop: space.md },
  name: { flex: 1 },
  percent: { minWidth: 42, textAlign: 'right' },
});
