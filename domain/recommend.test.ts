import { logistic, normal } from '../test/statistics';
import { answeredStat, seededRandom } from '../test/syntheticBank';
import { SECTIONS, TOPICS } from './blueprint';
import { recommend } from './recommend';

function bankOf(perTopic, topics = TOPICS) {
  return topics.flatMap(({ code, section }) =>
    Array.from({ length: perTopic }, (_, index) => ({
      id: `${code}/${index}`,
      section,
      topic: code,
      retired: false,
    })),
  );
}

const only = (...codes) => TOPICS.filter(({ code }) => codes.includes(code));

/** `{ '1A': [true, false] }` answers that topic's first two questions. */
function historyOf(results) {
  return new Map(
    Object.entries(results).flatMap(([topic, answers]) =>
      answers.map((correct, index) => [`${topic}/${index}`, answeredStat(correct)]),
    ),
  );
}

it('offers a new student one balanced set per section', () => {
  expect(recommend(bankOf(12), new Map())).toMatchObject(
    SECTIONS.map((section) => ({ section, topic: null, source: 'unused', questionCount: 10 })),
  );
});

it('gives away nothing of answers whose key is still hidden', () => {
  const hidden = { used: true, lastCorrect: null, first: null };
  expect(recommend(bankOf(12), new Map([['1A/0', hidden]]))).toEqual(
    recommend(bankOf(12), new Map()),
  );
});

it('puts a weak topic first with its evidence, then untried ones from other sections', () => {
  const history = historyOf({ '1A': [true, ...Array(7).fill(false)], '4A': Array(8).fill(true) });
  const chosen = recommend(bankOf(12), history);
  expect(chosen).toMatchObject([
    { topic: '1A', questionCount: 4, reason: '1 of 8 correct so far' },
    { reason: 'No results in this topic yet' },
    { reason: 'No results in this topic yet' },
  ]);
  expect(new Set(chosen.map(({ section }) => section)).size).toBe(3);
});

it('never recommends an empty pool', () => {
  const retired = bankOf(2, only('2A')).map((entry) => ({ ...entry, retired: true }));
  const history = historyOf({ '1A': [true, true], '1B': [true, false], '2A': [false] });
  expect(recommend([...bankOf(2, only('1A', '1B')), ...retired], history)).toMatchObject([
    { topic: '1B', source: 'incorrect', questionCount: 1 },
    { topic: '1A', source: 'all', questionCount: 2 },
  ]);
  expect(recommend(retired, new Map())).toEqual([]);
});

/** A learner who takes any one of the three offers, 100 times, from a bank that never runs out. */
function practice(random) {
  const learner = 0.5 + 0.7 * normal(random);
  const bySection = new Map(SECTIONS.map((section) => [section, 0.25 * normal(random)]));
  const topics = TOPICS.map((topic) => {
    const skill = learner + bySection.get(topic.section) + 0.6 * normal(random);
    return { ...topic, skill, answered: 0, correct: 0 };
  });
  const entries = bankOf(1);
  const history = new Map();
  while (history.size < 1000) {
    const offer = recommend(entries, history)[Math.floor(random() * 3)];
    const mix = topics.filter(({ code, section }) =>
      offer.topic ? code === offer.topic : section === offer.section,
    );
    for (let position = 0; position < 10; position++) {
      const topic = mix[position % mix.length];
      const correct = random() < logistic(topic.skill + normal(random));
      const id = `q${history.size}`;
      entries.push({ id, section: topic.section, topic: topic.code, retired: false });
      history.set(id, answeredStat(correct));
      topic.answered += 1;
      topic.correct += Number(correct);
    }
  }
  return { topics, offered: recommend(entries, history).map(({ topic }) => topic) };
}

it('offers at least 1.8 of the three weakest topics of 500 learners after 1,000 answers', () => {
  const random = seededRandom(20_270 * 7919);
  let found = 0;
  for (let learner = 0; learner < 500; learner++) {
    const { topics, offered } = practice(random);
    const weakest = topics.sort((a, b) => a.skill - b.skill).slice(0, 3);
    found += weakest.filter(({ code }) => offered.includes(code)).length;
  }
  expect(found / 500).toBeGreaterThanOrEqual(1.8);
});
