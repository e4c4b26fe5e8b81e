import { useNavigation } from '@react-navigation/native';
import type { Question } from '@stemlark/domain/content';
import { filtersFor, matching, type ReviewFilter } from '@stemlark/domain/review';
import { progressOf, type Progress } from '@stemlark/domain/sitting';
import { useEffect, useState } from 'react';
import type { RootParams, RootScreenProps } from '../navigation/routes';
import { useSetView } from './useOpenSet';

/** Keeps a move quick, and a run of them within Safari's limit on changes of address. */
const ADDRESS_DELAY_MS = 300;

interface Place {
  filter: ReviewFilter;
  /** Fixed when the filter is chosen, so that unflagging a question doesn't snatch it away. */
  shown: number[];
  /** Within `shown`. */
  position: number;
}

export interface Review extends Place {
  progress: Progress[];
  setFilter(filter: ReviewFilter): void;
  goTo(index: number): void;
  step(by: 1 | -1): void;
}

/** The student's way through a completed set. The address follows, so a reload keeps the place. */
export function useReview(start: RootParams['Review'], questions: readonly Question[]): Review {
  const progress = useSetView(start.setId, progressOf);

  function placeIn(filter: ReviewFilter, questionId?: string): Place {
    const shown = matching(progress, filter);
    const position = shown.findIndex((index) => questions[index]?.id === questionId);
    return { filter, shown, position: Math.max(0, position) };
  }
  const [place, setPlace] = useState(() =>
    placeIn(
      filtersFor(progress).find((filter) => filter === start.filter) ?? 'all',
      start.questionId,
    ),
  );

  const navigation = useNavigation<RootScreenProps<'Review'>['navigation']>();
  useEffect(() => {
    const { filter, shown, position } = place;
    const questionId = questions[shown[position] ?? -1]?.id;
    const timer = setTimeout(() => navigation.setParams({ filter, questionId }), ADDRESS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [navigation, place, questions]);

  function moveTo(position: number): void {
    if (position in place.shown) setPlace({ ...place, position });
  }

  return {
    ...place,
    progress,
    setFilter: (filter) => setPlace(placeIn(filter)),
    goTo: (index) => moveTo(place.shown.indexOf(index)),
    step: (by) => moveTo(place.position + by),
  };
}
