import type { Locator, Page } from '@playwright/test';
import { CHOICE_LETTERS } from '@stemlark/domain/blueprint';
import { loadCatalog } from '../server/bank/queries';
import { pullSet } from '../test/server/work';
import { button, expectAccessible } from './support/controls';
import {
  choice,
  choose,
  endSet,
  expectFigure,
  expectQuestion,
  missOf,
  press,
  region,
  scrollTop,
  setFontStep,
  showQuestion,
} from './support/player';
import { expect, test } from './support/test';

const PORTRAIT = { width: 390, height: 844 };
const LANDSCAPE = { width: 844, height: 390 };

const shareRead = (pane: Locator) => pane.evaluate((node) => node.scrollTop / node.scrollHeight);
const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

async function scrollBy(page: Page, pane: Locator, distance: number) {
  await pane.hover();
  await page.mouse.wheel(0, distance);
  await expect.poll(() => scrollTop(pane)).toBe(distance);
}

test('acceptance 3: an Exam answer shows no correctness, and the navigator marks it answered', async ({
  phone,
  createSet,
}) => {
  const set = await createSet({ mode: 'exam' });
  await phone.goto(`/app/sets/${set.id}`);
  await choose(phone, missOf(set.questions[0]!));

  await expect(phone.getByText(/Correct|Incorrect|Your answer|Check answer/)).toHaveCount(0);
  await expect(region(phone, 'Explanation')).toHaveCount(0);
  await press(phone, 'Question 1 of 5');
  await expect(button(phone, 'Question 1, answered')).toBeVisible();
  await expectAccessible(phone);
  await press(phone, 'Question 2, unanswered');
  await expectQuestion(phone, 2);
});

test('acceptance 4: a Tutor answer shows the correct choice and the explanation with its images', async ({
  phone,
  createSet,
}) => {
  const { questions } = await createSet();
  const question = questions.find(({ explanation }) => explanation.reasoning.includes('(fig:'))!;
  const set = await createSet({ mode: 'tutor', questionIds: [question.id] });
  await phone.goto(`/app/sets/${set.id}`);
  await choose(phone, missOf(question));
  await expect(region(phone, 'Explanation')).toHaveCount(0);
  await press(phone, 'Check answer');

  const verdict = `Incorrect. The answer is ${CHOICE_LETTERS[question.correctIndex]}.`;
  await expect(phone.getByRole('heading', { name: verdict })).toBeInViewport();
  await expect(choice(phone, question.correctIndex)).toContainText('Correct answer');
  await expect(choice(phone, missOf(question))).toContainText('Your answer');
  await expect(choice(phone, question.correctIndex)).toBeDisabled();
  await expectFigure(region(phone, 'Explanation'));
  await expect(button(phone, 'Ask tutor')).toBeVisible();
  await expectAccessible(phone);
});

test('acceptance 9: when an Exam set runs out of time it is completed and Results opens', async ({
  phone,
  student,
  createSet,
}) => {
  const set = await createSet({ mode: 'exam', timing: 'x1', timeLimitSec: 3 });
  await phone.goto(`/app/sets/${set.id}`);

  await expect(phone.getByRole('heading', { name: 'Results', exact: true })).toBeVisible();
  await expect(phone.getByText('Time ran out')).toBeVisible();
  await expect
    .poll(() => pullSet(student, set.id))
    .toMatchObject({ status: 'completed', elapsedSec: 3 });
});

test('acceptance 11: the Player obeys dark theme and font step 5, and highlights keep their colors', async ({
  phone,
  student,
  createSet,
}) => {
  const colors = {
    Yellow: 'rgb(255, 224, 102)',
    Green: 'rgb(143, 227, 160)',
    Blue: 'rgb(156, 207, 255)',
    Pink: 'rgb(255, 173, 208)',
  };
  const set = await createSet({ section: 'CARS' });
  await phone.goto(`/app/sets/${set.id}`);
  const passage = region(phone, 'Passage');
  const paragraph = passage.getByText(/.{200}/).first();
  const text = await passage.innerText();
  const words = text
    .match(/(?<= )[a-z]{6,}(?= )/g)!
    .filter((word) => text.split(word).length === 2);

  await press(phone, 'Highlighter');
  for (const [index, name] of Object.keys(colors).entries()) {
    await phone.getByRole('radio', { name }).tap();
    await passage.getByText(words[index]!, { exact: true }).tap();
    await passage.getByText(words[index]!, { exact: true }).tap();
  }
  await expect.poll(async () => (await pullSet(student, set.id))?.highlights.length).toBe(4);

  await press(phone, 'Save and leave');
  await openTab(phone, 'Settings');
  await phone.getByRole('radio', { name: 'Dark' }).click();
  await phone.getByRole('radio', { name: 'Size 5' }).click();
  await phone.goto(`/app/sets/${set.id}`);

  await expect(paragraph).toHaveCSS('font-size', '24px');
  await expect(paragraph).toHaveCSS('color', 'rgb(245, 245, 250)');
  await expect(phone.getByRole('main')).toHaveCSS('background-color', 'rgb(15, 15, 20)');
  for (const [index, color] of Object.values(colors).entries()) {
    const word = passage.getByText(words[index]!, { exact: true });
    await expect(word).toHaveCSS('background-color', color);
    await expect(word).toHaveCSS('color', 'rgb(22, 22, 31)');
  }
});

test('rotating twice keeps the question, the choice and the reading place', async ({
  phone,
  createSet,
}) => {
  const set = await createSet({ section: 'CARS', mode: 'exam' });
  await phone.goto(`/app/sets/${set.id}`);
  const passage = region(phone, 'Passage');
  await scrollBy(phone, passage, 900);
  const place = await shareRead(passage);
  await press(phone, 'Go to question');
  await press(phone, 'Next');
  await choose(phone, 2);

  await phone.setViewportSize(LANDSCAPE);
  await expect(choice(phone, 2)).toBeChecked();
  await expect.poll(() => shareRead(passage)).toBeCloseTo(place, 2);
  const [left, right] = [
    await passage.boundingBox(),
    await region(phone, 'Question').boundingBox(),
  ];
  expect(left!.x + left!.width).toBeLessThanOrEqual(right!.x);

  await phone.setViewportSize(PORTRAIT);
  await expectQuestion(phone, 2);
  await expect(choice(phone, 2)).toBeChecked();
  await openTab(phone, 'Passage');
  await expect.poll(() => scrollTop(passage)).toBe(900);
});

test('a larger font keeps the reading place, and a new passage starts at its top', async ({
  desktop,
  createSet,
}) => {
  const [cars, science] = [await createSet({ section: 'CARS' }), await createSet()];
  const onPassage = science.questions.find(({ passageId }) => passageId !== null)!;
  const set = await createSet({ mode: 'exam', questionIds: [cars.questionIds[0]!, onPassage.id] });
  await desktop.goto(`/app/sets/${set.id}`);
  const passage = region(desktop, 'Passage');
  await scrollBy(desktop, passage, 300);
  const place = await shareRead(passage);

  await setFontStep(desktop, 5);
  await expect.poll(() => shareRead(passage)).toBeCloseTo(place, 2);

  await press(desktop, 'Next');
  await expect.poll(() => scrollTop(passage)).toBe(0);
});

test('the navigator opens on the current question, and Tab reaches no question but that one', async ({
  phone,
  server,
  createSet,
}) => {
  const { entries } = await loadCatalog(server.db);
  const set = await createSet({ mode: 'exam', questionIds: entries.map(({ id }) => id) });
  const number = entries.length - 1;
  await phone.setViewportSize({ width: 320, height: 568 });
  await phone.goto(`/app/sets/${set.id}`);
  await press(phone, `Question 1 of ${entries.length}`);
  const cell = button(phone, `Question ${number}, unanswered`);
  await expect(cell).not.toBeInViewport();
  await cell.click();
  await showQuestion(phone);
  await press(phone, `Question ${number} of ${entries.length}`);
  await expect(cell).toBeInViewport();
  await expect(cell).toBeFocused();
  await press(phone, 'Close');

  await expect(phone.getByRole('radiogroup', { includeHidden: true })).toHaveCount(3);
  await button(phone, 'Strike out D').press('Tab');
  await expect(button(phone, 'Previous')).toBeFocused();
  await region(phone, 'Question').press('Shift+Tab');
  await expect(phone.locator('[role=region] :focus, [role=region]:focus')).toHaveCount(0);
});

test('a double tap on Check answer stays on the explanation, whose evidence has a way back', async ({
  phone,
  createSet,
}) => {
  const set = await createSet({ section: 'CARS', mode: 'tutor' });
  await phone.goto(`/app/sets/${set.id}`);
  await choose(phone, 0);
  await button(phone, 'Check answer').dblclick({ delay: 40 });
  await expect(region(phone, 'Explanation')).toBeVisible();
  await expectQuestion(phone, 1);

  await press(phone, 'Show the evidence');
  const [quote] = set.questions[0]!.explanation.evidence;
  await expect(region(phone, 'Passage').getByText(quote!, { exact: true })).toBeInViewport();
  await press(phone, 'Back to explanation');
  await expect(button(phone, 'Show the evidence')).toBeInViewport();
});

test('the browser’s Back saves and leaves', async ({ desktop, createSet }) => {
  const set = await createSet({ mode: 'exam', name: 'Evening set' });
  await desktop.goto('/app/sets');
  await desktop.getByText(set.name).click();
  await press(desktop, 'Next');
  await choose(desktop, 1);

  await desktop.goBack();
  await expect(desktop).toHaveURL(/\/app\/sets$/);
  await desktop.getByText(set.name).click();
  await expectQuestion(desktop, 2);
  await expect(choice(desktop, 1)).toBeChecked();
});

test('desktop continues a Tutor set without revealing anything, and says so', async ({
  desktop,
  createSet,
}) => {
  const set = await createSet({ mode: 'tutor' });
  await desktop.goto(`/app/sets/${set.id}`);
  await expect(desktop.getByText(/nothing new is revealed/)).toBeVisible();

  await choose(desktop, 0);
  await expectAccessible(desktop);
  await desktop.keyboard.press('Enter');
  await expectQuestion(desktop, 2);
  await press(desktop, 'Previous');
  await expect(choice(desktop, 0)).toBeChecked();
  await expect(region(desktop, 'Explanation')).toHaveCount(0);
  await press(desktop, 'More');
  await expect(button(desktop.getByRole('dialog'), 'Pause')).toBeVisible();
  await expect(desktop.getByRole('button', { name: 'Switch to' })).toHaveCount(0);
  await press(desktop, 'Close');
  await endSet(desktop);
});

test('a set can be finished by keyboard alone', async ({ desktop, student, createSet }) => {
  const set = await createSet({ mode: 'exam', count: 3 });
  const keys = async (...names: string[]) => {
    for (const name of names) await desktop.keyboard.press(name);
  };
  await desktop.goto(`/app/sets/${set.id}`);
  await showQuestion(desktop);

  await keys('?');
  await expect(desktop.getByRole('dialog', { name: 'Keyboard shortcuts' })).toBeVisible();
  await expect(button(desktop, 'Close')).toBeFocused();
  await keys('ArrowRight', 'Enter');
  await expect(desktop.getByRole('dialog')).toBeHidden();
  await keys('Shift+D', 'a', 'Enter', 'f', 'ArrowRight', 'c', 'ArrowLeft', 'b', 'Enter');
  await expectQuestion(desktop, 3);
  await keys('Enter');

  const dialog = desktop.getByRole('dialog', { name: 'End this set?' });
  await expect(dialog).toContainText('0 unanswered');
  await expect(dialog).toContainText('1 flagged');
  await expect(button(dialog, 'Keep going')).toBeFocused();
  await keys('Tab', 'Tab', 'Enter');
  await expect(desktop.getByRole('heading', { name: 'Results', exact: true })).toBeVisible();

  await expect.poll(async () => (await pullSet(student, set.id))?.status).toBe('completed');
  const { responses } = (await pullSet(student, set.id))!;
  expect(
    set.questionIds.map((id) => responses.find(({ questionId }) => questionId === id)),
  ).toMatchObject([
    { chosenIndex: 0, struck: [3] },
    { chosenIndex: 1, flagged: true },
    { chosenIndex: 2 },
  ]);
});
