import assert from 'node:assert/strict';
import { it } from 'node:test';
import { escapeMarkdown, plainText } from '@stemlark/domain/richText/text';
import { shownText } from './shownText';

it('agrees with the parser on Markdown and on escaped text', () => {
  const texts = [
    '2*3*4',
    '> 5 mM',
    '$\\frac{1}{2}$',
    '\\(x\\)',
    '1. one\n- two\n\n| a |',
    '![](fig:x)',
    '&amp; pH<7',
  ];
  for (const text of [...texts, ...texts.map(escapeMarkdown)])
    assert.equal(shownText(text), plainText(text));
});
