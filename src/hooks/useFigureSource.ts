import { useEffect, useState } from 'react';
import { useStudy, useStudyActions } from './useStudy';

export interface FigureSource {
  uri: string | null;
  failed: boolean;
  retry(): void;
}

export function useFigureSource(hash: string): FigureSource {
  const { figures } = useStudyActions();
  const online = useStudy((state) => state.online);
  const [attempt, setAttempt] = useState(0);
  const [loaded, setLoaded] = useState<{ hash: string; attempt: number; uri: string | null }>();

  useEffect(() => {
    let current = true;
    void figures
      .load(hash)
      .catch(() => null)
      .then((uri) => current && setLoaded({ hash, attempt, uri }));
    return () => {
      current = false;
    };
  }, [figures, hash, attempt, online]);

  const settled = loaded?.hash === hash && loaded.attempt === attempt ? loaded : undefined;
  return {
    uri: settled?.uri ?? null,
    failed: settled?.uri === null,
    retry: () => setAttempt(attempt + 1),
  };
}
