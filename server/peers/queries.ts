import {
  compareOverall,
  firstAttempts,
  peerStatsOf,
  type FirstAttempt,
} from '@stemlark/domain/peers';
import type { OverallPeerReply, PeerReply } from '@stemlark/domain/sync';
import { inSnapshot, type Db } from '../db/connection';
import { loadHistorySets } from '../sync/setStore';
import { loadPeerCounts, loadSigma } from './counts';

async function peersBeside(db: Db, own: FirstAttempt[], questionIds: string[]): Promise<PeerReply> {
  return {
    stats: peerStatsOf(await loadPeerCounts(db, questionIds), own),
    sigma: await loadSigma(db),
  };
}

export function loadPeers(db: Db, userId: string, questionIds: string[]): Promise<PeerReply> {
  return inSnapshot(db, async (tx) => {
    const own = firstAttempts(await loadHistorySets(tx, userId, questionIds));
    return peersBeside(tx, own, questionIds);
  });
}

export function loadOverall(db: Db, userId: string): Promise<OverallPeerReply> {
  return inSnapshot(db, async (tx) => {
    const own = firstAttempts(await loadHistorySets(tx, userId));
    const questionIds = own.map(({ questionId }) => questionId);
    return compareOverall(own, await peersBeside(tx, own, questionIds));
  });
}
