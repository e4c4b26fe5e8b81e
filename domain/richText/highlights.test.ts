import fc from 'fast-check';
import { anchorMarks, applyTool } from './highlights';

const TEXT =
  'Dialysis restored full activity to the treated enzyme. Heat destroyed the activity for good.\n';
let nextId = 0;

function apply(marks, range, tool, text = TEXT) {
  const { add, remove } = applyTool(text, marks, range, tool);
  const kept = marks.filter((mark) => !remove.includes(mark.id));
  return [...kept, ...add.map((mark) => ({ ...mark, id: String(nextId++) }))].sort(
    (a, b) => a.start - b.start,
  );
}
const paint = (marks, words, tool) =>
  apply(marks, { start: TEXT.indexOf(words), end: TEXT.indexOf(words) + words.length }, tool);
const shown = (marks, text = TEXT) =>
  anchorMarks(text, marks).map(({ start, end, color }) => `${color}: ${text.slice(start, end)}`);

describe('applying a tool', () => {
  const yellow = paint([], 'restored full activity', 'yellow');

  it('joins marks of one color that touch, and no others', () => {
    expect(shown(paint(yellow, 'to the', 'yellow'))).toEqual([
      'yellow: restored full activity to the',
    ]);
    expect(shown(paint(yellow, 'treated', 'yellow'))).toHaveLength(2);
  });

  it('recolors just the words chosen', () => {
    expect(shown(paint(yellow, 'full', 'pink'))).toEqual([
      'yellow: restored',
      'pink: full',
      'yellow: activity',
    ]);
  });

  it('erases just the words chosen', () => {
    expect(shown(paint(yellow, 'full activity to', 'erase'))).toEqual(['yellow: restored']);
  });

  it('splits a mark that is too long to store', () => {
    const marks = apply([], { start: 0, end: 12_000 }, 'blue', 'x'.repeat(12_000));
    expect(marks.map((mark) => mark.quote.length)).toEqual([5000, 5000, 2000]);
  });

  it('leaves every letter in the one color it was last given', () => {
    const offset = fc.nat(TEXT.length);
    const strokes = fc.array(fc.tuple(offset, offset, fc.constantFrom('yellow', 'green', 'erase')));
    fc.assert(
      fc.property(strokes, (all) => {
        const expected = Array(TEXT.length).fill('');
        let marks = [];
        for (const [start, end, tool] of all.filter(([from, to]) => from < to)) {
          marks = apply(marks, { start, end }, tool);
          expected.fill(tool === 'erase' ? '' : tool, start, end);
        }
        const colorsAt = (at) =>
          marks
            .filter((mark) => mark.start <= at && at < mark.end)
            .map((mark) => mark.color)
            .join();
        const letters = [...TEXT.matchAll(/\S/g)].map((match) => match.index);
        expect(letters.map(colorsAt)).toEqual(letters.map((at) => expected[at]));
      }),
      { seed: 3, numRuns: 300 },
    );
  });
});

describe('after a content update', () => {
  const marks = paint([], 'activity', 'green');

  it('follows its words', () => {
    expect(anchorMarks(`The activity fell. ${TEXT}`, marks)[0].start).toBe(marks[0].start + 19);
  });

  it('survives a change on one side', () => {
    expect(shown(marks, TEXT.replace('full', 'nearly all'))).toEqual(['green: activity']);
  });

  it('hides when its words are rewritten', () => {
    expect(shown(marks, TEXT.replace('activity', 'function'))).toEqual([]);
  });

  it('never jumps to the same words in another sentence', () => {
    expect(shown(marks, TEXT.slice(TEXT.indexOf('Heat')))).toEqual([]);
    expect(shown(paint([], 'Dialysis', 'green'), 'Dialysis was not tried.\n')).toEqual([]);
  });
});
