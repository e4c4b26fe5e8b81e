import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { it } from 'node:test';
import { checked, saved } from '../../../test/server/questionFiles';

const fileWith = (fields) =>
  saved(
    'q.json',
    JSON.stringify([
      { question: 'Which?', options: [...'wxyz'], answer: 'A', explanation: 'Why', ...fields },
    ]),
  );
const shown = async (question, markup) =>
  (await checked(fileWith({ question }), { markup })).questions[0].stem;

it('leaves text that only looks like markup as it is', async () => {
  const texts = [
    '2*3*4',
    '> 5 mM',
    '# of moles',
    '~5 mM',
    '____',
    'pH<7',
    'a<b and c>d',
    '(R)-2-butanol',
    '10³ µm',
    '$5 or $9',
    '$\\frac{1}{2}$',
    '![](fig:x)',
    '1. one\n- two\n\n| a | b |',
  ];
  for (const text of texts) assert.equal(await shown(text), text);
});

it('keeps the meaning of HTML and drops its scripts', async () => {
  for (const [html, text] of [
    ['<p>Ca<sup>2+</sup> &amp; H<sub>2</sub>O</p><p>10<sup>-5</sup></p>', 'Ca²⁺ & H₂O\n\n10⁻⁵'],
    ['k<sub>cat</sub> when a<b and c>d', 'k_{\\text{cat}} when a<b and c>d'],
    ['I. <b>(one)</b>s<br>II. 2*3<script>alert(1)</script>', 'I. (one)s\nII. 2*3'],
    ['<ol type="I"><li>one</li><li>two</li></ol>', 'I. one\n\nII. two'],
    ['<table><tr><th>x</th><th>y</th></tr><tr><td>1</td><td>2</td></tr></table>', 'x\ty\n1\t2'],
  ]) {
    assert.equal(await shown(html), text);
    assert.equal(await shown(html, 'plain'), html);
  }
});

it('takes $ for math only where the editor says so', async () => {
  const question = 'Is $\\frac{1}{2}$ of *it* $5 or $9?';
  assert.match((await checked(fileWith({ question }))).warnings, /--markup math/);
  assert.equal(await shown(question, 'math'), 'Is \\frac{1}{2} of *it* $5 or $9?');
  assert.equal(await shown('Is *it* $5?', 'markdown'), 'Is it $5?');
});

it('takes images from beside the file, and names the record whose image is missing', async () => {
  const file = fileWith({ explanation_image: 'dot.svg' });
  assert.match((await checked(file)).errors, /^record 1: .*no image at "dot.svg"/);
  writeFileSync(
    path.join(file, '../dot.svg'),
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 9 9"/>',
  );
  const { errors, questions } = await checked(file);
  assert.deepEqual([errors, questions[0].explanationImages], ['', ['dot.svg']]);
});
