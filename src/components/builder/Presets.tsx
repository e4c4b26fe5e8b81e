import { SECTION_FACTS, SECTIONS } from '@stemlark/domain/blueprint';
import { availableCount } from '@stemlark/domain/builder/counts';
import { sectionsIn, type Plan } from '@stemlark/domain/builder/plan';
import { fullSection, onePassage, quickTen, redoMisses } from '@stemlark/domain/builder/presets';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Builder } from '../../hooks/useBuilder';
import { Chip } from '../ui/Chip';
import { Columns } from '../ui/Columns';
import { Group } from '../ui/Group';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';
import { counted } from '../ui/wording';
import { SECTION_ICONS } from './labels';

/** The presets behind a button, for want of room to list them. */
export function PresetsButton({ builder }: { builder: Builder }): ReactElement {
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <Chip label="Presets" icon="flash-outline" onPress={() => setOpen(true)} />
      <Sheet visible={open} title="Presets" onClose={close}>
        <Presets builder={builder} onPicked={close} />
      </Sheet>
    </>
  );
}

export function Presets({
  builder: { plan, pool, change },
  onPicked,
}: {
  builder: Builder;
  onPicked?: () => void;
}): ReactElement {
  const offer = (preset: Plan): { disabled: boolean; onPress: () => void } => ({
    disabled: availableCount(pool, preset) === 0,
    onPress: () => {
      change(preset);
      onPicked?.();
    },
  });
  const misses = redoMisses(pool, plan);
  const missed = availableCount(pool, misses);
  const chosen = sectionsIn(plan);
  const scope =
    chosen.length < SECTIONS.length
      ? chosen.map((section) => SECTION_FACTS[section].name).join(', ')
      : 'every section';

  const quick = (
    <Group label={`From ${scope}`}>
      <View>
        <ListRow
          icon="flash-outline"
          label="Quick 10"
          detail="Ten questions for a short break"
          {...offer(quickTen(pool, plan))}
        />
        <ListRow
          icon="refresh-outline"
          label="Redo my misses"
          detail={
            missed > 0 ? `${counted(missed, 'question')} you last got wrong` : 'Nothing to redo yet'
          }
          {...offer(misses)}
        />
        <ListRow
          icon="document-text-outline"
          label="One passage"
          detail="A single passage with its questions"
          {...offer(onePassage(pool, plan))}
        />
      </View>
    </Group>
  );
  const fullLength = (
    <Group label="As on test day">
      <View>
        {SECTIONS.map((section) => {
          const full = fullSection(pool, section);
          const held = availableCount(pool, full);
          return (
            <ListRow
              key={section}
              icon={SECTION_ICONS[section]}
              iconTone={section}
              label={`Full ${SECTION_FACTS[section].name}`}
              detail={
                held < full.count
                  ? `${held} of the exam’s ${full.count} questions available`
                  : `${full.count} questions at exam pace`
              }
              {...offer(full)}
            />
          );
        })}
      </View>
    </Group>
  );
  return <Columns left={quick} right={fullLength} />;
}
