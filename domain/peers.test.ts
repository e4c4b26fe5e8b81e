import { normal, logistic } from '../test/statistics';
import { seededRandom } from '../test/syntheticBank';
import { applyEdit, openSet } from './merge';
import {
  adjustCounts,
  compareOverall,
  compareWithPeers,
  firstAttempts,
  peerStatsOf,
  sigmaOf,
  spreadOf,
} from './peers';
import { scoreOf } from './sets';

/** A completed set over q0, q1, …: true is a right answer, false a wrong one, null an omission. */
function completed(results, id = 'set') {
  const questionIds = results.map((_, index) => `q${index}`);
  const edits = results.map((isCorrect, index) => ({
    entity: 'answer',
    questionId: questionIds[index],
    chosenIndex: isCorrect === null ? null : Number(!isCorrect),
    isCorrect,
    questionVersion: 1,
    updatedAt: 2,
  }));
  return [...edits, { entity: 'end', updatedAt: 3 }].reduce(
    (set, edit) => applyEdit(set, edit),
    openSet({ id, questionIds, createdAt: 1 }),
  );
}

const count = (questionId, attempts) => ({
  questionId,
  correct: 18,
  picks: [18, attempts - 18, 0, 0],
});
const peersOf = (...counts) => ({ stats: peerStatsOf(counts, []), sigma: 0.8 });

describe('the threshold', () => {
  it('gives no rates at 29 attempts, and rates at 30', () => {
    expect(peerStatsOf([count('q0', 29), count('q1', 30)], [])).toEqual([
      { questionId: 'q1', attempts: 30, percentCorrect: 60, pickRates: [0.6, 0.4, 0, 0] },
    ]);
  });

  it('never counts the student among the 30', () => {
    expect(peerStatsOf([count('q0', 30)], firstAttempts([completed([true])]))).toEqual([]);
  });

  it('compares a set on its qualifying questions when they are at least half of it', () => {
    const set = completed([true, null, true, true]);
    expect(compareWithPeers(set, peersOf(count('q0', 30), count('q1', 29)))).toBeNull();
    expect(compareWithPeers(set, peersOf(count('q0', 30), count('q1', 36)))).toMatchObject({
      compared: 2,
      correct: 1,
      peerPercent: 55,
    });
  });

  it('has no overall percentile without a qualifying question', () => {
    const own = firstAttempts([completed([true])]);
    expect(compareOverall(own, peersOf(count('q0', 29)))).toEqual({
      percentile: null,
      compared: 0,
    });
    expect(compareOverall(own, peersOf(count('q0', 30)))).toEqual({ percentile: 70, compared: 1 });
  });
});

it('picks the same first attempt from a tie, in whichever order the sets come', () => {
  const sets = [completed([true], 'a'), completed([false], 'b')];
  expect(firstAttempts(sets)).toEqual(firstAttempts([...sets].reverse()));
});

it('keeps the percentile from 1 to 99', () => {
  const peers = peersOf(...Array.from({ length: 59 }, (_, index) => count(`q${index}`, 30)));
  expect(compareWithPeers(completed(Array(59).fill(true)), peers).percentile).toBe(99);
  expect(compareWithPeers(completed(Array(59).fill(false)), peers).percentile).toBe(1);
});

it('starts sigma at 0.8, and one-question sets never move it', () => {
  expect(sigmaOf({ excess: 0, room: 0, sets: 0 })).toBe(0.8);
  expect(sigmaOf({ excess: 0.3, room: 0, sets: 500 })).toBe(0.8);
});

it.each([0.4, 0.8, 1.2])(
  'ranks 300 students on 59 questions within 3 points, at an ability spread of %f',
  (trueSigma) => {
    const random = seededRandom(20_270 * 7919);
    const easiness = Array.from({ length: 59 }, () => 0.5 + normal(random));
    const cohort = Array.from({ length: 300 }, () => {
      const ability = trueSigma * normal(random);
      const set = completed(easiness.map((ease) => random() < logistic(ease + ability)));
      return { set, own: firstAttempts([set]), score: scoreOf(set).correct };
    });
    const counts = adjustCounts(
      [],
      cohort.flatMap(({ own }) => own),
      [],
    );
    const totals = { excess: 0, room: 0, sets: cohort.length };
    for (const { set, own } of cohort) {
      const { excess, room } = spreadOf(set, own, peerStatsOf(counts, own));
      totals.excess += excess;
      totals.room += room;
    }
    const sigma = sigmaOf(totals);

    let error = 0;
    for (const student of cohort) {
      const others = cohort.filter((other) => other !== student);
      const beaten = others.reduce(
        (sum, other) => sum + (Math.sign(student.score - other.score) + 1) / 2,
        0,
      );
      const { percentile } = compareWithPeers(student.set, {
        stats: peerStatsOf(counts, student.own),
        sigma,
      });
      error += Math.abs(percentile - (100 * beaten) / others.length) / cohort.length;
    }
    expect(Math.abs(sigma - trueSigma)).toBeLessThan(0.15);
    expect(error).toBeLessThan(3);
  },
);
