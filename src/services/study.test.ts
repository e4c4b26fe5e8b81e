import { responseTo, scoreOf } from '@stemlark/domain/sets';
import { answer, creation } from '../../test/app/device';
import { signedInDevice } from '../../test/app/signedIn';
import { createFakeApi } from '../../test/fake/fakeApi';
import { fakeBank } from '../../test/fake/fakeBank';

const EMAIL = 'student@example.com';
const HOUR = 3_600_000;
const aMomentLater = () => new Promise((wake) => setTimeout(wake, 1100));

async function start() {
  const api = createFakeApi(fakeBank(59));
  const server = api.setsOf(api.accounts.add(EMAIL));
  const requests = [];
  const phone = await signedInDevice(api, EMAIL, (request) => {
    requests.push(request);
    return api.send(request);
  });
  await phone.app.study().save(creation('s', ['q1', 'q2', 'q3']));
  await phone.app.study().sync();
  return { api, server, requests, ...phone };
}

const chosen = (sets, questionId) => responseTo(sets.get('s'), questionId)?.chosenIndex;

test('a choice outlives the app being killed at once', async () => {
  const { device, app } = await start();
  device.online = false;
  await app.study().save(answer('s', 'q1', 2));
  expect(chosen((await device.launch()).state().sets, 'q1')).toBe(2);
});

test('an answer given offline with two seconds left counts, however late it arrives', async () => {
  const { device, app, server } = await start();
  device.online = false;
  await app.study().save(answer('s', 'q1', 0, true));
  device.now = () => Date.now() + 2000;
  await app.study().save({ entity: 'end', setId: 's' });
  expect(await app.study().sync()).toBe(false);
  expect(app.state().online).toBe(false);

  device.online = true;
  await app.study().sync();
  expect(server.get('s').status).toBe('completed');
  expect(scoreOf(server.get('s'))).toEqual({ total: 3, correct: 1, incorrect: 0, omitted: 2 });
});

test('the later answer wins though its phone is an hour slow', async () => {
  const { api, device, app, server } = await start();
  const other = (await signedInDevice(api, EMAIL)).app;
  device.now = () => Date.now() - HOUR;
  await app.study().sync();

  await other.study().save(answer('s', 'q1', 1));
  await other.study().sync();
  await aMomentLater();
  await app.study().save(answer('s', 'q1', 3));
  await app.study().sync();
  await other.study().sync();
  expect([chosen(server, 'q1'), chosen(other.state().sets, 'q1')]).toEqual([3, 3]);
});

test('a 409 leaves the server’s newer answer on screen and empties the queue', async () => {
  const { api, app } = await start();
  const other = (await signedInDevice(api, EMAIL)).app;
  await app.study().save(answer('s', 'q1', 1));
  await aMomentLater();
  await other.study().save(answer('s', 'q1', 2));
  await other.study().sync();

  expect(await app.study().sync()).toBe(true);
  expect(chosen(app.state().sets, 'q1')).toBe(2);
  expect(app.state().pending).toEqual([]);
});

test('59 questions taken offline go up in three requests', async () => {
  const { api, app, requests, server } = await start();
  const ids = api.bank.questions.map(({ id }) => id);
  await app.study().save(creation('long', ids));
  for (const [index, questionId] of ids.entries()) {
    await app.study().save({ entity: 'position', setId: 'long', currentIndex: index });
    for (let seconds = 5; seconds < 97; seconds += 5) {
      await app.study().save({
        entity: 'time',
        setId: 'long',
        questionId,
        timeSpentSec: seconds,
        elapsedSec: index * 95 + seconds,
      });
    }
    await app.study().save(answer('long', questionId, 0));
  }
  await app.study().save({ entity: 'end', setId: 'long' });

  requests.length = 0;
  await app.study().sync();
  expect(requests.map(({ method }) => method)).toEqual(['POST', 'PUT', 'GET']);
  expect(server.get('long')).toMatchObject({ elapsedSec: 59 * 95, currentIndex: 58 });
  expect(scoreOf(server.get('long'))).toMatchObject({ correct: 15, omitted: 0 });
});

test('a change that can never be valid is set aside for good, and the queue goes on', async () => {
  const { device, app, server } = await start();
  await app.study().save(answer('s', 'q40', 0), answer('s', 'q2', 1));
  await app.study().sync();
  expect(chosen(server, 'q2')).toBe(1);
  expect(app.state().alerts).toMatchObject([{ title: 'A change was not accepted' }]);
  expect((await device.launch()).state()).toMatchObject({
    pending: [],
    setAside: [{ refusal: 'That question is not in the set.' }],
  });
});

test('a write that fails is reported, and is not shown as saved', async () => {
  const { device, app } = await start();
  device.diskFull = true;
  expect(await app.study().save(answer('s', 'q1', 2))).toBe(false);
  expect(chosen(app.state().sets, 'q1')).toBeUndefined();
  expect(app.state().alerts).toMatchObject([{ title: 'That was not saved' }]);

  device.diskFull = false;
  expect(await app.study().save(answer('s', 'q1', 2))).toBe(true);
});

test('the student is told when a late answer changes a finished score', async () => {
  const { api, app } = await start();
  const other = (await signedInDevice(api, EMAIL)).app;
  await other.study().save(answer('s', 'q1', 0, true));
  await app.study().save({ entity: 'end', setId: 's' });
  await app.study().sync();
  expect(app.state().alerts).toEqual([]);

  await other.study().sync();
  await app.study().sync();
  expect(app.state().alerts[0].message).toContain('is now 1 of 3, from 0');
});
