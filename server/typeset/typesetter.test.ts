import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createTypesetter } from './typesetter';

const tex = String.raw;
const typesetter = createTypesetter();
after(() => typesetter.close());

async function one(text) {
  const { math, errors } = await typesetter.typeset([text]);
  assert.deepEqual(errors, []);
  return Object.values(math)[0];
}

test('species and plain quantities become Unicode', async () => {
  assert.equal((await one(tex`$\ce{SO4^2-}$`)).text, 'SO₄²⁻');
  assert.equal((await one(tex`\(\ce{Ca^2+}\)`)).text, 'Ca²⁺');
  assert.equal((await one(tex`$1.8\times10^{-5}$`)).text, '1.8\u00A0×\u00A010⁻⁵');
});

test('what Unicode would garble is drawn, as path data alone', async () => {
  for (const source of [tex`$k_\text{cat}$`, tex`$\ce{^14_6C}$`, tex`$10^{0.5}$`, tex`$\frac12$`]) {
    const { pieces } = await one(source);
    assert.equal(pieces.length, 1, source);
    assert.match(pieces[0].glyphs, /^M[mlhvqtcsz\d .-]+$/i);
  }
});

test('a long chemical equation can break before each operator', async () => {
  assert.equal((await one(tex`$$\ce{C6H12O6 + 6O2 -> 6CO2 + 6H2O}$$`)).pieces.length, 4);
});

test('a bare line break stacks two lines', async () => {
  const [piece] = (await one(tex`$$a = 1 \\ b = 2$$`)).pieces;
  assert.ok(piece.height + piece.depth > 2000);
});

test('every formula has a spoken label', async () => {
  const labels = {
    [tex`$k_\text{cat}$`]: 'k sub cat',
    [tex`$\ce{SO4^2-}$`]: 'SO 4 2 minus',
    [tex`$E = mc^2$`]: 'E equals m c squared',
    [tex`$\sqrt{\frac{h}{g}}$`]: 'the square root of h over g, end root',
    [tex`$$\ce{A <=>[heat] B}$$`]: 'A is in equilibrium with, heat, B',
    [tex`$50% \times x$`]: '50 percent times x',
  };
  for (const [source, label] of Object.entries(labels))
    assert.equal((await one(source)).label, label);
});

test('a bad formula is named with its text, and the good ones are still typeset', async () => {
  const { math, errors } = await typesetter.typeset(['$x$', tex`$y$ and $\frac{1$`]);
  assert.deepEqual(Object.keys(math), ['I:x', 'I:y']);
  assert.deepEqual(errors, [{ textIndex: 1, tex: tex`\frac{1`, message: 'Missing close brace' }]);
});

test('links, definitions and oversized formulas are refused', async () => {
  const sources = [
    tex`\href{https://example.com}{x}`,
    tex`\mmlToken{mi}[href="https://example.com"]{x}`,
    tex`\def\a{b}\a`,
    tex`\DeclareMathOperator{\log}{no}`,
    tex`\begin{alignat}{3000000}a&b\end{alignat}`,
    tex`\rule{9999em}{1em}`,
    tex`\text{漢}`,
    'x+'.repeat(600) + 'x',
  ];
  const { math, errors } = await typesetter.typeset(sources.map((source) => `$${source}$`));
  assert.deepEqual(math, {});
  assert.equal(errors.length, sources.length);
});

test('a formula that overruns is stopped, and the worker is replaced for the next', async (t) => {
  const impatient = createTypesetter(1);
  t.after(() => impatient.close());
  const slow = (letter) => `$${tex`\frac{${letter}}{2}+`.repeat(80)}1$`;
  const { errors } = await impatient.typeset([slow('a'), slow('b')]);
  assert.deepEqual(
    errors.map((error) => error.message),
    Array(2).fill('This formula takes too long to typeset'),
  );
});

test('nothing more is typeset once the caller has run out of time', async () => {
  const { math, errors } = await typesetter.typeset(['$x$'], AbortSignal.abort());
  assert.deepEqual([math, errors.length], [{}, 1]);
});
