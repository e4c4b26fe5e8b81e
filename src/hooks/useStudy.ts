import { NavigationContext } from '@react-navigation/native';
import { createContext, use, useMemo, useSyncExternalStore } from 'react';
import type { Study } from '../services/study';
import type { StudyState } from '../store/studyStore';

export const StudyContext = createContext<Study | null>(null);

export function useStudyActions(): Study {
  const study = use(StudyContext);
  if (!study) throw new Error('Nobody is signed in.');
  return study;
}

/**
 * Reads the signed-in student's data. A screen that is covered keeps what it last saw until it is
 * back in front, so answering a question does not redraw the tabs beneath the Player.
 * `select` must return the same value for the same state: derive new objects with useMemo.
 */
export function useStudy<T>(select: (state: StudyState) => T): T {
  const { store } = useStudyActions();
  const navigation = use(NavigationContext);

  const view = useMemo(() => {
    const held = { state: store.getState() };
    return {
      read(): StudyState {
        if (navigation?.isFocused() ?? true) held.state = store.getState();
        return held.state;
      },
      subscribe(notify: () => void): () => void {
        const stops = [store.subscribe(notify), navigation?.addListener('focus', notify)];
        return () => stops.forEach((stop) => stop?.());
      },
    };
  }, [store, navigation]);

  return useSyncExternalStore(view.subscribe, () => select(view.read()));
}
