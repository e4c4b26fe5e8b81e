import fc from 'fast-check';
import { answeredStat, seededRandom, syntheticCatalog } from '../../test/syntheticBank';
import { SECTIONS, SKILL_KEYS, TOPICS } from '../blueprint';
import { TIMINGS } from '../sets';
import { timeLimitSec } from '../timing';
import { availableCount, nearestWithQuestions } from './counts';
import { drawSet } from './draw';
import { FORMATS, NO_FILTERS, SOURCES } from './plan';
import { poolOf, shuffleBank } from './pool';

const topics = SECTIONS.flatMap((section) =>
  TOPICS.filter((topic) => topic.section === section).slice(0, 2),
);

const anyQuestion = fc.record({
  otherTopic: fc.boolean(),
  skill: fc.nat(11),
  baseSeconds: fc.integer({ min: 30, max: 180 }),
  retired: fc.nat(19).map((roll) => roll === 7),
  inOpenSet: fc.nat(9).map((roll) => roll === 7),
  stat: fc.constantFrom(
    undefined,
    undefined,
    undefined,
    undefined,
    answeredStat(true),
    answeredStat(false),
    answeredStat(false, true),
    { ...answeredStat(false), lastCorrect: null, first: null },
    { ...answeredStat(false, true), used: false, lastCorrect: null, first: null },
  ),
});

const anyBank = fc
  .array(
    fc.record({
      section: fc.nat(3),
      passage: fc.boolean(),
      questions: fc.array(anyQuestion, { minLength: 3, maxLength: 7 }),
    }),
    { maxLength: 50, size: 'max' },
  )
  .map((units) =>
    units.flatMap(({ section, passage, questions }, unit) =>
      questions.slice(0, passage ? 7 : 1).map((question, index) => ({
        ...question,
        id: `q${unit}-${index}`,
        section: SECTIONS[section],
        topic: topics[section * 2 + Number(question.otherTopic)].code,
        reasoningSkill: 1 + (question.skill % (SECTIONS[section] === 'CARS' ? 3 : 4)),
        passageId: passage ? `p${unit}` : null,
        version: 1,
      })),
    ),
  );

const oftenNone = (values) => fc.oneof(fc.constant([]), fc.subarray([...values]));
const anyOrder = fc.record({
  sections: oftenNone(SECTIONS),
  topics: oftenNone(topics.map((topic) => topic.code)),
  skills: oftenNone(SKILL_KEYS),
  format: fc.constantFrom(...FORMATS),
  source: fc.constantFrom(...SOURCES),
  count: fc.oneof(fc.integer({ min: 1, max: 15 }), fc.integer({ min: 1, max: 59 })),
  shape: fc.constantFrom('free', 'blueprint'),
});

/** The filters said again question by question, sharing nothing with the index. */
function matches(question, order) {
  const picked = topics.filter(
    ({ code, section }) => section === question.section && order.topics.includes(code),
  );
  const skill = `${question.section === 'CARS' ? 'cars' : 'sci'}${question.reasoningSkill}`;
  if (question.retired) return false;
  if (order.sections.length && !order.sections.includes(question.section)) return false;
  if (picked.length && !order.topics.includes(question.topic)) return false;
  if (order.skills.length && !order.skills.includes(skill)) return false;
  if (order.format === (question.passageId ? 'discrete' : 'passage')) return false;
  if (order.source === 'unused') return !question.stat?.used;
  if (order.source === 'incorrect') return question.stat?.lastCorrect === false;
  return order.source === 'all' || Boolean(question.stat?.flagged);
}

const openSet = (entries) => ({
  questionIds: entries.map(({ id }) => id),
  status: 'not_started',
  deleted: false,
});

function always(check) {
  fc.assert(
    fc.property(anyBank, anyOrder, fc.nat(), (bank, order, seed) => {
      const history = new Map(bank.flatMap(({ id, stat }) => (stat ? [[id, stat]] : [])));
      const sets = [openSet(bank.filter((question) => question.inOpenSet))];
      const pool = poolOf(shuffleBank(bank, seededRandom(seed)), history, sets);
      const matching = bank.filter((question) => matches(question, order));
      const free = matching.filter((question) => order.source !== 'unused' || !question.inOpenSet);
      check({ bank, order, pool, matching, free, drawn: drawSet(pool, order) });
    }),
    { seed: 59, numRuns: 500 },
  );
}

function sizesBy(entries, keyOf) {
  const sizes = new Map();
  for (const entry of entries) sizes.set(keyOf(entry), (sizes.get(keyOf(entry)) ?? 0) + 1);
  return sizes;
}
const unitOf = (entry) => entry.passageId ?? entry.id;

describe('for any bank, history and filters', () => {
  test('the count shown equals an independent count', () => {
    always(({ pool, order, matching }) =>
      expect(availableCount(pool, order)).toBe(matching.length),
    );
  });

  test('the set has the promised size, no repeats and only matching questions', () => {
    always(({ order, matching, drawn }) => {
      expect(drawn).toHaveLength(Math.min(order.count, matching.length));
      expect(new Set(drawn).size).toBe(drawn.length);
      expect(drawn.filter((entry) => !matching.includes(entry))).toEqual([]);
    });
  });

  test("a passage's questions are adjacent and in authored order", () => {
    always(({ bank, drawn }) => {
      const regrouped = [...new Set(drawn.map(unitOf))].flatMap((unit) =>
        bank.filter((entry) => unitOf(entry) === unit && drawn.includes(entry)),
      );
      expect(drawn.map(({ id }) => id)).toEqual(regrouped.map(({ id }) => id));
    });
  });

  test('at most one passage is trimmed, and only when whole ones cannot make the count', () => {
    always(({ order, free, drawn }) => {
      if (free.length < order.count) return;
      const offered = sizesBy(free, unitOf);
      const trimmed = [...sizesBy(drawn, unitOf)].filter(
        ([unit, size]) => size < offered.get(unit),
      );
      const totals = [...offered.values()].reduce(
        (bits, size) => bits | (bits << BigInt(size)),
        1n,
      );
      expect(trimmed).toHaveLength((totals >> BigInt(order.count)) & 1n ? 0 : 1);
    });
  });

  test('unused questions that wait in another open set are drawn last', () => {
    always(({ order, free, drawn }) => {
      expect(drawn.filter((entry) => free.includes(entry))).toHaveLength(
        Math.min(order.count, free.length),
      );
    });
  });

  test('the limit is right at every timing', () => {
    always(({ drawn }) => {
      const base = drawn.reduce((sum, entry) => sum + entry.baseSeconds, 0);
      expect(TIMINGS.map((timing) => timeLimitSec(drawn, timing))).toEqual([
        null,
        base,
        Math.round(base * 1.25),
        Math.round(base * 1.5),
        base * 2,
      ]);
    });
  });

  test('one tap leads from no questions to some, unless the bank is empty', () => {
    always(({ bank, pool, order, matching }) => {
      if (matching.length > 0) return;
      const wayOut = nearestWithQuestions(pool, order);
      expect(wayOut === null).toBe(bank.every((question) => question.retired));
      const after = bank.filter((question) => matches(question, { ...order, ...wayOut?.change }));
      expect(after).toHaveLength(wayOut?.available ?? 0);
    });
  });
});

describe('on a bank of 2,000', () => {
  const random = seededRandom(1);
  const shuffled = shuffleBank(syntheticCatalog(2000, random), random);
  const order = { ...NO_FILTERS, shape: 'free' };

  test.each([
    [40, [10, 10, 10, 10]],
    [59, [14, 15, 15, 15]],
  ])('%i questions are shared evenly among the sections', (count, shares) => {
    const drawn = drawSet(poolOf(shuffled, new Map(), []), { ...order, count });
    expect([...sizesBy(drawn, (entry) => entry.section).values()].sort()).toEqual(shares);
  });

  test('three sets built for a flight do not overlap', () => {
    const sets = [];
    for (let made = 0; made < 3; made += 1) {
      sets.push(openSet(drawSet(poolOf(shuffled, new Map(), sets), { ...order, count: 59 })));
    }
    expect(new Set(sets.flatMap((set) => set.questionIds)).size).toBe(177);
  });

  test('a deleted or completed set holds no question back', () => {
    const draw = (sets) => drawSet(poolOf(shuffled, new Map(), sets), { ...order, count: 20 });
    const first = openSet(draw([]));
    expect(
      draw([
        { ...first, deleted: true },
        { ...first, status: 'completed' },
      ]),
    ).toEqual(draw([]));
  });
});
