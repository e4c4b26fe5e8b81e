import type { PeerReply } from '@stemlark/domain/sync';
import { useEffect, useState } from 'react';
import { useStudy, useStudyActions } from './useStudy';

export interface SetPeers {
  peers: PeerReply | null;
  /** False until the server has answered or has been found out of reach. */
  settled: boolean;
}

/** Peer figures for a set's questions: the stored ones at once, then fresh ones where possible. */
export function useSetPeers(setId: string): SetPeers {
  const { content, store } = useStudyActions();
  const reachable = useStudy(({ online, sets }) => online && sets.has(setId));
  const [state, setState] = useState<SetPeers>({ peers: null, settled: false });

  useEffect(() => {
    const set = store.getState().sets.get(setId);
    if (!set) return;
    let current = true;
    void (async () => {
      const stored = await content.storedPeers(setId);
      if (current && stored) setState((was) => ({ ...was, peers: stored }));
      const peers = await content.freshPeers(set).catch(() => stored);
      if (current) setState({ peers, settled: true });
    })();
    return () => {
      current = false;
    };
  }, [content, store, setId, reachable]);

  return state;
}
