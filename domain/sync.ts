/** What the server replies when a device pushes and pulls. */
import type { User } from './auth';
import type { Passage, Question } from './content';
import type { PracticeSet, Response } from './sets';

export const MAX_BATCH_SIZE = 200;
export const MAX_REPORT_LENGTH = 2000;

export type ChangeResult = { clientSeq: number } & (
  | { outcome: 'applied' }
  /** At or below the writer's stored `clientSeq`: it was already received. */
  | { outcome: 'duplicate' }
  /** Something newer stands, or the set had ended. For an answer, this is what stands. */
  | { outcome: 'conflict'; response?: Response }
  /** It can never be applied. Said again, in place of "duplicate", if it is sent again. */
  | { outcome: 'invalid'; message: string }
);

/** `PUT /responses`: 409 when every change was a duplicate or a conflict, otherwise 200. */
export interface PushReply {
  results: ChangeResult[];
}

export function pushStatus(results: readonly ChangeResult[]): 200 | 409 {
  return results.every(({ outcome }) => outcome === 'duplicate' || outcome === 'conflict')
    ? 409
    : 200;
}

/** `GET /sets?since=CURSOR`: every set changed since then, whole, with tombstones. */
export interface PullReply {
  sets: PracticeSet[];
  cursor: number;
  /** Another page follows this cursor. */
  more: boolean;
  serverTime: number;
  bankRevision: number;
  user: User;
}

/** Other students' first attempts. Rates run from 0 to 1, `percentCorrect` from 0 to 100. */
export interface PeerStat {
  questionId: string;
  pickRates: number[];
  percentCorrect: number;
  attempts: number;
}

/** `GET /peerstats?ids=`: only the questions with enough attempts, and the spread of ability. */
export interface PeerReply {
  stats: PeerStat[];
  sigma: number;
}

/** `GET /peerstats/overall`: the student's first attempts against everyone else's. */
export interface OverallPeerReply {
  percentile: number | null;
  compared: number;
}

/** `GET /downloads/:setId`. */
export interface Bundle {
  questions: Question[];
  passages: Passage[];
  images: { hash: string; bytes: number }[];
  peers: PeerReply;
}
