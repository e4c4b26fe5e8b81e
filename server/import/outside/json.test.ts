import assert from 'node:assert/strict';
import { it } from 'node:test';
import { checked, saved } from '../../../test/server/questionFiles';

const choices = ['ant', 'bee', 'cow', 'doe'];
const plain = { question: 'Which?', options: choices, answer: 'C', explanation: 'Why' };
const lettered = choices.map((text, index) => ({ key: 'ABCD'[index], text }));
const read = (value) => checked(saved('q.json', JSON.stringify(value)));

for (const [shape, value] of Object.entries({
  'a list': [plain],
  'a wrapped list': { title: 'Animals', data: { questions: [plain] } },
  'records by name': { first: plain },
  'lettered choices out of order': [{ ...plain, options: lettered.toReversed() }],
  'choices by letter': [{ ...plain, options: { A: 'ant', B: 'bee', C: 'cow', D: 'doe' } }],
  'a flagged choice': [
    { text: 'Which?', answers: choices.map((text) => ({ text, isCorrect: text === 'cow' })) },
  ],
  'a nested question': [{ question: { stem: 'Which?', choices: lettered }, answerKey: 'C' }],
  'an answer and its distractors': [
    { question: 'Which?', correct_answer: 'cow', incorrect_answers: ['doe', 'ant', 'bee'] },
  ],
  'a question with steps of its own': [{ ...plain, subquestions: [plain] }],
})) {
  it(`reads ${shape}`, async () => {
    const { questions, keys } = await read(value);
    assert.deepEqual([keys, questions[0].stem, questions[0].choices], ['C', 'Which?', choices]);
  });
}

it('reads JSON Lines in a .json file, and names a broken line', async () => {
  const line = JSON.stringify(plain);
  const { keys, errors } = await checked(
    saved('q.json', `${line}\n{"question":\n\n${line}\n{"note":1}`),
  );
  assert.equal(keys, 'CC');
  assert.match(errors, /^line 2: The JSON cannot be read.*\nline 5: It has no question/);
});

it('reads passages that hold their questions, or that questions name', async () => {
  const passage = { id: 'farm', section: 'B/B', body: 'On a farm.' };
  for (const value of [
    [{ ...passage, questions: [plain] }],
    { passages: [passage], questions: [{ ...plain, passageId: 'farm' }] },
  ]) {
    const { passages, questions, errors } = await read(value);
    assert.deepEqual(
      [errors, questions[0].passageId, passages],
      ['', 'farm', [{ ...passage, section: 'BioBiochem' }]],
    );
  }
});

it('refuses deep nesting, and characters that cannot be stored', async () => {
  assert.match(
    (await checked(saved('q.json', '['.repeat(1e5) + ']'.repeat(1e5)))).errors,
    /limit of 20/,
  );
  assert.match((await read([{ ...plain, question: 'Half \ud83d?' }])).errors, /broken character/);
});
