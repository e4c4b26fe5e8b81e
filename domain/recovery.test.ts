import fc from 'fast-check';
import { applyChange } from './merge';
import { changesLost } from './recovery';
import { responseTo } from './sets';
import { workOn } from './sitting';

const creation = {
  entity: 'create',
  name: 'Set',
  questionIds: ['a', 'b'],
  mode: 'exam',
  timing: 'x1',
  timeLimitSec: 194,
  createdOn: 'mobile',
};
const questionId = fc.constantFrom(...creation.questionIds);
const markId = fc.constantFrom('h1', 'h2', 'h3');
const kind = (entity, fields = {}) => fc.record({ entity: fc.constant(entity), ...fields });
const answer = kind('answer', {
  questionId,
  chosenIndex: fc.option(fc.nat(3)),
  isCorrect: fc.boolean(),
  questionVersion: fc.constant(1),
});
const draft = fc.oneof(
  { arbitrary: answer, weight: 5 },
  kind('reveal', { questionId }),
  kind('flag', { questionId, flagged: fc.boolean() }),
  kind('strikes', { questionId, struck: fc.subarray([0, 1, 2, 3]) }),
  kind('time', { questionId, timeSpentSec: fc.nat(99), elapsedSec: fc.nat(99) }),
  kind('position', { currentIndex: fc.nat(1) }),
  kind('mode', { mode: fc.constantFrom('tutor', 'exam') }),
  kind('name', { name: fc.constantFrom('One', 'Two') }),
  kind('highlight', { highlight: fc.record({ id: markId }) }),
  kind('erase', { highlightId: markId }),
  kind('end'),
  kind('delete'),
);

/** All that the student can see of a set. */
const seen = (set) => ({
  ...set,
  updatedAt: null,
  responses: set.questionIds.map((id) => {
    const { flagged = false, timeSpentSec = 0 } = responseTo(set, id) ?? {};
    return { ...workOn(set, id), flagged, timeSpentSec };
  }),
});

test('a backup from any moment is made whole again, and a newer copy needs nothing', () => {
  const work = fc.array(draft, { maxLength: 30, size: 'max' });
  fc.assert(
    fc.property(work, fc.nat(30), (drafts, backedUp) => {
      const changes = [creation, ...drafts].map((each, index) => ({
        ...each,
        setId: 's',
        updatedAt: index + 1,
      }));
      const backup = changes.slice(0, backedUp).reduce(applyChange, undefined);
      const held = changes.reduce(applyChange, undefined);

      const mended = changesLost(held, backup).reduce(applyChange, backup);
      expect(seen(mended)).toEqual(seen(held));
      expect(changesLost(backup ?? held, held)).toEqual([]);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
