import assert from 'node:assert/strict';
import { truncateSync } from 'node:fs';
import { it } from 'node:test';
import { checked, fixture, saved } from '../../test/server/questionFiles';

const yaml = fixture('passage.yaml');

it('reads the bank’s own format, with numbers as they were typed', async () => {
  const { questions, errors, warnings } = await checked(saved('q.yaml', yaml));
  assert.equal(errors + warnings, '');
  assert.deepEqual(questions[0], {
    id: 'cart-1',
    section: 'ChemPhys',
    topic: '4A',
    reasoningSkill: 2,
    passageId: 'cart',
    stem: "What is the cart's mean speed, in m/s?",
    choices: ['-2.50', '2.50', '1e1', '=0'],
    correctIndex: 1,
    explanation:
      'Mean speed is distance over time.\n\n5 m in 2 s is 2.5 m/s.\n\nSpeed is never negative.',
    explanationImages: ['ramp'],
  });
});

for (const [fault, from, to, message] of [
  [
    'a quote that is not in the passage',
    '[covers 5',
    '[covers 6',
    /^cart-1: The evidence "covers 6/,
  ],
  ['a bad formula', '2.5 m/s.', '$\\frac{5}$', /^cart-1: The formula/],
  ['a bad figure', '@blue', '@bleu', /^cart: Figure ramp .*@bleu.*\ncart-1: Figure ramp/],
  ['an undefined figure', '  ramp:', '  slope:', /^cart: Figure ramp: This file defines no/],
  ['a repeated id', 'id: cart-2', 'id: cart-1', /^cart-1: The id "cart-1" is also used/],
  ['a topic of another section', 'topic: 4A', 'topic: 1A', /^cart-1: Topic 1A belongs to Bio/],
  ['a fifth choice', 'A: Gravity', 'E: Lift, A: Gravity', /^cart-2: choices: .*"E"/],
  ['a misspelled field', 'takeaway', 'takeway', /^cart-1: explanation: .*"takeway"/],
  ['broken YAML', 'stem: Which', 'stem: Hint: which', /^file: .*line 34/],
]) {
  it(`names the record with ${fault}`, async () => {
    assert.match(
      (
        await checked(
          saved(
            'q.yaml',
            yaml.replace(from, () => to),
          ),
        )
      ).errors,
      message,
    );
  });
}

it('warns of duplicates, lopsided keys and long keys, but not of a shared stem', async () => {
  const rows = [0, 0, 1, 2, 3, 4, 5, 6].map((n) => `Which?,the longest ${n},x,y,z,A,Why`);
  const { questions, errors, warnings } = await checked(
    saved('q.csv', ['Question,A,B,C,D,Answer,Explanation', ...rows].join('\n')),
  );
  assert.deepEqual([errors, new Set(questions.map(({ id }) => id)).size], ['', 8]);
  assert.match(
    warnings,
    /^file: .*A is the key of 100%.*\nfile: .*longest choice scores 100%.*\nrow 3: .*duplicate of row 2.*$/,
  );
});

it('refuses files that are missing, empty, too large or of another kind', async () => {
  const huge = saved('q.csv', '');
  assert.match((await checked(huge)).errors, /holds no questions/);
  truncateSync(huge, 101 * 2 ** 20);
  assert.match((await checked(huge)).errors, /limit of 100 MB/);
  assert.match((await checked(`${huge}.gone`)).errors, /no such file/);
  assert.match((await checked(saved('q.xls', 'old'))).errors, /Save it as XLSX/);
  assert.match((await checked(saved('q.xlsx', 'junk'))).errors, /damaged/);
});
