import { responseTo, scoreOf } from '@stemlark/domain/sets';
import { answer, creation } from '../../../test/app/device';
import { signedInDevice, signIn } from '../../../test/app/signedIn';
import { createFakeApi } from '../../../test/fake/fakeApi';

/** The backup has "old" with one answer. The phone has synced another, and all of "new", since. */
async function afterRestore() {
  const api = createFakeApi();
  const user = api.accounts.add('student@example.com');
  const server = api.setsOf(user);
  const { device, app } = await signedInDevice(api, user.email);
  await app.study().save(creation('old', ['q1', 'q2', 'q3']), answer('old', 'q1', 0, true));
  await app.study().sync();
  const restore = server.backUp();
  await app
    .study()
    .save(
      answer('old', 'q2', 1, true),
      creation('new', ['q5', 'q6']),
      answer('new', 'q5', 0, true),
    );
  await app.study().sync();
  const before = ['old', 'new'].map(server.get);
  restore();
  return { api, user, server, device, app, before };
}

async function settle(app) {
  for (let round = 0; round < 3; round++) await app.study().sync();
}

const rightAnswers = (sets) => ['old', 'new'].map((id) => scoreOf(sets.get(id)).correct);
const UNTROUBLED = { pending: [], setAside: [], alerts: [] };

test('an idle phone gives a restored server what it lost', async () => {
  const { app, server, before } = await afterRestore();
  await settle(app);
  expect(['old', 'new'].map(server.get)).toEqual(before);
  expect(app.state()).toMatchObject(UNTROUBLED);
});

test.each([
  [answer('old', 'q3', 2, true), [3, 1]],
  [answer('new', 'q6', 1, true), [2, 2]],
])('a student who carries on loses nothing, across a restart too: %#', async (next, right) => {
  const { device, app, server } = await afterRestore();
  await app.study().save(next);
  await app.study().sync();
  expect(rightAnswers(app.state().sets)).toEqual(right);
  expect(app.state().alerts).toEqual([]);

  const reopened = await device.launch();
  await settle(reopened);
  expect(rightAnswers(server)).toEqual(right);
  expect(reopened.state()).toMatchObject(UNTROUBLED);
});

test('a set that the server lost can be deleted', async () => {
  const { app } = await afterRestore();
  await app.study().save({ entity: 'delete', setId: 'new' });
  await settle(app);
  expect(app.state().sets.get('new').deleted).toBe(true);
  expect(app.state()).toMatchObject(UNTROUBLED);
});

test('signing in again finds the loss, though another device has written since', async () => {
  const { api, user, app, server } = await afterRestore();
  api.accounts.endSessions();
  const other = (await signedInDevice(api, user.email)).app.study();
  await other.save(creation('later', ['q9']));
  await other.sync();

  await app.study().sync();
  await signIn(api, app, user.email);
  await settle(app);
  expect(rightAnswers(server)).toEqual([2, 1]);
});

test('an answer given since the restore beats the one that is sent again', async () => {
  const { api, user, app, server } = await afterRestore();
  const { device, app: other } = await signedInDevice(api, user.email);
  device.now = () => Date.now() + 60_000;
  await other.study().save(answer('old', 'q2', 3));
  await other.study().sync();
  await settle(app);
  expect(responseTo(server.get('old'), 'q2').chosenIndex).toBe(3);
  expect(app.state().sets.get('old')).toEqual(server.get('old'));
});

test('a lost set whose questions were lost too is set aside, once', async () => {
  const { api, device, app } = await afterRestore();
  api.bank.questions.length = 4;
  await settle(app);
  const reopened = await device.launch();
  await settle(reopened);
  const { sets, pending, setAside } = reopened.state();
  expect([[...sets.keys()], pending]).toEqual([['old'], []]);
  expect(setAside.map(({ change }) => change.entity)).toEqual(['create', 'answer']);
});
