import { useIsFocused } from '@react-navigation/native';
import type { Question } from '@stemlark/domain/content';
import { useEffect, useState } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { openSitting, type Sitting } from '../services/sitting';
import { setIn } from './useOpenSet';
import { useStudyActions } from './useStudy';

/** Opens a set for taking. Its clock can run only while this screen and the app are in front. */
export function useSitting(setId: string, questions: readonly Question[]): Sitting {
  const study = useStudyActions();
  const focused = useIsFocused();
  const [sitting] = useState(() => openSitting(study, setIn(study.store.getState(), setId)));

  useEffect(() => {
    if (!focused) return;
    let leave: (() => void) | null = null;
    // Not through React's state: a phone may suspend the app before another render.
    function follow(state: AppStateStatus): void {
      leave?.();
      leave = state === 'background' || state === 'inactive' ? null : sitting.attend(questions);
    }
    follow(AppState.currentState);
    const subscription = AppState.addEventListener('change', follow);
    return () => {
      subscription.remove();
      leave?.();
    };
  }, [sitting, questions, focused]);

  return sitting;
}
