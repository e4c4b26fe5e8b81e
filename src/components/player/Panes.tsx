import type { Question } from '@stemlark/domain/content';
import type { HighlightTool } from '@stemlark/domain/richText/highlights';
import { isInRun, runsOf, type Run, type Work } from '@stemlark/domain/sitting';
import { memo, useDeferredValue, useMemo, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { space } from '../../constants/theme';
import { useStrayFocus } from '../../hooks/useKeyboardFocus';
import { useSetPeers } from '../../hooks/useSetPeers';
import { themedStyles } from '../../hooks/useTheme';
import type { SetContent } from '../../services/content/setContent';
import { pageColumn } from '../ui/Screen';
import { Segmented } from '../ui/Segmented';
import { runTitle } from './labels';
import { Layer } from './Layer';
import { PassagePane } from './PassagePane';
import { QuestionPane } from './QuestionPane';
import type { Visit } from './useVisit';

const TABS = [
  { value: 'passage', label: 'Passage' },
  { value: 'question', label: 'Question' },
] as const;

interface Props {
  setId: string;
  content: SetContent;
  /** The open question's place in the set. */
  index: number;
  /** The places that Previous and Next go through, where those are not all of them. */
  route?: readonly number[];
  /** A line above the stem. */
  titleOf?: (index: number) => string;
  /** Shown in place of the stored answer. */
  tryOn?: (question: Question) => Work | undefined;
  visit: Visit;
  tool?: HighlightTool | null;
  onChoose(choice: number): void;
  onStrike(choice: number): void;
}

const Tabs = memo(function Tabs({ tab, openTab }: Pick<Visit, 'tab' | 'openTab'>): ReactElement {
  const styles = useStyles();
  return (
    <Segmented
      tabs
      label="Passage or question"
      options={TABS}
      value={tab}
      onChange={openTab}
      style={styles.tabs}
    />
  );
});

/** The open place and its neighbors. They follow a move only after it has been drawn. */
function useNearby(index: number, route: Props['route']): number[] {
  const places = useMemo(() => {
    const step = route?.indexOf(index) ?? index;
    return [step - 1, step, step + 1].map((each) => (route ? (route[each] ?? index) : each));
  }, [index, route]);
  return useDeferredValue(places, []);
}

/**
 * The passage and the question: side by side or as tabs, in one tree, so that rotating loses nothing.
 * Whatever is one move away is drawn out of sight while the student reads, so a move only uncovers it.
 */
export function Panes({
  setId,
  content: { questions, passages },
  index,
  route,
  titleOf,
  tryOn,
  visit,
  tool = null,
  ...handlers
}: Props): ReactElement {
  const styles = useStyles();
  const { peers } = useSetPeers(setId);
  const runs = useMemo(() => runsOf(questions), [questions]);
  const near = useNearby(index, route);
  const inView = useRef<View>(null);
  useStrayFocus(inView, `${index} ${visit.questionHidden}`);

  function passageLayer(run: Run): ReactElement | null {
    const passage = passages.get(questions[run.first]?.passageId ?? '');
    const open = isInRun(run, index);
    const shown = open && (!visit.tabbed || visit.questionHidden);
    if (!passage || !(shown || near.some((place) => isInRun(run, place)))) return null;
    return (
      <Layer key={run.first} hidden={!shown} style={visit.sideBySide && styles.left}>
        <PassagePane
          setId={setId}
          passage={passage}
          title={runTitle(run)}
          tool={open ? tool : null}
          evidence={open ? visit.evidence : undefined}
        />
      </Layer>
    );
  }

  function questionLayer(question: Question, place: number): ReactElement | null {
    const open = place === index;
    const shown = open && !visit.questionHidden;
    if (!shown && !near.includes(place)) return null;
    const secondTry = tryOn?.(question);
    const hasPassage = question.passageId !== null;
    return (
      <Layer
        // A second try starts over, from the stem.
        key={secondTry ? `again ${question.id}` : question.id}
        ref={shown ? inView : undefined}
        hidden={!shown}
        style={visit.sideBySide && hasPassage && styles.right}
      >
        <QuestionPane
          {...handlers}
          setId={setId}
          question={question}
          title={titleOf?.(place)}
          secondTry={secondTry}
          tool={open ? tool : null}
          peerStat={peers?.stats.find((stat) => stat.questionId === question.id)}
          justRevealed={open && visit.justRevealed}
          onShowEvidence={hasPassage ? visit.showEvidence : undefined}
        />
      </Layer>
    );
  }

  return (
    <>
      {visit.tabbed && <Tabs tab={visit.tab} openTab={visit.openTab} />}
      <View style={styles.panes}>
        {runs.map(passageLayer)}
        {questions.map(questionLayer)}
      </View>
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  tabs: { ...pageColumn(), paddingTop: space.sm, paddingBottom: space.xs },
  panes: { flex: 1 },
  left: { width: '50%', borderRightWidth: 1, borderColor: colors.hairline },
  right: { width: '50%', right: 0 },
}));
