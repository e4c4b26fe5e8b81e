import { TOPIC_BY_CODE } from '../blueprint';
import { makeupOf, nameFor, prefillLike } from './contents';

const about = (...codes) =>
  codes.map((topic) => ({ topic, section: TOPIC_BY_CODE.get(topic).section }));

test.each([
  [['1A', '1A'], 'Proteins & enzymes'],
  [['1A', '1D'], 'Bio/Biochem mix'],
  [['1A', '4B'], 'Mixed science'],
  [['1A', 'Humanities'], 'Mixed practice'],
])('a set of %j is named "%s"', (codes, name) => {
  expect(nameFor(about(...codes), [])).toBe(name);
});

test('a name that is taken gets the next number', () => {
  expect(nameFor(about('1D'), ['Metabolism', 'Metabolism 2'])).toBe('Metabolism 3');
});

test('passages are counted once, and discrete questions each', () => {
  const entries = ['a', 'a', null, 'b', null, null].map((passageId) => ({ passageId }));
  expect(makeupOf(entries)).toEqual({ passages: 2, discrete: 3 });
});

test('another like a focused set keeps its topics, and another like a broad one its sections', () => {
  const set = { questionIds: ['a', 'b', 'c', 'd'], mode: 'exam', timing: 'x2' };
  const same = { sections: ['BioBiochem'], count: 4, mode: 'exam', timing: 'x2' };
  expect(prefillLike(set, about('1A', '1A', '1D', '1D'))).toEqual({
    ...same,
    topics: ['1A', '1D'],
  });
  expect(prefillLike(set, about('1A', '1B', '1C', '1D'))).toEqual(same);
});
