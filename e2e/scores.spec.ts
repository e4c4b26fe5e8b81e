import { SKILL_NAMES, skillKeyOf, topicName } from '@stemlark/domain/blueprint';
import type { Question } from '@stemlark/domain/content';
import { loadCatalog } from '../server/bank/queries';
import { completeSet, push } from '../test/server/work';
import { button, checkbox, tab } from './support/controls';
import { choose, endSet, expectQuestion, press } from './support/player';
import { expect, test } from './support/test';

test('acceptance 1: a new student sees three balanced recommendations and no Resume card', async ({
  phone,
}) => {
  const recommendations = phone.getByRole('button', { name: /A balanced set/ });
  await expect(recommendations).toHaveText([/^Chem\/Phys/, /^CARS/, /^Bio\/Biochem/]);
  await expect(phone.getByText('Resume')).toBeHidden();

  await recommendations.last().click();
  await expect(phone.getByRole('checkbox', { name: /Bio\/Biochem/ })).toBeChecked();
  await expect(phone.getByRole('checkbox', { name: /CARS/ })).not.toBeChecked();
});

test('every number on Results, Performance and Home follows from the answers given', async ({
  phone,
  server,
  student,
  createSet,
}) => {
  const set = await createSet({ count: 6, name: 'Known answers' });
  const { questions } = set;
  await phone.goto(`/app/sets/${set.id}`);
  // Three right, two wrong, and the last omitted but flagged.
  for (const [index, { correctIndex }] of questions.slice(0, 5).entries()) {
    await expectQuestion(phone, index + 1);
    await choose(phone, (correctIndex + (index < 3 ? 0 : 1)) % 4);
    await press(phone, 'Next');
  }
  await expectQuestion(phone, 6);
  await press(phone, 'Flag');
  await push(
    student,
    questions.map(({ id }, index) => ({
      entity: 'time',
      setId: set.id,
      questionId: id,
      timeSpentSec: 70 + 10 * index,
      elapsedSec: 570,
    })),
  );
  await endSet(phone);

  const shown = (text: string) =>
    expect(phone.getByText(text, { exact: true }).filter({ visible: true }).first()).toBeVisible();
  const labeled = (label: string) =>
    expect(phone.getByLabel(label).filter({ visible: true })).toBeVisible();
  async function expectBreakdown(counted: Question[]) {
    const groupings = {
      Section: () => 'Bio/Biochem',
      Topic: (one: Question) => topicName(one.topic),
      Skill: (one: Question) => SKILL_NAMES[skillKeyOf(one)],
    };
    for (const [grouping, nameOf] of Object.entries(groupings)) {
      await tab(phone, grouping).click();
      for (const name of new Set(counted.map(nameOf))) {
        const group = counted.filter((one) => nameOf(one) === name);
        const right = group.filter((one) => questions.indexOf(one) < 3).length;
        await labeled(
          `${name}, ${right} of ${group.length}, ${Math.round((100 * right) / group.length)}%`,
        );
      }
    }
  }

  for (const text of [
    '50%',
    '3 of 6 correct',
    'Not enough peer data yet.',
    '1:35 average',
    'Exam pace 1:37',
  ])
    await shown(text);
  for (const label of [
    '3 Correct',
    '2 Incorrect',
    '1 Omitted',
    '3 of 6 took longer than exam pace',
  ])
    await labeled(label);
  await expectBreakdown(questions);
  await press(phone, 'List each question');
  await phone.getByRole('button', { name: /Question 4 Incorrect.*1:40/ }).click();
  await expectQuestion(phone, 4);
  await press(phone, 'Close review');
  await press(phone, 'Close');

  for (const text of ['50%', '3 of 6 · Known answers', 'Today']) await shown(text);
  await expect(phone.getByRole('button', { name: /A balanced set/ })).toHaveCount(0);

  await tab(phone, 'Performance').click();
  const bank = (await loadCatalog(server.db)).entries.length;
  for (const text of ['60%', '3 of 5', 'Not enough peer data yet.', `${bank - 5} of ${bank} left`])
    await shown(text);
  for (const label of ['5 Used', '2 Incorrect', '1 Flagged', ': 60%, 3 of 5.'])
    await labeled(label);
  await expectBreakdown(questions.slice(0, 5));

  await press(phone, 'All sections');
  await press(phone, 'CARS');
  await shown('Finish a set with CARS questions to start this line.');
  await press(phone, 'CARS');
  await press(phone, 'Bio/Biochem');
  await labeled(': 60%, 3 of 5.');
});

test('a wide window shows every grouping at once, and each leads to the builder', async ({
  desktop,
  student,
  createSet,
}) => {
  const question = (await createSet({ count: 1 })).questions[0]!;
  const done = await completeSet(student, { [question.id]: question.correctIndex });
  const groups = ['Bio/Biochem', topicName(question.topic), SKILL_NAMES[skillKeyOf(question)]];
  for (const address of [`/app/sets/${done.id}/results`, '/app/performance']) {
    await desktop.goto(address);
    for (const name of groups)
      await expect(button(desktop, `${name}, 1 of 1, 100%. Practice`)).toBeVisible();
  }
  await press(desktop, `${groups[1]}, 1 of 1, 100%. Practice`);
  await expect(desktop.getByText('1 of 9 topics')).toBeVisible();

  await desktop.goto('/app/home');
  await button(desktop, /^Bio\/Biochem 1 of \d+ used/).click();
  await expect(checkbox(desktop, /^Bio\/Biochem/)).toBeChecked();
  await button(desktop, /^Full CARS/).click();
  await expect(desktop.getByRole('checkbox', { checked: true })).toHaveAccessibleName(/^CARS/);
});

test('peer comparison appears at 30 other students, and not at 29', async ({
  desktop,
  server,
  student,
  createSet,
}) => {
  const { questions } = await createSet({ count: 4 });
  const getting = (right: number) =>
    Object.fromEntries(
      questions.map(({ id, correctIndex }, index) => [
        id,
        (correctIndex + (index < right ? 0 : 1)) % 4,
      ]),
    );
  const mine = await completeSet(student, getting(4));
  for (let peer = 0; peer < 29; peer++)
    await completeSet(await server.student(), getting(peer % 3));
  await desktop.goto(`/app/sets/${mine.id}/results`);
  await expect(desktop.getByText('Not enough peer data yet.')).toBeVisible();

  await completeSet(await server.student(), getting(2));
  await desktop.reload();
  await expect(desktop.getByText('99th percentile')).toBeVisible();
  await expect(
    desktop.getByText('Estimated. Peers average 1.0 of 4 on these questions.'),
  ).toBeVisible();
  await desktop.goto('/app/performance');
  await expect(desktop.getByText('99th')).toBeVisible();
});

test('"Redo misses" opens just the incorrect questions, with what desktop offers', async ({
  desktop,
  student,
  createSet,
}) => {
  const { questions } = await createSet({ count: 3 });
  const picks = Object.fromEntries(
    questions.map(({ id, correctIndex }, index) => [id, (correctIndex + index) % 4]),
  );
  const done = await completeSet(student, picks, { mode: 'tutor', timing: 'x125' });
  await desktop.goto(`/app/sets/${done.id}/results`);
  await press(desktop, 'Redo misses');
  await expect(desktop.getByRole('button', { name: 'Question 1 of 2' })).toBeVisible();
  await expect
    .poll(async () => (await student.call<{ sets: unknown[] }>('GET', '/sets')).body.sets)
    .toContainEqual(
      expect.objectContaining({
        questionIds: done.questionIds.slice(1),
        mode: 'exam',
        timing: 'x1',
        timeLimitSec: 194,
      }),
    );
});
