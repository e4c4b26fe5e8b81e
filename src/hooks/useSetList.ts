import type { CatalogEntry } from '@stemlark/domain/content';
import type { PracticeSet, SetStatus } from '@stemlark/domain/sets';
import { useMemo } from 'react';
import { useServices, useSession } from './useRuntime';
import { useStudy } from './useStudy';

export interface SetFilter {
  status: SetStatus | 'all';
  downloaded: boolean;
}

export const EVERY_SET: SetFilter = { status: 'all', downloaded: false };

/** The student's sets, last touched first. `total` counts those that the filter hides too. */
export function useSetList({ status, downloaded }: SetFilter): {
  shown: PracticeSet[];
  total: number;
} {
  const sets = useStudy((state) => state.sets);
  // Read only under that filter, so that a download's progress redraws its own row and not the list.
  const downloads = useStudy((state) => (downloaded ? state.downloads : null));
  return useMemo(() => {
    const all = [...sets.values()].filter((set) => !set.deleted);
    const shown = all
      .filter((set) => status === 'all' || set.status === status)
      .filter((set) => !downloads || downloads.get(set.id)?.status === 'ready')
      .sort((a, b) => b.updatedAt - a.updatedAt);
    return { shown, total: all.length };
  }, [sets, downloads, status]);
}

export function useSetEntries({ questionIds }: PracticeSet): CatalogEntry[] {
  const entries = useStudy((state) => state.entries);
  return useMemo(() => questionIds.flatMap((id) => entries.get(id) ?? []), [entries, questionIds]);
}

export type OfflineCopy =
  | { state: 'not_offered' | 'none' | 'needed' | 'locked' }
  | { state: 'queued'; online: boolean }
  | { state: 'downloading'; progress: number }
  | { state: 'ready'; bytes: number }
  | { state: 'failed'; error: string };

/** Where a set's download stands, as the student should hear of it. */
export function useOfflineCopy(setId: string): OfflineCopy {
  const { surface } = useServices();
  const download = useStudy((state) => state.downloads.get(setId));
  const online = useStudy((state) => state.online);
  const subscribed = useSession((session) => session.user?.subscriptionActive);

  if (surface === 'desktop') return { state: 'not_offered' };
  if (!subscribed) return { state: download ? 'locked' : 'not_offered' };
  switch (download?.status) {
    case undefined:
      return { state: online ? 'none' : 'needed' };
    case 'queued':
      return { state: 'queued', online };
    case 'downloading':
      return { state: 'downloading', progress: download.progress };
    case 'ready':
      return { state: 'ready', bytes: download.bytes };
    case 'failed':
      return { state: 'failed', error: download.error ?? 'The download failed.' };
  }
}
