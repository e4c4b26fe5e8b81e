import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size, space, type Tone } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { Icon, type IconName } from '../ui/Icon';
import { Row } from '../ui/Row';
import { Text } from '../ui/Text';

const BENEFITS: { icon: IconName; tone: Tone; title: string; detail: string }[] = [
  {
    icon: 'options-outline',
    tone: 'ChemPhys',
    title: 'Sets built your way',
    detail: 'By section, topic, skill and pace',
  },
  {
    icon: 'bulb-outline',
    tone: 'CARS',
    title: 'Every answer explained',
    detail: 'With figures and an AI tutor',
  },
  {
    icon: 'trending-up-outline',
    tone: 'BioBiochem',
    title: 'Know where you stand',
    detail: 'Trends and peer comparison',
  },
  {
    icon: 'sync-outline',
    tone: 'PsychSoc',
    title: 'Study anywhere',
    detail: 'Offline on your phone, synced to desktop',
  },
];

/** What Stemlark offers, for Sign-in and the plan. */
export function Benefits(): ReactElement {
  const { tones } = useTheme();
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ icon, tone, title, detail }) => (
        <Row key={title} gap={space.md}>
          <View style={[styles.tile, { backgroundColor: tones[tone].wash }]}>
            <Icon name={icon} size={22} tone={tone} />
          </View>
          <View style={styles.words}>
            <Text variant="strong">{title}</Text>
            <Text variant="small">{detail}</Text>
          </View>
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md },
  tile: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  words: { flex: 1 },
});
