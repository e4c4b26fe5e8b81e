import { completeSet, pullSet } from '../test/server/work';
import { button, expectAccessible, radio } from './support/controls';
import { choose, missOf, press, region, scrollTop, setFontStep } from './support/player';
import { expect, test } from './support/test';

test('acceptance 7: with 3 wrong answers, the Incorrect filter shows exactly 3 questions', async ({
  phone,
  student,
  createSet,
}) => {
  const { questions } = await createSet({ count: 6 });
  const answers = questions.map((question, index) => {
    const chosen = index % 2 === 0 ? missOf(question) : question.correctIndex;
    return [question.id, index === 5 ? null : chosen];
  });
  const set = await completeSet(student, Object.fromEntries(answers));
  await phone.goto(`/app/sets/${set.id}/results`);
  await press(phone, 'Review');

  const filters = phone.getByRole('radiogroup', { name: 'Show' }).getByRole('radio');
  await expect(filters).toHaveText(['All 6', 'Incorrect 3', 'Flagged 0', 'Omitted 1']);
  await filters.nth(1).click();
  for (const [position, number] of [1, 3, 5].entries()) {
    await expect(button(phone, `Question ${position + 1} of 3`)).toBeVisible();
    await expect(phone.getByRole('heading', { name: `Question ${number}` })).toBeVisible();
    await expect(phone.getByRole('heading', { name: /^Incorrect\./ })).toBeVisible();
    await press(phone, position < 2 ? 'Next' : 'Done');
  }
  await expect(phone).toHaveURL(/\/results$/);
});

test('a reload keeps the filter and the question, and the keys scroll the one in view', async ({
  desktop,
  student,
  createSet,
}) => {
  const { questions } = await createSet({ count: 3 });
  const set = await completeSet(
    student,
    Object.fromEntries(questions.map((one, index) => [one.id, index === 0 ? null : missOf(one)])),
  );
  await desktop.goto(`/app/sets/${set.id}/review`);
  await radio(desktop, 'Incorrect 2').click();
  await desktop.getByRole('heading', { name: 'Question 2', exact: true }).click();
  await desktop.keyboard.press('ArrowRight');
  await expect(desktop).toHaveURL(new RegExp(`questionId=${questions[2]!.id}`));
  await desktop.keyboard.press('PageDown');
  await expect.poll(() => scrollTop(region(desktop, 'Question'))).toBeGreaterThan(0);

  await desktop.reload();
  await expect(radio(desktop, 'Incorrect 2')).toBeChecked();
  await expect(button(desktop, 'Question 2 of 2')).toBeVisible();
});

test('evidence is found again after a reflow, and a second try starts from the stem', async ({
  phone,
  student,
  createSet,
}) => {
  const question = (await createSet({ section: 'CARS' })).questions[0]!;
  const set = await completeSet(student, { [question.id]: missOf(question) });
  const [quote] = question.explanation.evidence;
  await phone.setViewportSize({ width: 844, height: 390 });
  await phone.goto(`/app/sets/${set.id}/review`);
  for (const step of [1, 5]) {
    await setFontStep(phone, step);
    await press(phone, 'Show the evidence');
    await expect(region(phone, 'Passage').getByText(quote!, { exact: true })).toBeInViewport();
  }

  await press(phone, 'Hide answers');
  await expect(phone.getByRole('heading', { name: /Second try/ })).toBeInViewport();
  await choose(phone, question.correctIndex);
  await press(phone, 'Check answer');
  await expect(phone.getByText(/^Exam pace/)).toBeInViewport();

  await press(phone, 'Show: All 1');
  await press(phone, 'Flagged 0');
  await expect(phone.getByText('Nothing flagged')).toBeVisible();
});

test('Review shows peer pick rates, and Hide answers gives a second try that changes no score', async ({
  desktop,
  server,
  student,
  createSet,
}) => {
  const question = (await createSet()).questions[0]!;
  for (let peer = 0; peer < 30; peer++) {
    await completeSet(await server.student(), {
      [question.id]: peer < 18 ? question.correctIndex : missOf(question),
    });
  }
  const set = await completeSet(student, { [question.id]: missOf(question) });
  await desktop.goto(`/app/sets/${set.id}/review`);
  const rate = desktop.getByRole('radio', { name: 'Picked by 60% of peers' });
  await expect(rate).toContainText('Correct answer');
  await expectAccessible(desktop);

  await press(desktop, 'Hide answers');
  await expect(region(desktop, 'Explanation')).toHaveCount(0);
  await expect(rate).toHaveCount(0);
  await choose(desktop, question.correctIndex);
  await press(desktop, 'Check answer');
  await expect(desktop.getByRole('heading', { name: 'Correct.', exact: true })).toBeVisible();

  await press(desktop, 'Flag');
  await expect(desktop.getByRole('radio', { name: 'Flagged 1' })).toBeVisible();
  await expect
    .poll(async () => (await pullSet(student, set.id))?.responses)
    .toMatchObject([{ flagged: true, chosenIndex: missOf(question), isCorrect: false }]);
});
