import type { Question } from '@stemlark/domain/content';
import type { HighlightTool } from '@stemlark/domain/richText/highlights';
import { parseRichText } from '@stemlark/domain/richText/parse';
import { isInRun, runsOf, type Work } from '@stemlark/domain/sitting';
import { memo, useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { space } from '../../constants/theme';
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

/** Long enough for the question on screen to be painted first. */
const READ_AHEAD_MS = 50;

const TABS = [
  { value: 'passage', label: 'Passage' },
  { value: 'question', label: 'Question' },
] as const;

interface Props {
  setId: string;
  content: SetContent;
  question: Question;
  /** A line above the stem. */
  title?: string;
  work: Work;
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

/** Whether this subject has been in view yet. A pane is drawn no sooner, and then stays. */
function useSeen(subject: string | null, visible: boolean): boolean {
  const [seen, setSeen] = useState(visible ? subject : null);
  if (visible && seen !== subject) setSeen(subject);
  return seen === subject;
}

/** Parses the next question while this one is read. The parser keeps its results. */
function useReadAhead({ questions, passages }: SetContent, index: number): void {
  useEffect(() => {
    const next = questions[index + 1];
    if (!next) return;
    const texts = [passages.get(next.passageId ?? '')?.body ?? '', next.stem, ...next.choices];
    const timer = setTimeout(() => texts.forEach((text) => parseRichText(text)), READ_AHEAD_MS);
    return () => clearTimeout(timer);
  }, [questions, passages, index]);
}

/** The passage and the question: side by side or as tabs, in one tree, so that rotating loses nothing. */
export function Panes({ content, visit, title, tool = null, ...asked }: Props): ReactElement {
  const styles = useStyles();
  const { setId, question } = asked;
  const { peers } = useSetPeers(setId);
  const passage = content.passages.get(question.passageId ?? '');
  const index = content.questions.indexOf(question);
  const run = runsOf(content.questions).find((each) => isInRun(each, index));
  const passageHidden = visit.tabbed && !visit.questionHidden;
  const passageSeen = useSeen(question.passageId, !passageHidden);
  const questionSeen = useSeen(question.passageId ?? setId, !visit.questionHidden);
  useReadAhead(content, index);

  return (
    <>
      {visit.tabbed && <Tabs tab={visit.tab} openTab={visit.openTab} />}
      <View style={styles.panes}>
        {passage && run && passageSeen && (
          <Layer hidden={passageHidden}>
            <PassagePane
              setId={setId}
              passage={passage}
              title={runTitle(run)}
              tool={tool}
              evidence={visit.evidence}
            />
          </Layer>
        )}
        {passage && !visit.tabbed && <View style={styles.divider} />}
        {questionSeen && (
          <Layer hidden={visit.questionHidden}>
            <QuestionPane
              {...asked}
              title={title}
              tool={tool}
              peerStat={peers?.stats.find((stat) => stat.questionId === question.id)}
              justRevealed={visit.justRevealed}
              onShowEvidence={passage && visit.showEvidence}
            />
          </Layer>
        )}
      </View>
    </>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  tabs: { ...pageColumn(), paddingTop: space.sm, paddingBottom: space.xs },
  panes: { flex: 1, flexDirection: 'row' },
  divider: { width: 1, backgroundColor: colors.hairline },
}));
