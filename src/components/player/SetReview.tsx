import { useNavigation } from '@react-navigation/native';
import type { Question } from '@stemlark/domain/content';
import { workOn, type Progress } from '@stemlark/domain/sitting';
import type { ReactElement } from 'react';
import { useSetView } from '../../hooks/useOpenSet';
import { useReview } from '../../hooks/useReview';
import { useSecondTry } from '../../hooks/useSecondTry';
import { useShortcuts } from '../../hooks/useShortcuts';
import { useStudyActions } from '../../hooks/useStudy';
import type { RootParams } from '../../navigation/routes';
import type { SetContent } from '../../services/content/setContent';
import { EmptyState } from '../ui/States';
import { Text } from '../ui/Text';
import { Actions } from './Actions';
import { Frame } from './Frame';
import { MoreMenu } from './MoreMenu';
import { keysOf, type Turn } from './moves';
import { NavigatorSheet } from './NavigatorSheet';
import { Panes } from './Panes';
import { ReviewFilterMenu, ReviewFilters } from './ReviewFilters';
import type { KeyList } from './ShortcutsSheet';
import { FlagTool, Tool } from './Tool';
import { useChrome } from './useChrome';
import { useSheets } from './useSheets';
import { useVisit } from './useVisit';

const KEYS: KeyList = [['Hide or show answers', 'H']];

const NO_FLAGS = {
  icon: 'flag-outline',
  title: 'Nothing flagged',
  message: 'Flag a question to find it here, and to build a set from your flags.',
} as const;

const NO_MISSES = {
  icon: 'checkmark-circle-outline',
  tone: 'good',
  title: 'No incorrect answers',
  message: 'Nothing you answered in this set was wrong.',
} as const;

const ONLY_OMISSIONS = {
  icon: 'remove-circle-outline',
  tone: 'neutral',
  title: 'No incorrect answers',
  message: 'The questions that you left unanswered are under Omitted.',
} as const;

interface Props {
  start: RootParams['Review'];
  content: SetContent;
}

const ungraded = (cell: Progress): Progress =>
  cell.state === 'omitted' ? cell : { ...cell, state: 'answered' };

export function SetReview({ start, content }: Props): ReactElement {
  const navigation = useNavigation();
  const { save } = useStudyActions();
  const { wide, actionsInHeader, tight } = useChrome();
  const { setId } = start;
  const { questions } = content;

  const review = useReview(start, questions);
  const { shown, position, progress } = review;
  const empty = shown.length === 0;
  const index = shown[position] ?? 0;
  const question = questions[index] as Question;
  const flagged = progress[index]?.flagged ?? false;
  const name = useSetView(setId, (set) => set.name);
  const stored = useSetView(setId, (set) => workOn(set, question.id, question.version));

  const secondTry = useSecondTry(question, stored);
  const { hiding, work } = secondTry;
  const visit = useVisit(question, work.verdict !== null, false);
  const sheets = useSheets(question);
  const toggleFlag = (): void =>
    void save({ entity: 'flag', setId, questionId: question.id, flagged: !flagged });

  const turn: Turn = {
    ...secondTry,
    visit,
    canReveal: true,
    isFirst: position === 0,
    finish: position === shown.length - 1 ? { label: 'Done', onPress: navigation.goBack } : null,
    step: review.step,
    askTutor: () => navigation.navigate('TutorThread', { questionId: question.id }),
  };
  useShortcuts(
    empty ? {} : { ...keysOf(turn), ...sheets.keys, f: toggleFlag, h: secondTry.toggle },
  );

  const folded = actionsInHeader && !tight;
  const filters = folded ? <ReviewFilterMenu review={review} /> : <ReviewFilters review={review} />;
  const oneLine = wide || folded;
  const heading = (empty || !tight) && (
    <Text variant="strong" level={1} numberOfLines={1}>
      Review
    </Text>
  );
  const noMisses = progress.some(({ state }) => state === 'omitted') ? ONLY_OMISSIONS : NO_MISSES;
  const cells = progress.filter((cell) => shown.includes(cell.index));
  const tools = (
    <>
      <Tool
        icon={hiding ? 'eye-off' : 'eye-off-outline'}
        label="Hide answers"
        color={hiding ? 'brandInk' : undefined}
        selected={hiding}
        onPress={secondTry.toggle}
      />
      <FlagTool flagged={flagged} onPress={toggleFlag} />
      <Tool icon="ellipsis-vertical" label="More" onPress={sheets.openMenu} />
    </>
  );

  return (
    <Frame
      title={name}
      closeLabel="Close review"
      onClose={navigation.goBack}
      position={position + 1}
      total={shown.length}
      onOpenNavigator={sheets.openNavigator}
      status={oneLine ? filters : heading}
      subheader={!oneLine && filters}
      tools={!empty && tools}
      actions={!empty && <Actions turn={turn} />}
    >
      {empty ? (
        <EmptyState
          {...(review.filter === 'flagged' ? NO_FLAGS : noMisses)}
          action={{ label: 'Show all questions', onPress: () => review.setFilter('all') }}
        />
      ) : (
        <Panes
          setId={setId}
          content={content}
          index={index}
          route={shown}
          titleOf={(place) => `Question ${place + 1}${hiding ? ' · Second try, not scored' : ''}`}
          tryOn={secondTry.tryOn}
          visit={hiding ? visit : { ...visit, justRevealed: false }}
          onChoose={secondTry.choose}
          onStrike={secondTry.strike}
        />
      )}
      {sheets.showing === 'navigator' && (
        <NavigatorSheet
          questions={questions}
          cells={hiding ? cells.map(ungraded) : cells}
          current={index}
          onPick={review.goTo}
          onClose={sheets.close}
        />
      )}
      <MoreMenu
        title="Review"
        sheets={sheets}
        keys={KEYS}
        items={[
          hiding
            ? { label: 'Show answers', icon: 'eye-outline', onPress: secondTry.toggle }
            : {
                label: 'Hide answers',
                detail: 'Try questions again. Your score stays as it is.',
                icon: 'eye-off-outline',
                onPress: secondTry.toggle,
              },
        ]}
      />
    </Frame>
  );
}
