import { answeredStat, seededRandom, syntheticCatalog } from '../../test/syntheticBank';
import { CONCEPTS, SECTION_FACTS, SECTIONS } from '../blueprint';
import { makeupOf } from './contents';
import { drawSet } from './draw';
import { planFrom } from './plan';
import { poolOf, shuffleBank } from './pool';
import { fullSection, onePassage, quickTen, redoMisses } from './presets';

const catalog = syntheticCatalog(3000, seededRandom(7));
const plan = planFrom({}, { mode: 'exam', timing: 'x15' }, 'mobile');

function poolWith(answered = [], entries = catalog) {
  const history = new Map(answered.map(({ id }) => [id, answeredStat(false)]));
  return poolOf(shuffleBank(entries, seededRandom(8)), history, []);
}

test.each(SECTIONS)(
  'a full %s section has the exam’s count, passage mix and weights',
  (section) => {
    const pool = poolWith();
    const drawn = drawSet(pool, fullSection(pool, section));
    const { examQuestions, examDiscrete } = SECTION_FACTS[section];

    expect(drawn).toHaveLength(examQuestions);
    expect(makeupOf(drawn).discrete).toBe(examDiscrete);
    for (const concept of CONCEPTS.filter((each) => each.section === section)) {
      const got = drawn.filter((entry) => entry.topic in concept.topics).length;
      expect(Math.abs(got - concept.share * examQuestions)).toBeLessThanOrEqual(3.5);
    }
  },
);

test('a full section takes all of a pool that is too small, used questions too', () => {
  const few = catalog.filter((entry) => entry.section === 'PsychSoc').slice(0, 30);
  const pool = poolWith(few.slice(0, 5), few);
  expect(drawSet(pool, fullSection(pool, 'PsychSoc'))).toHaveLength(30);
});

test('One passage is a whole passage, though most have been started', () => {
  const pool = poolWith(catalog.filter((_, index) => index % 5 === 0));
  const drawn = drawSet(pool, onePassage(pool, plan));
  expect(drawn).toEqual(catalog.filter((entry) => entry.passageId === drawn[0].passageId));
});

test('Redo my misses is every miss and nothing else', () => {
  const misses = catalog.filter((_, index) => index % 200 === 0);
  const pool = poolWith(misses);
  expect(new Set(drawSet(pool, redoMisses(pool, plan)))).toEqual(new Set(misses));
});

test('Quick 10 keeps the chosen sections and timing, and drops the other filters', () => {
  const narrow = {
    ...plan,
    sections: ['CARS'],
    topics: ['Humanities'],
    source: 'flagged',
    count: 3,
  };
  expect(quickTen(poolWith(), narrow)).toEqual({ ...plan, sections: ['CARS'], count: 10 });
});
