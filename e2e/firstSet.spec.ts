import { loadQuestions } from '../server/bank/queries';
import { practiceSets, responses } from '../server/db/schema/study';
import { signIn } from './support/devices';
import {
  choice,
  choose,
  expectFigure,
  expectQuestion,
  missOf,
  press,
  region,
} from './support/player';
import { expect, test } from './support/test';

test('a new student signs in, builds a set, learns from it, and finds it all again', async ({
  server,
  student,
  openDevice,
}) => {
  const page = await openDevice('mobile');
  await signIn(page, server, student.user.email);
  await press(page, 'New set');
  await press(page, 'Presets');
  await page.getByRole('button', { name: 'Quick 10' }).click();
  await press(page, 'Create');

  const storedSet = async () => (await server.db.select().from(practiceSets))[0];
  await expect.poll(storedSet).toMatchObject({ mode: 'tutor' });
  const { questionIds } = (await storedSet())!;
  const questions = await loadQuestions(server.db, questionIds);
  const given = [];
  let figures = 0;

  for (const [index, questionId] of questionIds.entries()) {
    const question = questions.find(({ id }) => id === questionId)!;
    const isCorrect = index >= 3;
    const chosenIndex = isCorrect ? question.correctIndex : missOf(question);
    given.push({ questionId, chosenIndex, isCorrect });

    await expectQuestion(page, index + 1);
    await choose(page, chosenIndex);
    await press(page, 'Check answer');
    await expect(
      page.getByRole('heading', { name: isCorrect ? /^Correct\./ : /^Incorrect\./ }),
    ).toBeInViewport();
    if (question.explanation.reasoning.includes('(fig:')) {
      await expectFigure(region(page, 'Explanation'));
      figures += 1;
    }
    await press(page, index < 9 ? 'Next' : 'End set');
  }
  expect(figures).toBeGreaterThan(0);
  await expect(page.getByRole('dialog')).toContainText('0 unanswered');
  await press(page.getByRole('dialog'), 'End set');

  const score = page.getByRole('main').getByText('7 of 10').first();
  await expect(score).toBeVisible();
  await page.reload();
  await expect(score).toBeVisible();
  await press(page, 'Review');
  await expect(choice(page, given[0]!.chosenIndex)).toContainText('Your answer');

  await expect.poll(storedSet).toMatchObject({ status: 'completed' });
  const { questionId, chosenIndex, isCorrect } = responses;
  const rows = await server.db.select({ questionId, chosenIndex, isCorrect }).from(responses);
  expect(new Set(rows)).toEqual(new Set(given));
});
