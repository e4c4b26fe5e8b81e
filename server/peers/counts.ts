import { CHOICE_LETTERS } from '@stemlark/domain/blueprint';
import {
  adjustCounts,
  peerStatsOf,
  sigmaOf,
  spreadOf,
  type FirstAttempt,
  type PeerCount,
} from '@stemlark/domain/peers';
import type { PracticeSet } from '@stemlark/domain/sets';
import { count, desc, sql, sum } from 'drizzle-orm';
import { isAnyOf } from '../db/bulk';
import type { Db } from '../db/connection';
import { peerCounts, scoreSpreads } from '../db/schema/peers';

const SETS_IN_SIGMA = 5000;

/** First attempts as the counters have them, and as they are to have them. */
interface Recount {
  before: readonly FirstAttempt[];
  after: readonly FirstAttempt[];
}

const SUMMED_PICKS = sql.raw(
  CHOICE_LETTERS.map(
    (_, index) => `peer_counts.picks[${index + 1}] + excluded.picks[${index + 1}]`,
  ).join(),
);

export function loadPeerCounts(db: Db, questionIds: readonly string[]): Promise<PeerCount[]> {
  return db.select().from(peerCounts).where(isAnyOf(peerCounts.questionId, questionIds));
}

/** One statement in question order, so that students who finish together can't deadlock. */
export async function shiftPeerCounts(tx: Db, { before, after }: Recount): Promise<void> {
  const shifts = adjustCounts([], after, before).filter(
    ({ correct, picks }) => correct !== 0 || picks.some(Boolean),
  );
  if (shifts.length === 0) return;
  await tx.execute(sql`
    insert into peer_counts (question_id, correct, picks)
    select * from jsonb_to_recordset(${JSON.stringify(shifts)})
      as shift("questionId" text, correct integer, picks integer[])
    order by "questionId"
    on conflict (question_id) do update
      set correct = peer_counts.correct + excluded.correct, picks = array[${SUMMED_PICKS}]`);
}

/** Called as a set completes, before its attempts reach the counters. */
export async function recordSpread(
  tx: Db,
  userId: string,
  set: PracticeSet,
  { before, after }: Recount,
): Promise<void> {
  const peers = peerStatsOf(await loadPeerCounts(tx, set.questionIds), before);
  const spread = spreadOf(set, after, peers);
  if (spread) await tx.insert(scoreSpreads).values({ userId, ...spread });
}

export async function loadSigma(db: Db): Promise<number> {
  const recent = db
    .select()
    .from(scoreSpreads)
    .orderBy(desc(scoreSpreads.id))
    .limit(SETS_IN_SIGMA)
    .as('recent');
  const [totals] = await db
    .select({ excess: sum(recent.excess), room: sum(recent.room), sets: count() })
    .from(recent);
  return sigmaOf({
    excess: Number(totals?.excess),
    room: Number(totals?.room),
    sets: totals?.sets ?? 0,
  });
}
