import { setPlanEnd } from '../server/auth/users';
import {
  button,
  expectAccessible,
  pickFromSetMenu,
  setRow,
  tab,
  textbox,
} from './support/controls';
import { setOffline, signIn } from './support/devices';
import { expect, test } from './support/test';

test('Sign-in corrects a bad address and a wrong code, resends, and takes a pasted code', async ({
  openDevice,
  server,
  student,
}) => {
  const { email } = student.user;
  const page = await openDevice('mobile');
  await textbox(page, 'Email').fill('not an address');
  await button(page, 'Send code').click();
  await expect(page.getByText('Enter a valid email address.')).toBeVisible();
  await expectAccessible(page);

  await textbox(page, 'Email').fill(email.toUpperCase());
  await textbox(page, 'Email').press('Enter');
  await expect(textbox(page, 'Code')).toBeFocused();
  await expect(button(page, /^Resend in/)).toBeDisabled();
  await expect.poll(() => server.mailbox.latest(email)).toBeTruthy();
  const first = server.mailbox.latest(email);
  await textbox(page, 'Code').fill(first.code === '111111' ? '222222' : '111111');
  await expect(page.getByRole('alert')).toContainText(/code/);

  await page.clock.setSystemTime(Date.now() + 31_000);
  await button(page, 'Resend code').click();
  await expect(textbox(page, 'Code')).toHaveValue('');
  await expect.poll(() => server.mailbox.latest(email)).not.toBe(first);
  const { code } = server.mailbox.latest(email);
  await textbox(page, 'Code').fill(` ${code.slice(0, 3)} ${code.slice(3)} `);
  await expect(page).toHaveURL('/app/home');
});

test('the development panel offers only the code just sent', async ({
  openDevice,
  server,
  student,
}) => {
  const { email } = student.user;
  await server.call('POST', '/auth/code', { email });
  const page = await openDevice('desktop');
  await textbox(page, 'Email').fill(email);
  await button(page, 'Send code').click();
  await button(page, /^Use mailed/).click();
  await expect(page).toHaveURL(/\/app\/home/);
});

test('with no connection, Sign-in says so and keeps the address', async ({
  openDevice,
  server,
  student,
}) => {
  const page = await openDevice('desktop');
  await textbox(page, 'Email').fill(student.user.email);
  await setOffline(page, true);
  await button(page, 'Send code').click();
  await expect(page.getByRole('alert')).toContainText('try again');
  await expect(textbox(page, 'Email')).toHaveValue(student.user.email);

  await setOffline(page, false);
  await signIn(page, server, student.user.email);
  await expect(page).toHaveTitle('Home · Stemlark');
});

test('a lapsed plan leads to Paywall from any address, and a purchase leads to Home', async ({
  openDevice,
  server,
  student,
}) => {
  await setPlanEnd(server.db, [student.user.email], new Date());
  const page = await openDevice('mobile');
  await signIn(page, server, student.user.email);
  await expect(page.getByRole('heading', { name: 'Your plan has ended' })).toBeVisible();
  await expectAccessible(page);

  await page.goto('/app/new');
  await button(page, 'Subscribe').click();
  await expect(page).toHaveURL('/app/home');
});

test('downloads lock after a lapse, offline too, and open after a restore', async ({
  phone,
  server,
  student,
  createSet,
}) => {
  const { id } = await createSet({ name: 'Flight' });
  await phone.goto('/app/sets');
  await pickFromSetMenu(phone, 'Flight', 'Download');
  await expect(setRow(phone, 'Flight')).toContainText('Downloaded');

  await setPlanEnd(server.db, [student.user.email], new Date());
  await phone.reload();
  await button(phone, 'View sets').click();
  await expect(setRow(phone, 'Flight')).toContainText('Download locked');
  await phone.reload();
  await button(phone, /^Flight/).click();
  await expect(phone).toHaveURL('/app/plan');

  await setOffline(phone, true);
  await phone.goto(`/app/sets/${id}`);
  await expect(phone.getByText('1 set and 1 download locked')).toBeVisible();

  await setOffline(phone, false);
  await button(phone, 'Restore').click();
  await tab(phone, 'Sets').click();
  await expect(setRow(phone, 'Flight')).toContainText('Downloaded');
  await setOffline(phone, true);
  await button(phone, /^Flight/).click();
  await expect(phone.getByText('1 of 5', { exact: true })).toBeVisible();
});

test('deleting the account asks first, and then the server no longer knows it', async ({
  phone,
  student,
}) => {
  await tab(phone, 'Settings').click();
  await button(phone, 'Delete my account').click();
  await expect(button(phone, 'Cancel')).toBeFocused();
  await button(phone, 'Delete everything').click();
  await expect(phone.getByText('Your account and its history have been deleted.')).toBeVisible();
  expect((await student.call('GET', '/me')).status).toBe(401);
});
