import { SECTIONS, type Section } from '@stemlark/domain/blueprint';
import { standingOf, type Standing } from '@stemlark/domain/performance';
import type { OverallPeerReply } from '@stemlark/domain/sync';
import { useEffect, useMemo, useState } from 'react';
import { useStudy, useStudyActions } from './useStudy';

const CACHE_KEY = 'overall peers';

/** Null until the first sync. */
export function useStanding(): Standing | null {
  const catalog = useStudy((state) => state.catalog);
  const history = useStudy((state) => state.history);
  return useMemo(() => catalog && standingOf(catalog.entries, history), [catalog, history]);
}

export function useSectionCounts(): (Standing['counts'] & { section: Section })[] {
  const catalog = useStudy((state) => state.catalog);
  const history = useStudy((state) => state.history);
  return useMemo(
    () =>
      SECTIONS.map((section) => {
        const entries = catalog?.entries.filter((entry) => entry.section === section) ?? [];
        return { section, ...standingOf(entries, history).counts };
      }),
    [catalog, history],
  );
}

/** Asked for again after each sync. Offline, it is the figure last seen. */
export function useOverallPeers(): OverallPeerReply | null {
  const { api, cache } = useStudyActions();
  const lastSyncAt = useStudy((state) => state.lastSyncAt);
  const [peers, setPeers] = useState<OverallPeerReply | null>(null);

  useEffect(() => {
    let current = true;
    async function load(): Promise<void> {
      const stored = await cache.get<OverallPeerReply>(CACHE_KEY);
      setPeers((shown) => shown ?? stored);
      const fresh = await api.request<OverallPeerReply>({ url: '/peerstats/overall' });
      if (current) setPeers(fresh);
      await cache.set(CACHE_KEY, fresh);
    }
    load().catch(() => undefined);
    return () => {
      current = false;
    };
  }, [api, cache, lastSyncAt]);

  return peers;
}
