import { SKILL_NAMES } from '@stemlark/domain/blueprint';
import { availableCount } from '@stemlark/domain/builder/counts';
import { FORMATS, skillsIn, toggled, type Format } from '@stemlark/domain/builder/plan';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import type { Builder } from '../../hooks/useBuilder';
import { Group } from '../ui/Group';
import { Segmented } from '../ui/Segmented';
import { formatCount } from '../ui/wording';
import { CheckRow } from './CheckRow';
import { countInSource } from './labels';

const FORMAT_NAMES: Record<Format, string> = {
  any: 'Both',
  passage: 'Passage',
  discrete: 'Discrete',
};
const CARS_SKILLS = skillsIn({ sections: ['CARS'] });

export function SkillList({ builder: { plan, pool, change } }: { builder: Builder }): ReactElement {
  return (
    <View style={styles.groups}>
      <Group label="Question type">
        <Segmented
          label="Question type"
          options={FORMATS.map((format) => ({
            value: format,
            label: FORMAT_NAMES[format],
            detail: formatCount(availableCount(pool, { ...plan, format })),
          }))}
          value={plan.format}
          onChange={(format) => change({ format })}
        />
      </Group>
      <Group label="Reasoning skill">
        <View>
          {skillsIn(plan).map((skill) => (
            <CheckRow
              key={skill}
              label={SKILL_NAMES[skill]}
              detail={CARS_SKILLS.includes(skill) ? 'CARS' : 'Science sections'}
              count={countInSource(availableCount(pool, { ...plan, skills: [skill] }), plan.source)}
              tone="brand"
              checked={plan.skills.includes(skill)}
              onPress={() => change({ skills: toggled(plan.skills, skill) })}
            />
          ))}
        </View>
      </Group>
    </View>
  );
}

const styles = StyleSheet.create({
  groups: { gap: space.xl, paddingTop: space.sm },
});
