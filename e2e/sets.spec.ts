import { loadCatalog } from '../server/bank/queries';
import { answer, postSet, pullSet, push } from '../test/server/work';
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
import { expect, test } from './support/test';

/** Gets the set's first two questions wrong and its third right. */
function threeAnswers({ id, questions }) {
  return questions
    .slice(0, 3)
    .map((question, index) =>
      answer(id, question.id, (question.correctIndex + Number(index < 2)) % 4),
    );
}
const end = ({ id }) => ({ entity: 'end', setId: id });

async function swipeLeft(page, row) {
  await row.hover();
  const { x, y, width } = await row.boundingBox();
  await page.mouse.move(x + width - 80, y + 30);
  await page.mouse.down();
  await page.mouse.move(x + 40, y + 30, { steps: 12 });
  await page.mouse.up();
}

test('each set shows its status, and the filter bar narrows the list', async ({
  phone,
  student,
  createSet,
}) => {
  await createSet({ name: 'Fresh' });
  await push(student, threeAnswers(await createSet({ name: 'Begun' })));
  const done = await createSet({ name: 'Done' });
  await push(student, [...threeAnswers(done), end(done)]);
  await phone.goto('/app/sets');

  const rows = phone.getByRole('listitem');
  await expect(rows).toHaveText([
    /Done.*1 of 5 correct.*20%.*Completed/,
    /Begun.*3 of 5 answered.*In progress/,
    /Fresh.*5 questions.*Not started/,
  ]);
  await expectAccessible(phone);
  await pickFromSetMenu(phone, 'Fresh', 'Download');
  await expect(setRow(phone, 'Fresh')).toContainText('Downloaded');

  await radio(phone, 'In progress').click();
  await expect(rows).toHaveText([/Begun/]);
  await checkbox(phone, 'Downloaded').click();
  await button(phone, 'Show all sets').click();
  await checkbox(phone, 'Downloaded').click();
  await expect(rows).toHaveText([/Fresh/]);

  await checkbox(phone, 'Downloaded').click();
  await button(phone, /^Done/).click();
  await expect(phone).toHaveURL(`/app/sets/${done.id}/results`);
});

for (const { state, completed, used, incorrect } of [
  {
    state: 'an unfinished set makes its questions unused again',
    completed: false,
    used: 0,
    incorrect: 0,
  },
  { state: 'a completed set keeps its history', completed: true, used: 3, incorrect: 2 },
]) {
  test(`deleting ${state}`, async ({ phone, student, server, createSet }) => {
    const inBank = (await loadCatalog(server.db)).entries.length;
    const set = await createSet({ name: 'Enzymes' });
    await push(student, [...threeAnswers(set), ...(completed ? [end(set)] : [])]);
    await phone.goto('/app/new');
    await expect(radio(phone, `Unused, ${inBank - 3}`)).toBeVisible();

    await phone.goto('/app/sets');
    await pickFromSetMenu(phone, 'Enzymes', 'Delete');
    await button(phone, 'Delete set').click();
    await button(phone, 'Build a set').click();
    await expect(radio(phone, `Unused, ${inBank - used}`)).toBeVisible();
    await expect(radio(phone, `Incorrect, ${incorrect}`)).toBeVisible();
    await expect.poll(() => pullSet(student, set.id)).toMatchObject({ deleted: true });
  });
}

test('a swipe removes a download or asks to delete, and does not open the set', async ({
  phone,
  createSet,
}) => {
  await createSet({ name: 'Enzymes' });
  await phone.goto('/app/sets');
  const row = setRow(phone, 'Enzymes');
  await pickFromSetMenu(phone, 'Enzymes', 'Download');
  await expect(row).toContainText('Downloaded');

  await swipeLeft(phone, row);
  await button(row, 'Remove download').click();
  await expect(row).not.toContainText('Downloaded');
  await expect(button(row, 'Delete')).toBeHidden();

  await swipeLeft(phone, row);
  await button(row, 'Delete').click();
  await button(phone, 'Cancel').click();
  await expect(button(row, 'Delete')).toBeHidden();
  await expect(phone).toHaveURL('/app/sets');
  await button(row, /^Enzymes/).tap();
  await expect(phone).toHaveURL(/\/app\/sets\/./);
});

test('a new name must not be blank, stays text, and survives a tap outside', async ({
  phone,
  student,
  createSet,
}) => {
  const name = '<b>Km</b> & *Vmax* 🧪';
  const { id } = await createSet({ name: 'Enzymes' });
  await phone.goto('/app/sets');
  await pickFromSetMenu(phone, 'Enzymes', 'Rename');
  await textbox(phone, 'Name').fill('   ');
  await button(phone, 'Save').click();
  await expect(phone.getByText('Enter a name.')).toBeVisible();

  await textbox(phone, 'Name').fill(` ${name} `);
  await phone.touchscreen.tap(195, 20);
  await textbox(phone, 'Name').press('Enter');
  await expect(setRow(phone, name)).toContainText(name);
  await expect.poll(() => pullSet(student, id)).toMatchObject({ name });
});

test('a tap outside a menu closes it, and presses nothing beneath', async ({
  phone,
  createSet,
}) => {
  await createSet({ name: 'Enzymes' });
  await phone.goto('/app/sets');
  const { x, y } = await setRow(phone, 'Enzymes').boundingBox();
  await button(phone, 'More for Enzymes').tap();
  await expect(button(phone, 'Rename')).toBeVisible();
  await phone.touchscreen.tap(x + 60, y + 30);
  await expect(phone.getByRole('dialog')).toBeHidden();
  await expect(phone).toHaveURL('/app/sets');
});

test('a dialog hands the focus back, and no menu outlives its screen', async ({
  desktop,
  createSet,
}) => {
  await createSet({ name: 'Enzymes' });
  await desktop.reload();
  await tab(desktop, 'Sets').click();
  await pickFromSetMenu(desktop, 'Enzymes', 'Rename');
  await button(desktop, 'Cancel').click();
  await expect(button(desktop, 'More for Enzymes')).toBeFocused();

  await desktop.keyboard.press('Enter');
  await expect(button(desktop, 'Rename')).toBeVisible();
  await desktop.goBack();
  await expect(desktop.getByText('Recommended for you')).toBeVisible();
  await expect(desktop.getByRole('dialog')).toBeHidden();
});

test('a long list draws only the rows near the screen', async ({ phone, student, createSet }) => {
  const { questionIds } = await createSet({ name: 'Oldest' });
  for (let number = 1; number < 150; number += 1)
    await postSet(student, questionIds, { name: `Set ${number}` });
  await phone.goto('/app/sets');
  await expect(setRow(phone, 'Set 149')).toBeVisible();
  expect(await phone.getByRole('listitem').count()).toBeLessThan(50);
});
