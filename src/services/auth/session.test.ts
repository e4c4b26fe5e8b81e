import { answeredCount } from '@stemlark/domain/sets';
import { createBrowser } from '../../../test/app/browser';
import { answer, creation } from '../../../test/app/device';
import { signedInDevice, signIn } from '../../../test/app/signedIn';
import { createFakeApi } from '../../../test/fake/fakeApi';

const FIVE = ['q1', 'q2', 'q3', 'q4', 'q5'];

async function withFiveQueued() {
  const api = createFakeApi();
  const [first, second] = ['first@example.com', 'second@example.com'].map(api.accounts.add);
  const { device, app } = await signedInDevice(api, first.email);
  await app.study().save(creation('s', FIVE), ...FIVE.map((id) => answer('s', id, 0)));
  return { api, first, second, device, app };
}

test('an expired token is refreshed without the student noticing', async () => {
  const { api, app, first } = await withFiveQueued();
  api.accounts.expireSessionTokens();
  expect(await app.study().sync()).toBe(true);
  expect(answeredCount(api.setsOf(first).get('s'))).toBe(5);
});

test('a slow sync does not undo a plan that was renewed while it ran', async () => {
  const api = createFakeApi();
  const user = api.accounts.add('first@example.com');
  let meanwhile = async () => undefined;
  const { app } = await signedInDevice(api, user.email, async (request) => {
    const reply = structuredClone(await api.send(request));
    if (request.url.startsWith('/sets')) await meanwhile();
    return reply;
  });
  user.subscriptionActive = false;
  await app.study().sync();
  meanwhile = () => {
    user.subscriptionActive = true;
    return app.account.refreshUser();
  };
  await app.study().sync();
  expect(app.session.getState().user.subscriptionActive).toBe(true);
});

test('unsent work waits for its owner while another student uses the device', async () => {
  const { api, app, first, second } = await withFiveQueued();
  api.accounts.endSessions();
  await app.study().sync();
  expect(app.session.getState().user).toBeNull();

  await signIn(api, app, second.email);
  expect(app.state()).toMatchObject({ sets: new Map(), pending: [] });
  await app.account.signOut();
  expect([api.setsOf(first).since(0), api.setsOf(second).since(0)]).toEqual([[], []]);

  await signIn(api, app, first.email);
  expect(answeredCount(api.setsOf(first).get('s'))).toBe(5);
});

test('signing out sends the queue, then leaves nothing of the student behind', async () => {
  const { api, device, app, first } = await withFiveQueued();
  await app.study().downloads.add('s');
  await app.study().sync();
  await app.study().downloads.catchUp();
  await app.study().save(answer('s', 'q1', null));
  await app.account.signOut();

  expect(answeredCount(api.setsOf(first).get('s'))).toBe(4);
  expect(device.files.size).toBe(0);
  const database = await device.services().openDatabase();
  for (const table of ['sets', 'pending_changes', 'downloads', 'notes']) {
    expect(
      await database.read((sql) =>
        sql.getAllAsync(`SELECT 1 FROM ${table} WHERE user_id = ?`, [first.id]),
      ),
    ).toEqual([]);
  }
});

test('signing out offline keeps the queue and says so', async () => {
  const { api, device, app, first } = await withFiveQueued();
  device.online = false;
  await app.account.signOut();
  expect(app.session.getState()).toMatchObject({
    user: null,
    notice: expect.stringContaining('not been sent'),
  });

  device.online = true;
  await signIn(api, app, first.email);
  expect(answeredCount(api.setsOf(first).get('s'))).toBe(5);
});

test('a stored session opens offline for 30 days, and no longer', async () => {
  const { device, first } = await withFiveQueued();
  device.online = false;
  const userOnDay = async (day) => {
    device.now = () => Date.now() + day * 86_400_000;
    return (await device.launch()).session.getState().user;
  };
  expect(await userOnDay(29)).toEqual(first);
  expect(await userOnDay(31)).toBeNull();
});

test('signing out of a session that the server has ended still erases the student’s data', async () => {
  const { api, device, app } = await withFiveQueued();
  await app.study().sync();
  api.accounts.endSessions();
  await app.account.signOut();

  const database = await device.services().openDatabase();
  expect(await database.read((sql) => sql.getAllAsync('SELECT id FROM sets', []))).toEqual([]);
});

test.each(['diskFull', 'keychainBroken'])(
  'a refused session leads to Sign-in in spite of %s',
  async (trouble) => {
    const { api, device, app } = await withFiveQueued();
    api.accounts.endSessions();
    device[trouble] = true;
    await app.study().sync();
    expect(app.session.getState().user).toBeNull();
  },
);

test('a sign-out that could not be stored is refused, and the student can go on working', async () => {
  const { device, app } = await withFiveQueued();
  Object.assign(device, { online: false, diskFull: true });
  await expect(app.account.signOut()).rejects.toThrow();

  Object.assign(device, { online: true, diskFull: false });
  expect(await app.study().sync()).toBe(true);
});

test('a keychain that can’t be read costs a sign-in, and no work', async () => {
  const { api, device, first } = await withFiveQueued();
  device.keychainBroken = true;
  const app = await device.launch();
  device.keychainBroken = false;
  await app.study().sync();
  expect(app.session.getState().user).toBeNull();

  await signIn(api, app, first.email);
  expect(answeredCount(api.setsOf(first).get('s'))).toBe(5);
});

test('the cookie that an offline sign-out leaves in a browser lets nobody back in', async () => {
  const api = createFakeApi();
  const { email } = api.accounts.add('student@example.com');
  const { device, cookie } = createBrowser(api.send);
  await signIn(api, await device.launch(), email);
  const reloaded = await device.launch();
  expect(await reloaded.study().sync()).toBe(true);

  device.online = false;
  await reloaded.account.signOut();
  const leftover = cookie.refreshToken;
  expect(leftover).not.toBeNull();
  expect(reloaded.session.getState().notice).toContain('reload this page');
  expect((await device.launch()).session.getState().user).toBeNull();

  device.online = true;
  const visitor = await device.launch();
  await expect(visitor.account.refreshUser()).rejects.toMatchObject({ status: 401 });
  expect([visitor.session.getState().user, cookie.refreshToken]).toEqual([null, null]);
  expect(() => api.accounts.refresh(leftover)).toThrow('unauthorized');
});

test('a failing device never opens one student’s data with another’s tokens', async () => {
  const { api, device, app, second } = await withFiveQueued();
  api.accounts.endSessions();
  device.diskFull = true;
  await app.study().sync();
  await expect(signIn(api, app, second.email)).rejects.toThrow('full');

  device.diskFull = false;
  const reopened = await device.launch();
  await reopened.study().sync();
  expect([reopened.session.getState().user, api.setsOf(second).since(0)]).toEqual([null, []]);
});
