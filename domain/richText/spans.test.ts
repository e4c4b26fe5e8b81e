import { parseRichText } from './parse';
import { toWords } from './spans';

const words = (source) =>
  toWords(parseRichText(source).blocks[0].runs, []).map((word) =>
    word.spans
      .map((span) => span.text)
      .join('')
      .replace(/\s/g, ' '),
  );

it('keeps punctuation with its word, across styles and formulas', () => {
  expect(words('The **rate** ($k$), *un*changed.')).toEqual([
    'The ',
    'rate ',
    '(\uFFFC), ',
    'unchanged.',
  ]);
});

it('never parts a number from its unit', () => {
  expect(words('At 37 °C, 2 mice and 1.0 × 10⁻⁴ mol')).toEqual([
    'At ',
    '37 °C, ',
    '2 ',
    'mice ',
    'and ',
    '1.0 × 10⁻⁴ mol',
  ]);
});
