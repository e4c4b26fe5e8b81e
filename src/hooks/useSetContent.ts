import { contentVersionOf, figureHashes } from '@stemlark/domain/content';
import { useEffect, useState } from 'react';
import { isUnreachable, messageOf } from '../services/api/errors';
import type { SetContent } from '../services/content/setContent';
import { useStudy, useStudyActions } from './useStudy';

export type SetContentState =
  | { status: 'loading' }
  | { status: 'ready'; content: SetContent }
  /** `offline` means that the set is not downloaded and the server is out of reach. */
  | { status: 'failed'; offline: boolean; message: string; retry(): void };

/** A set's questions and passages. Once loaded they stay, whatever happens to the connection. */
export function useSetContent(setId: string): SetContentState {
  const { content: loader, figures, store } = useStudyActions();
  const [content, setContent] = useState(() => loader.peek(setId));
  const [failure, setFailure] = useState<{ error: unknown } | null>(null);
  const [attempt, setAttempt] = useState(0);

  const reasonToReload = useStudy(({ sets, entries, downloads, online }) => {
    const newest = contentVersionOf(
      sets.get(setId)?.questionIds.map((id) => entries.get(id)) ?? [],
    );
    return [sets.has(setId), newest, downloads.get(setId)?.contentVersion ?? 0, online].join();
  });

  useEffect(() => {
    const set = store.getState().sets.get(setId);
    if (!set) return;
    let current = true;
    loader.load(set).then(
      (loaded) => {
        if (!current) return;
        setContent(loaded);
        void figures.preload(figureHashes([...loaded.passages.values(), ...loaded.questions]));
      },
      (error: unknown) => current && setFailure({ error }),
    );
    return () => {
      current = false;
    };
  }, [loader, figures, store, setId, attempt, reasonToReload]);

  if (content) return { status: 'ready', content };
  if (!failure) return { status: 'loading' };
  return {
    status: 'failed',
    offline: isUnreachable(failure.error),
    message: messageOf(failure.error),
    retry() {
      setFailure(null);
      setAttempt(attempt + 1);
    },
  };
}
