import fc from 'fast-check';
import { locateEvidence } from './evidence';
import { parseRichText } from './parse';
import { escapeMarkdown, figureNamesIn, formulasIn, plainText } from './text';

const tex = String.raw;
const types = (source) => parseRichText(source).blocks.map((block) => block.type);

describe('science text', () => {
  it.each([
    '(R)-2-butanol',
    '(C) is wrong',
    "5'-ATG-3'",
    '[S](mM)',
    'pH<7',
    '> 5 mM',
    '- 3',
    '1.',
    '# of moles',
    '---',
    '2*3*4',
    'Ca²⁺ and SO₄²⁻',
    'costs $5 or $10',
    'from $5-$10',
    '<script>alert(1)</script>',
    '[a](https://example.com)',
    '![a](https://example.com/a.png)',
  ])('%s is one paragraph, unchanged', (source) => {
    expect(types(`${source}\n`)).toEqual(['paragraph']);
    expect(plainText(source)).toBe(source);
  });
});

describe('formulas and figures', () => {
  it('reads all four delimiters', () => {
    expect(formulasIn(tex`$a$, \(b\), $$c$$ and \[ d \] for \$5`)).toEqual([
      { tex: 'a', display: false },
      { tex: 'b', display: false },
      { tex: 'c', display: true },
      { tex: 'd', display: true },
    ]);
  });

  it('keeps a formula whole when its lines look like a list', () => {
    expect(formulasIn('So:\n\\[\na\n- b\n\\]\nDone')).toEqual([{ tex: 'a\n- b', display: true }]);
    expect(formulasIn('1. So:\n   $$\n   a\n   + b\n   $$\n2. Done')[0].tex).toBe('a\n+ b');
  });

  it('lifts figures and display formulas out of a paragraph', () => {
    const source = 'See ![](fig:curve) and $$x$$ ![](fig:curve)';
    expect(types(source)).toEqual(['paragraph', 'figure', 'paragraph', 'formula', 'figure']);
    expect(figureNamesIn(source)).toEqual(['curve']);
    expect(plainText(source)).toBe('See\n\nand\n\nx');
  });
});

// Stored highlights index this text, so a change here moves every student's marks.
it('counts offsets in the words alone', () => {
  const source =
    'A **bold** $x^2$\nword.\n\n| a | *b* |\n| - | - |\n| 1 | 2 |\n\n![](fig:f)\n\n- item';
  expect(parseRichText(source).text).toBe('A bold \uFFFC word.\na\nb\n1\n2\n\uFFFC\nitem\n');
});

it('shows escaped outside text exactly as it was, line breaks included', () => {
  const bit = fc.constantFrom(
    ...'\\`*_$|&;#![]()<>-+~=:.1a ',
    '&amp;',
    '&#35;',
    '![](fig:a)',
    '---',
    '1. ',
  );
  const line = fc
    .array(bit, { minLength: 1 })
    .map((bits) => bits.join('').trim())
    .filter(Boolean);
  const paragraph = fc.array(line, { minLength: 1, maxLength: 3 }).map((lines) => lines.join('\n'));
  fc.assert(
    fc.property(fc.array(paragraph, { minLength: 1, maxLength: 3 }), (paragraphs) => {
      const text = paragraphs.join('\n\n');
      expect(plainText(escapeMarkdown(text))).toBe(text);
    }),
    { seed: 7, numRuns: 3000 },
  );
});

describe('evidence', () => {
  const passage =
    'The enzyme’s *active*\nsite binds $K_m$ well.\n\n| a |\n| - |\n| 1 |\n\n**Table 1** Rates\n\n![](fig:f)';
  const found = (entry) => {
    const range = locateEvidence(passage, entry);
    return range && parseRichText(passage).text.slice(range.start, range.end);
  };

  it('finds a quote with or without its markup', () => {
    expect(found("enzyme's active site")).toBe('enzyme’s active site');
    expect(found('*active* site binds $K_m$')).toBe('active site binds \uFFFC');
  });

  it('finds tables and figures by number', () => {
    expect([found('Table 1'), found('Figure 1')]).toEqual(['a\n1\n', '\uFFFC\n']);
  });

  it('finds nothing that is not there', () => {
    expect(['Table 2', 'inactive site', ''].map(found)).toEqual([null, null, null]);
  });
});
