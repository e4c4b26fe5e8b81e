import { responseTo } from '@stemlark/domain/sets';
import { answer, creation } from '../../../test/app/device';
import { signedInDevice } from '../../../test/app/signedIn';
import { createFakeApi } from '../../../test/fake/fakeApi';

async function start() {
  const api = createFakeApi();
  const user = api.accounts.add('student@example.com');
  const network = { figuresLeft: Infinity, figuresSent: 0 };
  const { device, app } = await signedInDevice(api, user.email, async (request) => {
    if (request.url.startsWith('/figures')) {
      if (network.figuresLeft-- <= 0) throw new Error('The network was cut.');
      network.figuresSent++;
    }
    return api.send(request);
  });
  await app.study().save(creation('s', ['q1', 'q2', 'q5', 'q6', 'q7']), answer('s', 'q1', 2));
  return { api, user, network, device, app };
}

async function settle(app) {
  await app.study().sync();
  await app.study().downloads.catchUp();
  return app.state().downloads.get('s');
}

async function download(app) {
  await app.study().downloads.add('s');
  return settle(app);
}

test('a downloaded set opens offline after a restart, from wherever its folder now is', async () => {
  const { device, app } = await start();
  const { status, bytes } = await download(app);
  const bundle = await app.study().api.request({ url: '/downloads/s' });
  const fileBytes = [...device.files.values()].reduce((sum, file) => sum + file.length, 0);
  expect([status, bytes]).toEqual(['ready', fileBytes + Buffer.byteLength(JSON.stringify(bundle))]);

  device.online = false;
  const reopened = await device.launch();
  const { questions, passages } = await reopened
    .study()
    .content.load(reopened.state().sets.get('s'));
  expect([questions.length, passages.size]).toEqual([5, 1]);
  expect(await reopened.study().figures.load(questions[0].figures.f.dark)).toMatch(
    /^file:\/\/\/launch-2\//,
  );
});

test('a download cut off halfway is not ready, and carries on from there after a restart', async () => {
  const { device, app, network } = await start();
  network.figuresLeft = 5;
  expect((await download(app)).status).toBe('queued');

  network.figuresLeft = Infinity;
  expect((await settle(await device.launch())).status).toBe('ready');
  expect([network.figuresSent, device.files.size]).toEqual([10, 10]);
});

test('a download with no room fails, leaves no files, and can be tried again', async () => {
  const { device, app } = await start();
  device.freeBytes = 5000;
  expect(await download(app)).toMatchObject({
    status: 'failed',
    error: 'Not enough space.',
    bytes: 0,
  });
  expect(device.files.size).toBe(0);

  device.freeBytes = 1e9;
  expect((await download(app)).status).toBe('ready');
});

test('a new version refreshes the download, drops its old figures and keeps the answers', async () => {
  const { api, device, app } = await start();
  await download(app);
  Object.assign(api.bank.questions[0], { version: 2, stem: 'Corrected', figures: {} });
  await settle(app);

  device.online = false;
  const set = app.state().sets.get('s');
  expect((await app.study().content.load(set)).questions[0].stem).toBe('Corrected');
  expect([device.files.size, responseTo(set, 'q1').chosenIndex]).toEqual([8, 2]);
});

test('clearing downloads frees the files and touches no answer', async () => {
  const { device, app } = await start();
  await download(app);
  await app.study().downloads.clear();
  const { downloads, sets } = (await device.launch()).state();
  expect([downloads.size, device.files.size, responseTo(sets.get('s'), 'q1').chosenIndex]).toEqual([
    0, 0, 2,
  ]);
});

test('a set deleted on another device takes its download with it', async () => {
  const { api, user, device, app } = await start();
  await download(app);
  const other = (await signedInDevice(api, user.email)).app;
  await other.study().save({ entity: 'delete', setId: 's' });
  await other.study().sync();
  expect([await settle(app), device.files.size]).toEqual([undefined, 0]);
});

test('a lapse found at one sync is remembered offline', async () => {
  const { user, device, app } = await start();
  await download(app);
  user.subscriptionActive = false;
  await app.study().sync();
  device.online = false;
  expect((await device.launch()).session.getState().user.subscriptionActive).toBe(false);
});

test('a set made offline from a downloaded set’s questions opens', async () => {
  const { device, app } = await start();
  await download(app);
  device.online = false;
  const { questions } = await app.study().content.load({ id: 'redo', questionIds: ['q2', 'q6'] });
  expect(questions.map(({ id }) => id)).toEqual(['q2', 'q6']);
});

test('a download that could not be refreshed gives way to the corrected question', async () => {
  const { api, device, app } = await start();
  await download(app);
  Object.assign(api.bank.questions[0], { version: 2, stem: 'Corrected' });
  device.freeBytes = 0;
  expect((await settle(app)).status).toBe('ready');
  expect((await app.study().content.load(app.state().sets.get('s'))).questions[0].stem).toBe(
    'Corrected',
  );
});

test('a disk too full even to record the failure still shows “Not enough space.”', async () => {
  const { device, app } = await start();
  device.online = false;
  await download(app);
  device.online = true;
  await app.study().sync();
  Object.assign(device, { diskFull: true, freeBytes: 0 });
  await app.study().downloads.catchUp();
  expect(app.state().downloads.get('s')).toMatchObject({
    status: 'failed',
    error: 'Not enough space.',
  });
});

test('a download and an open set follow a bank that was restored to an earlier version', async () => {
  const { api, device, app } = await start();
  const stemShown = async ({ study, state }) =>
    (await study().content.load(state().sets.get('s'))).questions[0].stem;
  Object.assign(api.bank.questions[0], { version: 2, stem: 'Corrected' });
  await download(app);
  expect(await stemShown(app)).toBe('Corrected');

  Object.assign(api.bank.questions[0], { version: 1, stem: 'Original' });
  await settle(app);
  device.online = false;
  expect(await stemShown(app)).toBe('Original');
});
