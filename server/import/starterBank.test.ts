import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SECTION_FACTS, SECTIONS, TOPICS } from '@stemlark/domain/blueprint';
import { drawSet } from '@stemlark/domain/builder/draw';
import { poolOf, shuffleBank } from '@stemlark/domain/builder/pool';
import { fullSection } from '@stemlark/domain/builder/presets';
import { figureNamesIn } from '@stemlark/domain/richText/text';
import { seededRandom } from '../../test/syntheticBank';
import { balanceOf } from './balance';
import { ProblemLog } from './problems';
import { readBank } from './readBank';

const log = new ProblemLog();
const questions = await readBank(['content'], {}, log);
const entries = questions.map((question) => ({
  ...question,
  passageId: question.passage?.id ?? null,
}));

test('the starter bank reads cleanly, covers every topic and explains every question in full', () => {
  assert.deepEqual(log.problems, []);
  for (const { code } of TOPICS)
    assert.ok(questions.filter(({ topic }) => topic === code).length >= 6, code);
  for (const { id, passage, explanation } of questions) {
    assert.ok(explanation.takeaway && explanation.skillNote, id);
    assert.ok(figureNamesIn(explanation.reasoning).length > 0, id);
    assert.equal(explanation.choiceNotes.filter(Boolean).length, 3, id);
    assert.equal(explanation.evidence.length > 0, passage !== null, id);
  }
});

for (const section of SECTIONS) {
  test(`${section}: neither a letter nor a length gives the key away`, () => {
    const { letters, longest, shortest } = balanceOf(
      questions.filter((question) => question.section === section),
    );
    for (const share of letters) assert.ok(share >= 0.2 && share <= 0.3, String(letters));
    assert.ok(Math.max(longest, shortest) <= 0.33, `${longest}, ${shortest}`);
  });

  test(`${section}: Full section can be built twice with no repeat`, () => {
    const { examQuestions, examDiscrete } = SECTION_FACTS[section];
    const random = seededRandom(59);
    for (let round = 0; round < 20; round++) {
      const sets = [];
      while (sets.length < 2) {
        const pool = poolOf(shuffleBank(entries, random), new Map(), sets);
        const drawn = drawSet(pool, fullSection(pool, section));
        assert.equal(drawn.filter(({ passageId }) => !passageId).length, examDiscrete);
        sets.push({ status: 'not_started', questionIds: drawn.map(({ id }) => id) });
      }
      assert.equal(new Set(sets.flatMap((set) => set.questionIds)).size, 2 * examQuestions);
    }
  });
}
