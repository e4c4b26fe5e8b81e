import { fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../App';
import { createDevice, creation } from '../../test/app/device';
import { signedInDevice } from '../../test/app/signedIn';
import { createFakeApi } from '../../test/fake/fakeApi';

const EMAIL = 'student@example.test';
const PATIENT = { timeout: 30_000 };
const see = (text) => screen.findByText(text, {}, PATIENT);
const press = async (role, name) =>
  fireEvent.press(await screen.findByRole(role, { name }, PATIENT));

let api, user;
beforeEach(() => {
  api = createFakeApi();
  user = api.accounts.add(EMAIL);
});

test('a phone with neither passkeys nor Billing signs in, and waits for its provider’s plan', async () => {
  user.subscriptionActive = false;
  render(<App services={createDevice(api.send).services()} />);
  await see('Send code');
  expect(screen.queryByText('Use a passkey')).toBeNull();
  fireEvent.changeText(screen.getByLabelText('Email'), EMAIL);
  await press('button', 'Send code');
  await see('Check your email');
  fireEvent.changeText(screen.getByLabelText('Code'), api.accounts.mailedCode(EMAIL));

  await see(/^Your prep provider activates this plan/);
  expect(screen.queryByText('Subscribe')).toBeNull();
  await press('button', 'Restore');
  await see('No active plan was found for this account.');

  user.subscriptionActive = true;
  await press('button', 'Restore');
  await press('button', 'New set');
  expect(await see(/^\d+ available$/)).toBeOnTheScreen();
});

test('a download that finds no space says so, and can be tried again', async () => {
  const { device, app } = await signedInDevice(api, EMAIL);
  await app.study().save(creation('set', [app.state().catalog.entries[0].id]));
  device.freeBytes = 0;
  render(<App services={device.services()} />);

  await press('tab', 'Sets');
  await press('button', 'More for Enzymes');
  await press('button', 'Download');
  await see('Not enough space.');

  device.freeBytes = 1e9;
  await press('button', 'Retry download');
  expect(await see('Downloaded')).toBeOnTheScreen();
});

test('Settings counts the changes that wait, and explains one that was set aside', async () => {
  const { device, app } = await signedInDevice(api, EMAIL);
  await app.study().save(creation('set', [app.state().catalog.entries[0].id]));
  await app.study().save({ entity: 'name', setId: 'set', name: 'x'.repeat(200) });
  device.online = false;
  render(<App services={device.services()} />);

  await press('tab', 'Settings');
  await see('2 changes to send');
  device.online = true;
  await press('button', 'Sync now');
  await see('1 change could not be synced.');
  await press('button', 'Details');
  expect(await see('New name')).toBeOnTheScreen();
});
