import { answer, push } from '../test/server/work';
import {
  button,
  expectAccessible,
  pickFromSetMenu,
  radio,
  setRow,
  tab,
  textbox,
} from './support/controls';
import { setOffline } from './support/devices';
import { expect, test } from './support/test';

test('theme, font size and defaults apply at once and outlast a restart', async ({ phone }) => {
  const preview = phone.getByText(/^An enzyme speeds/);
  const expectDarkAndLargest = async () => {
    await expect(phone.getByRole('main')).toHaveCSS('background-color', 'rgb(15, 15, 20)');
    await expect(preview).toHaveCSS('font-size', '24px');
  };
  await tab(phone, 'Settings').click();
  await expect(preview).toHaveCSS('font-size', '16px');
  for (const choice of ['Dark', 'Size 5', /^Exam/, /^1\.25x/]) await radio(phone, choice).click();
  await expectDarkAndLargest();
  await expectAccessible(phone);

  await phone.reload();
  await expectDarkAndLargest();
  await phone.goto('/app/new');
  await expect(radio(phone, /^Exam/)).toBeChecked();
  await expect(radio(phone, /^1\.25x/)).toBeChecked();
});

test('the system theme is followed as it changes', async ({ phone }) => {
  await expect(phone.getByRole('main')).toHaveCSS('background-color', 'rgb(246, 245, 251)');
  await phone.emulateMedia({ colorScheme: 'dark' });
  await expect(phone.getByRole('main')).toHaveCSS('background-color', 'rgb(15, 15, 20)');
});

test('Clear downloads frees the storage and keeps the answers', async ({
  phone,
  student,
  createSet,
}) => {
  const { id, questionIds } = await createSet({ name: 'Flight' });
  await push(student, [answer(id, questionIds[0], 1)]);
  await phone.goto('/app/sets');
  await pickFromSetMenu(phone, 'Flight', 'Download');
  await expect(setRow(phone, 'Flight')).toContainText('Downloaded');

  await tab(phone, 'Settings').click();
  await expect(phone.getByText(/^[1-9][\d.]* [KM]B used$/)).toBeVisible();
  await button(phone, 'Clear downloads').click();
  await button(phone, 'Clear').click();
  await expect(phone.getByText('0 KB used', { exact: true })).toBeVisible();

  await tab(phone, 'Sets').click();
  await expect(setRow(phone, 'Flight')).toContainText('1 of 5 answered');
  await expect(setRow(phone, 'Flight')).not.toContainText('Downloaded');
});

test('a display name that could not be saved is kept for another try', async ({
  phone,
  student,
}) => {
  await tab(phone, 'Settings').click();
  await expect(phone.getByText('Up to date')).toBeVisible();
  await button(phone, 'Change display name').click();
  await textbox(phone, 'Name').fill('Zoë');
  await setOffline(phone, true);
  await button(phone, 'Save').click();
  await expect(phone.getByRole('dialog').getByRole('alert')).toContainText('Can’t reach Stemlark.');

  await setOffline(phone, false);
  await button(phone, 'Save').click();
  await expect(phone.getByText('Zoë', { exact: true })).toBeVisible();
  expect((await student.call('GET', '/me')).body).toMatchObject({ displayName: 'Zoë' });
});

test('signing out with unsent work says so first', async ({ phone, createSet }) => {
  await createSet({ name: 'Enzymes' });
  await phone.goto('/app/sets');
  await pickFromSetMenu(phone, 'Enzymes', 'Delete');
  await setOffline(phone, true);
  await button(phone, 'Delete set').click();
  await expect(phone.getByText('Saved offline — will sync.')).toBeVisible();
  await tab(phone, 'Settings').click();
  await button(phone, 'Sign out').click();
  await expect(phone.getByRole('dialog')).toContainText('has not been sent yet');
});

test('the Tab key stays out of the tabs that are not showing', async ({ desktop }) => {
  await tab(desktop, 'Settings').click();
  await expect(radio(desktop, 'System')).toBeVisible();
  // The first stop is the page itself, so that the arrow keys can scroll it.
  await desktop.keyboard.press('Tab');
  await desktop.keyboard.press('Tab');
  await expect(button(desktop, 'Change display name')).toBeFocused();
});

test('on small phones every segment is wide enough to tap, none breaks a word, and the page fits', async ({
  phone,
}) => {
  await tab(phone, 'Settings').click();
  await expect(radio(phone, /^2x/)).toBeVisible();
  const misfits = () =>
    phone
      .getByRole('radio')
      .evaluateAll((segments: HTMLElement[]) =>
        segments
          .filter((one) => one.offsetWidth < 44 || one.offsetHeight > 52)
          .map((one) => one.ariaLabel),
      );
  for (const width of [320, 360, 375]) {
    await phone.setViewportSize({ width, height: 568 });
    await expect.poll(misfits).toEqual([]);
    await expect.poll(() => phone.evaluate(() => document.body.scrollWidth)).toBe(width);
  }
});
