/** How a student is compared with others, from per-question rates of first attempts. */
import { CHOICE_LETTERS } from './blueprint';
import { buildHistory, type Attempt } from './history';
import { outcomeOf, responseTo, type PracticeSet } from './sets';
import type { OverallPeerReply, PeerReply, PeerStat } from './sync';

/** Other students' first attempts that a question needs before its rates are shown. */
const PEER_THRESHOLD = 30;

/** Nine equally likely abilities, with mean 0 and variance 1. */
const ABILITIES = [-1.711, -1.039, -0.633, -0.303, 0, 0.303, 0.633, 1.039, 1.711];
const STARTING_SIGMA = 0.8;
const SETS_TO_MEASURE_SIGMA = 30;
/** The estimate's cost grows with the square of the number of questions. */
const MOST_COMPARED = 1000;

export interface FirstAttempt extends Attempt {
  questionId: string;
  chosenIndex: number;
}

export interface PeerCount {
  questionId: string;
  correct: number;
  /** First attempts at each choice. */
  picks: number[];
}

/** How far scores fall from what independent questions would give, and how far they could. */
export interface Spread {
  excess: number;
  room: number;
}

export interface PeerComparison {
  /** An estimate, from 1 to 99. */
  percentile: number;
  /** The questions with enough peer attempts, and how many of them the student got right. */
  compared: number;
  correct: number;
  /** The peers' average on those same questions, from 0 to 100. */
  peerPercent: number;
}

const sum = (values: readonly number[]): number => values.reduce((a, b) => a + b, 0);
const mean = (values: readonly number[]): number => sum(values) / values.length;
const clamp = (value: number, low: number, high: number): number =>
  Math.min(high, Math.max(low, value));

/** One student's first attempts. Sets go by id, so that a tie falls the same way every time. */
export function firstAttempts(sets: readonly PracticeSet[]): FirstAttempt[] {
  const history = buildHistory([...sets].sort((a, b) => (a.id < b.id ? -1 : 1)));
  return sets.flatMap((set) =>
    set.responses.flatMap(({ questionId, chosenIndex }) => {
      const first = history.get(questionId)?.first;
      return first?.setId === set.id && chosenIndex !== null
        ? [{ ...first, questionId, chosenIndex }]
        : [];
    }),
  );
}

/** The counts with some attempts added and others taken away. */
export function adjustCounts(
  counts: readonly PeerCount[],
  added: readonly FirstAttempt[],
  removed: readonly FirstAttempt[],
): PeerCount[] {
  const byId = new Map(counts.map((count) => [count.questionId, count]));
  const shift = ({ questionId, correct, chosenIndex }: FirstAttempt, step: number): void => {
    const was = byId.get(questionId);
    byId.set(questionId, {
      questionId,
      correct: (was?.correct ?? 0) + (correct ? step : 0),
      picks: CHOICE_LETTERS.map(
        (_, index) => (was?.picks[index] ?? 0) + (index === chosenIndex ? step : 0),
      ),
    });
  };
  for (const attempt of added) shift(attempt, 1);
  for (const attempt of removed) shift(attempt, -1);
  return [...byId.values()];
}

/** Everyone's counts less the student's own, as rates, for the questions that reach the threshold. */
export function peerStatsOf(
  counts: readonly PeerCount[],
  own: readonly FirstAttempt[],
): PeerStat[] {
  return adjustCounts(counts, [], own).flatMap(({ questionId, correct, picks }) => {
    const attempts = sum(picks);
    if (attempts < PEER_THRESHOLD) return [];
    const pickRates = picks.map((picked) => picked / attempts);
    return [{ questionId, attempts, pickRates, percentCorrect: (100 * correct) / attempts }];
  });
}

/** Pulled a little toward 60%, so that no question is certain or impossible. */
function smoothedRate({ attempts, percentCorrect }: PeerStat): number {
  return ((percentCorrect * attempts) / 100 + 1.2) / (attempts + 2);
}

function chanceAt(easiness: number, ability: number, sigma: number): number {
  return 1 / (1 + Math.exp(-easiness - sigma * ability));
}

/** The easiness at which the nine abilities average `rate`, by bisection. */
function easinessFor(rate: number, sigma: number): number {
  let [low, high] = [-20, 20];
  while (high - low > 1e-4) {
    const middle = (low + high) / 2;
    if (mean(ABILITIES.map((ability) => chanceAt(middle, ability, sigma))) < rate) low = middle;
    else high = middle;
  }
  return low;
}

/** The chance of a lower total plus half the chance of an equal one (Poisson-binomial). */
function shareBelow(chances: readonly number[], score: number): number {
  const totals = [1, ...new Array<number>(score).fill(0)];
  for (const chance of chances) {
    let lower = 0;
    totals.forEach((same, total) => {
      totals[total] = same * (1 - chance) + lower * chance;
      lower = same;
    });
  }
  return sum(totals) - (totals[score] ?? 0) / 2;
}

/**
 * Nobody else took this very set, so the peers' scores are modeled. Strong students are strong
 * throughout, which spreads scores wider than independent questions would: `sigma` says how much.
 */
function estimatePercentile(stats: readonly PeerStat[], score: number, sigma: number): number {
  const easinesses = stats.map((stat) => easinessFor(smoothedRate(stat), sigma));
  const shares = ABILITIES.map((ability) =>
    shareBelow(
      easinesses.map((easiness) => chanceAt(easiness, ability, sigma)),
      score,
    ),
  );
  return clamp(Math.round(100 * mean(shares)), 1, 99);
}

function coversHalf(stats: readonly PeerStat[], set: PracticeSet): boolean {
  return stats.length * 2 >= set.questionIds.length;
}

/** Null when fewer than half of the set's questions have enough peer attempts. */
export function compareWithPeers(set: PracticeSet, peers: PeerReply): PeerComparison | null {
  const stats = peers.stats.filter((stat) => set.questionIds.includes(stat.questionId));
  if (!coversHalf(stats, set)) return null;
  const correct = stats.filter(
    (stat) => outcomeOf(responseTo(set, stat.questionId)) === 'correct',
  ).length;
  return {
    percentile: estimatePercentile(stats, correct, peers.sigma),
    compared: stats.length,
    correct,
    peerPercent: mean(stats.map((stat) => stat.percentCorrect)),
  };
}

/** The latest of these attempts that have peer rates: those rates, and the score on them. */
function scoreAgainst(
  attempts: readonly FirstAttempt[],
  peers: readonly PeerStat[],
): { stats: PeerStat[]; score: number } {
  const byId = new Map(peers.map((stat) => [stat.questionId, stat]));
  const rated = attempts
    .filter(({ questionId }) => byId.has(questionId))
    .sort((a, b) => b.at - a.at)
    .slice(0, MOST_COMPARED);
  return {
    stats: rated.flatMap(({ questionId }) => byId.get(questionId) ?? []),
    score: rated.filter(({ correct }) => correct).length,
  };
}

export function compareOverall(own: readonly FirstAttempt[], peers: PeerReply): OverallPeerReply {
  const { stats, score } = scoreAgainst(own, peers.stats);
  const compared = stats.length;
  return { compared, percentile: compared ? estimatePercentile(stats, score, peers.sigma) : null };
}

/** What a completed set tells of the spread. Repeats and omissions tell nothing of ability. */
export function spreadOf(
  set: PracticeSet,
  own: readonly FirstAttempt[],
  peers: readonly PeerStat[],
): Spread | null {
  const { stats, score } = scoreAgainst(
    own.filter(({ setId }) => setId === set.id),
    peers,
  );
  if (!coversHalf(stats, set)) return null;
  const rates = stats.map(smoothedRate);
  const variances = rates.map((rate) => rate * (1 - rate));
  return {
    excess: (score - sum(rates)) ** 2 - sum(variances),
    room: sum(variances.map(Math.sqrt)) ** 2 - sum(variances),
  };
}

/** The spread of ability, in logits, from the summed spreads of so many sets. */
export function sigmaOf({ excess, room, sets }: Spread & { sets: number }): number {
  if (sets < SETS_TO_MEASURE_SIGMA || room < 1) return STARTING_SIGMA;
  const correlation = clamp(excess / room, 0.01, 0.4);
  return 2.3 * Math.sqrt(correlation / (1 - correlation));
}
