import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { Question } from '@stemlark/domain/content';
import type { HighlightTool } from '@stemlark/domain/richText/highlights';
import { canReveal, workOn } from '@stemlark/domain/sitting';
import { useKeepAwake } from 'expo-keep-awake';
import { memo, useCallback, useMemo, useReducer, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useLayout } from '../../hooks/useLayout';
import { useSetView } from '../../hooks/useOpenSet';
import { useServices } from '../../hooks/useRuntime';
import { useShortcuts } from '../../hooks/useShortcuts';
import { useSitting } from '../../hooks/useSitting';
import type { SetContent } from '../../services/content/setContent';
import { HighlighterBar } from '../rich-text/HighlighterBar';
import { EmptyState } from '../ui/States';
import { Actions } from './Actions';
import { Frame } from './Frame';
import { Layer } from './Layer';
import { keysOf, type Turn } from './moves';
import { Panes } from './Panes';
import { PlayerNotices } from './PlayerNotices';
import { PlayerSheets } from './PlayerSheets';
import { Timer } from './Timer';
import { FlagTool, Tool } from './Tool';
import { Tray } from './Tray';
import { useSheets } from './useSheets';
import { useVisit } from './useVisit';

function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

export const SetPlayer = memo(function SetPlayer({
  setId,
  content,
}: {
  setId: string;
  content: SetContent;
}): ReactElement {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const { surface } = useServices();
  const { wide } = useLayout();
  const { questions } = content;

  const sitting = useSitting(setId, questions);
  const index = useStore(sitting.store, (state) => state.index);
  const paused = useStore(sitting.store, (state) => state.paused);
  const question = questions[index] as Question;
  const work = useSetView(setId, (set) => workOn(set, question.id, question.version));
  const { name, mode, limitSec, flagged, unread } = useSetView(setId, (set, history) => ({
    name: set.name,
    mode: set.mode,
    limitSec: set.timeLimitSec,
    flagged: history.get(question.id)?.flagged ?? false,
    unread: questions.every(
      ({ id, passageId }) =>
        passageId !== question.passageId || workOn(set, id).chosenIndex === null,
    ),
  }));

  const visit = useVisit(question, work.verdict !== null, unread);
  const sheets = useSheets(question);
  const [armed, toggleHighlighter] = useReducer((was: boolean) => !was, false);
  const [tool, setTool] = useState<HighlightTool>('yellow');
  const leave = useCallback(() => sitting.whenSaved(navigation.goBack), [sitting, navigation]);
  const askToEnd = (): void => sitting.whenSaved(() => sheets.open('end'));
  const togglePause = (): void => sitting.setPaused(!paused);

  const turn: Turn = {
    ...sitting,
    visit,
    work,
    canReveal: canReveal(mode, surface),
    isFirst: index === 0,
    finish: index === questions.length - 1 ? { label: 'End set', onPress: askToEnd } : null,
    askTutor: () => navigation.navigate('TutorThread', { questionId: question.id }),
  };
  useShortcuts(
    paused
      ? { p: togglePause, enter: togglePause }
      : {
          ...keysOf(turn),
          ...sheets.keys,
          f: sitting.toggleFlag,
          h: toggleHighlighter,
          p: togglePause,
          e: askToEnd,
        },
  );

  const timer = useMemo(
    () => limitSec !== null && <Timer sitting={sitting} limitSec={limitSec} />,
    [sitting, limitSec],
  );
  const tools = useMemo(
    () => (
      <>
        {wide && (
          <Tool
            icon="pause-outline"
            label="Pause"
            disabled={paused}
            onPress={() => sitting.setPaused(true)}
          />
        )}
        <Tool
          icon={armed ? 'brush' : 'brush-outline'}
          label="Highlighter"
          color={armed ? 'brandInk' : undefined}
          selected={armed}
          disabled={paused}
          onPress={toggleHighlighter}
        />
        <FlagTool flagged={flagged} onPress={sitting.toggleFlag} />
        <Tool icon="ellipsis-vertical" label="More" onPress={sheets.openMenu} />
      </>
    ),
    [wide, armed, paused, flagged, sitting, sheets.openMenu],
  );

  return (
    <Frame
      title={name}
      closeLabel="Save and leave"
      onClose={leave}
      position={index + 1}
      total={questions.length}
      onOpenNavigator={sheets.openNavigator}
      status={timer}
      tools={tools}
      actions={!paused && <Actions turn={turn} />}
    >
      <Layer hidden={paused}>
        <Panes
          setId={setId}
          content={content}
          index={index}
          titleOf={wide ? (place) => `Question ${place + 1}` : undefined}
          visit={visit}
          tool={armed ? tool : null}
          onChoose={sitting.choose}
          onStrike={sitting.strike}
        />
        <PlayerNotices sitting={sitting} mode={mode} />
        {armed && (
          <Tray>
            <HighlighterBar tool={tool} onChange={setTool} />
          </Tray>
        )}
      </Layer>
      {paused && (
        <EmptyState
          icon="pause"
          title="Paused"
          message="The clock is stopped until you resume."
          action={{ label: 'Resume', icon: 'play', onPress: togglePause }}
        />
      )}
      {focused && !paused && <KeepAwake />}
      {sheets.showing && (
        <PlayerSheets setId={setId} questions={questions} sitting={sitting} sheets={sheets} />
      )}
    </Frame>
  );
});
