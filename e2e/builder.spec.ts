import { formatClock } from '@stemlark/domain/timing';
import { loadCatalog } from '../server/bank/queries';
import { answer, pullSet, push } from '../test/server/work';
import {
  button,
  checkbox,
  expectAccessible,
  pickFromSetMenu,
  radio,
  setRow,
  tab,
  textbox,
} from './support/controls';
import { setOffline } from './support/devices';
import { expect, test } from './support/test';

const available = (page, count) => page.getByText(`${count} available`, { exact: true }).last();

/** The set that the Player has just opened, as the server stores it. */
async function openedSet(page, student, server) {
  await expect(page).toHaveURL(/\/app\/sets\/[\w-]+$/);
  const id = page.url().split('/').at(-1);
  await expect.poll(() => pullSet(student, id)).toBeDefined();
  const set = await pullSet(student, id);
  const { entries } = await loadCatalog(server.db);
  return { ...set, entries: entries.filter((entry) => set.questionIds.includes(entry.id)) };
}

test('acceptance 2: ten unused Bio/Biochem questions at Exam 1.5x make a set with that limit', async ({
  phone,
  student,
  server,
}) => {
  await button(phone, 'New set').click();
  await checkbox(phone, /^Bio\/Biochem/).click();
  await radio(phone, /^Unused/).click();
  await textbox(phone, 'Number of questions').fill('10');
  await radio(phone, /^Exam/).click();
  await radio(phone, /^1\.5x/).click();
  await expectAccessible(phone);
  const preview = await phone.getByRole('status').filter({ hasText: 'available' }).innerText();
  await button(phone, 'Create').click();

  const set = await openedSet(phone, student, server);
  const limit = Math.round(1.5 * set.entries.reduce((sum, entry) => sum + entry.baseSeconds, 0));
  const passages = new Set(set.entries.flatMap((entry) => entry.passageId ?? [])).size;
  expect(set).toMatchObject({ status: 'not_started', mode: 'exam', timeLimitSec: limit });
  expect(set.entries.map((entry) => entry.section)).toEqual(Array(10).fill('BioBiochem'));
  expect(preview).toMatch(new RegExp(`${passages} passage.* · ${formatClock(limit)}`));

  await phone.goBack();
  await tab(phone, 'Sets').click();
  await expect(setRow(phone, set.name)).toContainText('Not started');
  await expect(setRow(phone, set.name)).toContainText(
    `Bio/Biochem · 10 questions · Exam 1.5x · ${formatClock(limit)}`,
  );
});

test('acceptance 8: after flagging two questions, the flagged filter has two available', async ({
  phone,
  student,
  server,
  createSet,
}) => {
  const first = await createSet();
  await phone.goto(`/app/sets/${first.id}`);
  await button(phone, 'Flag').click();
  await phone.keyboard.press('ArrowRight');
  await expect(phone.getByText('2 of 5', { exact: true })).toBeVisible();
  await button(phone, 'Flag').click();
  await button(phone, 'Save and leave').click();

  await button(phone, 'New set').click();
  await radio(phone, 'Flagged, 2').click();
  await expect(available(phone, 2)).toBeVisible();
  await expect(phone.getByText('This set will have 2 questions, not 10.')).toBeVisible();
  await button(phone, 'Create').click();
  const { questionIds } = await openedSet(phone, student, server);
  expect(questionIds.toSorted()).toEqual(first.questionIds.slice(0, 2).toSorted());
});

test('topic, skill and question type narrow the count at once, with no connection', async ({
  phone,
  server,
}) => {
  const { entries } = await loadCatalog(server.db);
  await button(phone, 'New set').click();
  await expect(available(phone, entries.length)).toBeVisible();
  await setOffline(phone, true);

  await button(phone, /^Topics and skills/).click();
  await phone.getByRole('searchbox').fill('astrology');
  await expect(phone.getByText('No topic by that name')).toBeVisible();
  await phone.getByRole('searchbox').fill(' proteins AND enz');
  await expect(phone.getByRole('dialog').getByRole('checkbox')).toHaveCount(1);
  await checkbox(phone, /^Proteins & enzymes/).click();
  const onTopic = entries.filter((entry) => entry.topic === '1A');
  await expect(available(phone, onTopic.length)).toBeVisible();
  await expectAccessible(phone);

  await tab(phone, 'Skills and type').click();
  const discrete = onTopic.filter((entry) => entry.passageId === null);
  await radio(phone, `Discrete, ${discrete.length}`).click();
  await checkbox(phone, /^Reasoning and problem solving/).click();
  await button(phone, 'Done').click();
  await expect(
    available(phone, discrete.filter((entry) => entry.reasoningSkill === 2).length),
  ).toBeVisible();
  await expect(checkbox(phone, /^Bio\/Biochem/)).toBeChecked();
  await expect(phone.getByText('1 of 9 topics · 1 skill · Discrete')).toBeVisible();

  await button(phone, 'Create & download').click();
  await expect(phone).toHaveURL(/\/app\/sets\/./);
  await phone.goBack();
  await tab(phone, 'Sets').click();
  await expect(setRow(phone, 'Proteins & enzymes')).toContainText('Download needed');
  await setOffline(phone, false);
  await expect(setRow(phone, 'Proteins & enzymes')).toContainText('Downloaded');
});

test('with no match, Create is off and one tap leads to filters that have questions', async ({
  phone,
}) => {
  await button(phone, 'New set').click();
  await radio(phone, 'Incorrect, 0').click();
  await expect(phone.getByText('No questions match these filters.')).toBeVisible();
  await expect(button(phone, 'Create')).toBeDisabled();
  await expect(button(phone, 'Create & download')).toBeDisabled();
  await expectAccessible(phone);

  await button(phone, /^Draw from unused/).click();
  await expect(button(phone, 'Create')).toBeEnabled();
});

test('a typed count is corrected, and a double tap makes one set', async ({
  phone,
  student,
  server,
}) => {
  await button(phone, 'New set').click();
  const count = textbox(phone, 'Number of questions');
  await count.fill('250');
  await expect(phone.getByText('A set holds 1 to 59 questions. Changed to 59.')).toBeVisible();
  await expect(count).toHaveValue('59');
  await count.fill('ten');
  await count.blur();
  await expect(phone.getByText('Type a whole number from 1 to 59. Kept 59.')).toBeVisible();
  await count.fill('3');
  await button(phone, 'More questions').click();

  await button(phone, 'Create').evaluate((create: HTMLElement) => {
    create.click();
    create.click();
  });
  expect((await openedSet(phone, student, server)).questionIds).toHaveLength(4);
  await phone.goto('/app/sets');
  await expect(phone.getByRole('listitem')).toHaveCount(1);
});

test('Redo my misses draws exactly the questions that were missed', async ({
  phone,
  student,
  server,
  createSet,
}) => {
  const { id, questions, questionIds } = await createSet();
  const picks = questions.map((question, index) =>
    answer(id, question.id, (question.correctIndex + Number(index < 3)) % 4),
  );
  await push(student, [...picks, { entity: 'end', setId: id }]);

  await phone.goto('/app/new');
  await button(phone, 'Presets').click();
  await button(phone, /^Redo my misses/).click();
  await button(phone, 'Create').click();
  const redo = await openedSet(phone, student, server);
  expect(redo.questionIds.toSorted()).toEqual(questionIds.slice(0, 3).toSorted());
});

test('desktop offers no 1.25x, Tutor Mode or download, by any route', async ({
  desktop,
  student,
  server,
  createSet,
}) => {
  const expectNoPhoneOptions = async () => {
    await expect(radio(desktop, /^Exam/)).toBeChecked();
    await expect(radio(desktop, /^1x/)).toBeChecked();
    await expect(radio(desktop, /^(Tutor|1\.25x)/)).toHaveCount(0);
    await expect(button(desktop, /download/i)).toHaveCount(0);
  };
  await createSet({ name: 'From my phone', mode: 'tutor', timing: 'x125' });

  await tab(desktop, 'Settings').click();
  await expectNoPhoneOptions();
  await desktop.goto('/app/new?mode=tutor&timing=x125&sections=Law&count=lots');
  await expectNoPhoneOptions();
  await expectAccessible(desktop);

  await desktop.goto('/app/sets');
  await button(desktop, 'More for From my phone').click();
  await expect(button(desktop, 'Rename')).toBeVisible();
  await expect(button(desktop, /download/i).or(checkbox(desktop, 'Downloaded'))).toHaveCount(0);
  await desktop.keyboard.press('Escape');
  await pickFromSetMenu(desktop, 'From my phone', 'Build another like this');
  await expectNoPhoneOptions();

  await desktop.reload();
  await expect(checkbox(desktop, /^Bio\/Biochem/)).toBeChecked();
  await radio(desktop, /^2x/).press('Space');
  await button(desktop, 'Create').press('Enter');
  const set = await openedSet(desktop, student, server);
  expect(set).toMatchObject({ mode: 'exam', timing: 'x2', createdOn: 'desktop' });
  expect(set.questionIds).toHaveLength(5);
});
