import type { Question } from '@stemlark/domain/content';
import { otherMode, progressOf } from '@stemlark/domain/sitting';
import { MODE_NAMES } from '@stemlark/domain/timing';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useSetView } from '../../hooks/useOpenSet';
import { useServices } from '../../hooks/useRuntime';
import type { Sitting } from '../../services/sitting';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { closeThen } from '../ui/Overlay';
import { counted } from '../ui/wording';
import { EndDialog } from './EndDialog';
import { MoreMenu } from './MoreMenu';
import { NavigatorSheet } from './NavigatorSheet';
import type { KeyList } from './ShortcutsSheet';
import type { Sheets } from './useSheets';

const KEYS: KeyList = [
  ['Highlighter', 'H'],
  ['Pause or resume', 'P'],
  ['End the set', 'E'],
];

interface Props {
  setId: string;
  questions: readonly Question[];
  sitting: Sitting;
  sheets: Sheets;
}

export function PlayerSheets({ setId, questions, sitting, sheets }: Props): ReactElement {
  const { surface } = useServices();
  const progress = useSetView(setId, progressOf);
  const mode = useSetView(setId, (set) => set.mode);
  const index = useStore(sitting.store, (state) => state.index);
  const offered = useStore(sitting.store, ({ time }) => otherMode(mode, surface, time));
  const { showing, open, close } = sheets;

  function goTo(place: number): void {
    sitting.goTo(place);
    sitting.setPaused(false);
  }

  if (showing === 'end')
    return <EndDialog progress={progress} onGoTo={goTo} onEnd={sitting.end} onClose={close} />;

  if (showing === 'navigator') {
    return (
      <NavigatorSheet
        questions={questions}
        cells={progress}
        current={index}
        footer={
          <Button
            variant="secondary"
            label="End set"
            onPress={() => closeThen(close, () => open('end'))}
          />
        }
        onPick={goTo}
        onClose={close}
      />
    );
  }

  if (showing === 'toTutor') {
    const answered = progress.filter(({ state }) => state === 'answered').length;
    const locks =
      answered > 0
        ? `This reveals and locks the ${counted(answered, 'answer')} you have given. `
        : '';
    const onPress = (): void => {
      close();
      sitting.switchMode('tutor');
    };
    return (
      <Dialog
        visible
        title="Switch to Tutor Mode?"
        message={`${locks}From here on you can check each answer and read its explanation.`}
        actions={[{ label: 'Switch to Tutor Mode', onPress }]}
        onClose={close}
      />
    );
  }

  return (
    <MoreMenu
      title={`${MODE_NAMES[mode]} Mode`}
      sheets={sheets}
      keys={KEYS}
      items={[
        offered === 'tutor' && {
          label: 'Switch to Tutor Mode',
          icon: 'swap-horizontal',
          onPress: () => open('toTutor'),
        },
        offered === 'exam' && {
          label: 'Switch to Exam Mode',
          icon: 'swap-horizontal',
          onPress: () => sitting.switchMode('exam'),
        },
        { label: 'Pause', icon: 'pause-outline', onPress: () => sitting.setPaused(true) },
        { label: 'End set', icon: 'checkmark-done-outline', onPress: () => open('end') },
      ]}
    />
  );
}
