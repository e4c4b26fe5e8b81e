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
  'an empty answer beside a label': [{ ...plain, answer: null, label: 'C' }],
  'a record key beside the answer': [{ key: 'farm-1', ...plain }],
  'a list of answers beside the options': [
    { question: 'Which?', options: choices, answers: ['C'] },
  ],
  'notes on distractors beside the options': [
    { ...plain, distractors: { A: 'No', B: 'Nor', D: 'Never' } },
  ],
  'a table stored by column': {
    question: { 7: 'Which?' },
    options: { 7: choices },
    answer: { 7: 'C' },
  },
  'choices between semicolons': [{ ...plain, options: 'ant; bee; cow; doe' }],
  'choices between commas': [{ ...plain, options: 'ant,bee,cow,doe', answer: 'cow' }],
  'lettered choices on one line': [{ ...plain, options: 'a ) ant , b ) bee , c ) cow , d ) doe' }],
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

it('does not split choices at commas that may be their own', async () => {
  assert.match((await read([{ ...plain, options: '1,000, 2,000' }])).errors, /this has 1/);
});

it("reads a passage's stems, choices and keys from three lists, in a .txt file", async () => {
  const { questions, keys, passages } = await checked(
    saved(
      'q.txt',
      JSON.stringify({
        answers: ['C', 'A'],
        options: [choices, choices.toReversed()],
        questions: ['Which moos?', 'Which leaps?'],
        article: 'On a farm.',
        id: 'farm',
      }),
    ),
  );
  assert.deepEqual([keys, passages[0].body], ['CA', 'On a farm.']);
  assert.deepEqual(
    questions.map((each) => [each.passageId, each.stem, each.choices[0]]),
    [
      ['farm', 'Which moos?', 'ant'],
      ['farm', 'Which leaps?', 'doe'],
    ],
  );
});

for (const [shape, value] of Object.entries({
  'a text before the question': [{ text: 'On a farm.\nAt dawn.', ...plain }],
  'a list of paragraphs': [{ paragraphs: ['On a farm.', 'At dawn.'], questions: [plain] }],
  'an object': [{ passage: { paragraphs: ['On a farm.', 'At dawn.'] }, ...plain }],
  'a name': {
    passages: [{ id: 'farm', text: 'On a farm.\nAt dawn.' }],
    questions: [{ passage: 'farm', ...plain }],
  },
})) {
  it(`finds a passage that is given as ${shape}`, async () => {
    const { passages, errors } = await read(value);
    assert.deepEqual([errors, passages.map(({ body }) => body)], ['', ['On a farm.\nAt dawn.']]);
  });
}

it('names the parts of a passage or question that it leaves out', async () => {
  const question = { ...plain, image: { svg: '<svg/>' } };
  const { warnings } = await read([{ passage: 'On a farm.', table: [[1]], questions: [question] }]);
  assert.match(warnings, /Not imported: "image", "table"/);
});

it('finds an explanation in a nested object, and its other fields by --map', async () => {
  const meta = { solution: 'Cows moo.', unit: '2B' };
  const file = saved('q.json', JSON.stringify([{ ...plain, explanation: undefined, meta }]));
  assert.match((await checked(file)).warnings, /Not imported: "meta.unit"/);
  const [{ explanation, topic }] = (await checked(file, { map: [['topic', 'meta.unit']] }))
    .questions;
  assert.deepEqual([explanation, topic], ['Cows moo.', '2B']);
});

it('reaches into a known field by --map', async () => {
  const file = saved('q.json', JSON.stringify([{ ...plain, answer: { first: 'A', final: 'C' } }]));
  assert.equal((await checked(file, { map: [['key', 'answer.final']] })).keys, 'C');
});

it("looks for a choice's image", async () => {
  const options = lettered.with(0, { ...lettered[0], image: 'ant.png' });
  assert.match((await read([{ ...plain, options }])).errors, /no image at "ant.png"/);
});

it('gives an id that the bank cannot hold a stand-in that outlasts a rewording', async () => {
  const idOf = async (id, question) => {
    const { questions, errors } = await read([{ ...plain, id, question }]);
    assert.equal(errors, '');
    return questions[0].id;
  };
  assert.equal(await idOf('farm##1', 'Which?'), await idOf('farm##1', 'Which moos?'));
  assert.notEqual(await idOf('farm##1', 'Which?'), await idOf('farm##2', 'Which?'));
});

it('refuses deep nesting, and characters that cannot be stored', async () => {
  assert.match(
    (await checked(saved('q.json', '['.repeat(1e5) + ']'.repeat(1e5)))).errors,
    /limit of 20/,
  );
  assert.match((await read([{ ...plain, question: 'Half \ud83d?' }])).errors, /broken character/);
});
