import assert from 'node:assert/strict';
import { it } from 'node:test';
import { checked, saved } from '../../../test/server/questionFiles';

function withKeys(keys, choices = 'red,green,blue,gray', options = {}) {
  const rows = keys.map((key, index) => `Question ${index}?,${choices},${key},Why`);
  return checked(
    saved(
      'q.csv',
      ['question,option1,option2,option3,option4,answer,explanation', ...rows].join('\n'),
    ),
    options,
  );
}

for (const [spelling, keys] of Object.entries({
  letters: ['a', '(B)', 'Option D'],
  'column names': ['option1', 'Option 2', 'option_4'],
  texts: ['red', 'Green', 'D. gray'],
  'numbers from 0': ['0', '1', '3'],
  'numbers from 1': ['1', '2.0', '4'],
})) {
  it(`reads keys written as ${spelling}`, async () => {
    assert.equal((await withKeys(keys)).keys, 'ABD');
  });
}

for (const [doubt, keys, choices, key, settled] of [
  ['there is neither a 0 nor a 4', ['1', '3'], undefined, '1-based', 'AC'],
  ['there are both a 0 and a 4', ['0', '0', '4'], undefined, '0-based', 'AA'],
  ['the choices are digits', ['2', '4'], '2,3,4,5', 'text', 'AC'],
  ['the choices are letters', ['A', 'B'], 'O,A,B,AB', 'letter', 'AB'],
]) {
  it(`stops and names the option when ${doubt}`, async () => {
    const stopped = await withKeys(keys, choices);
    assert.equal(stopped.keys, '');
    assert.match(stopped.errors, new RegExp(`ambiguous.*--key ${key}`));
    assert.equal((await withKeys(keys, choices, { key })).keys, settled);
  });
}

it('lets the whole file decide a key that could be a position or a text', async () => {
  assert.equal((await withKeys(['2', '8'], '2,4,6,8')).keys, 'AD');
  assert.equal((await withKeys(['2', '0', '1'], '2,4,6,8')).keys, 'CAB');
});

it('does not take a stray number among unreadable keys for a position', async () => {
  assert.match(
    (await withKeys(['4', 'crimson', 'navy'])).errors,
    /^file: Most keys name no choice/,
  );
});

it('strips letters from choices only when they run from A to D', async () => {
  const choicesOf = async (choices) => (await withKeys(['A'], choices)).questions[0].choices.join();
  assert.equal(
    await choicesOf('(A)fly,B. mouse,c) C. elegans,D: yeast'),
    'fly,mouse,C. elegans,yeast',
  );
  for (const species of ['E. coli,B. subtilis,C. elegans,D. rerio', 'fly,mouse,C. elegans,yeast']) {
    assert.equal(await choicesOf(species), species);
  }
});

it('does not take a blood type for a letter', async () => {
  const rows = ['B', 'C', 'D', 'B+', 'A-'].map((key) => `Which is ${key}?,B+,A-,O+,AB-,${key},Why`);
  const { keys, errors } = await checked(
    saved('q.csv', ['Question,A,B,C,D,Answer,Explanation', ...rows].join('\n')),
  );
  assert.equal(keys, 'BCD');
  assert.match(errors, /^row 5: The key "B\+" names no choice.*\nrow 6: The key "A-"/);
});

for (const [columns, agreeing, clashing] of [
  ['Correct option id,Answer text', 'B,green', 'B,blue'],
  ['Answer 1,Answer 2', 'B,', 'B,C'],
]) {
  it(`refuses a row in which ${columns} name different choices`, async () => {
    const rows = [agreeing, clashing].map(
      (key, at) => `Which ${at}?,red,green,blue,gray,${key},Why`,
    );
    const file = saved('q.csv', [`Question,A,B,C,D,${columns},Explanation`, ...rows].join('\n'));
    const { keys, errors } = await checked(file);
    assert.equal(keys, 'B');
    assert.match(errors, /^row 3: Both choice B and "\w+" are given as right.*--map key/);
    assert.equal((await checked(file, { map: [['key', columns.split(',')[0]]] })).keys, 'BB');
  });
}

it('refuses a flagged choice that is not the stated key', async () => {
  const options = [...'wxyz'].map((text) => ({ text, correct: text === 'w' }));
  const file = saved('q.json', JSON.stringify([{ question: 'Which?', options, answer: 'D' }]));
  assert.match((await checked(file)).errors, /Both choice A and "D"/);
});
