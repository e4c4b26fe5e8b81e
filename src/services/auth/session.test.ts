import { answeredCount } from '@stemlark/domain/sets';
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
