import assert from 'node:assert/strict';
import { after, before, it } from 'node:test';
import { softAuthenticator } from '../../test/server/authenticator';
import { startTestServer } from '../../test/server/testServer';

const FINGERPRINT = Array(32).fill('00').join(':');
const env = {
  IOS_APP_IDS: 'TEAM.test.stemlark',
  ANDROID_PACKAGE: 'test.stemlark',
  ANDROID_CERT_FINGERPRINTS: FINGERPRINT,
};

let server;
before(async () => (server = await startTestServer({ env })));
after(() => server.stop());

const challenge = async () => (await server.call('POST', '/auth/passkey-options')).body;
const signIn = (credential) =>
  server.call('POST', '/auth/signin', { method: 'passkey', credential, delivery: 'body' });

async function withPasskey(origin = server.url) {
  const student = await server.student();
  const device = softAuthenticator(origin);
  const credential = device.create((await student.call('POST', '/passkeys/options')).body);
  const { status, body } = await student.call('POST', '/passkeys', { name: 'Phone', credential });
  assert.equal(status, 201);
  return { ...student, device, id: body.id };
}

it('signs in from the site, and from the Android app that the settings name', async () => {
  for (const origin of [server.url, `android:apk-key-hash:${'A'.repeat(43)}`]) {
    const { user, device, call } = await withPasskey(origin);
    assert.deepEqual((await signIn(device.get(await challenge()))).body.user, user);
    const [listed] = (await call('GET', '/passkeys')).body.passkeys;
    assert.ok(listed.name === 'Phone' && listed.lastUsedAt);
  }
});

it('refuses a replay, another site’s reply and another key’s signature', async () => {
  const { device, id } = await withPasskey();
  const reply = device.get(await challenge());
  assert.equal((await signIn(reply)).status, 200);
  const otherKey = { ...softAuthenticator(server.url).get(await challenge()), id, rawId: id };
  for (const credential of [
    reply,
    device.get(await challenge(), 'https://other.test'),
    otherKey,
    { id },
  ]) {
    assert.equal((await signIn(credential)).body.error.code, 'sign_in_refused');
  }
});

it('lets only its owner see or remove a passkey, after which it no longer signs in', async () => {
  const { call, device, id } = await withPasskey();
  const other = await server.student();
  assert.deepEqual((await other.call('GET', '/passkeys')).body.passkeys, []);
  await other.call('DELETE', `/passkeys/${id}`);
  assert.equal((await signIn(device.get(await challenge()))).status, 200);
  await call('DELETE', `/passkeys/${id}`);
  assert.equal((await signIn(device.get(await challenge()))).status, 400);
});

it('adds no passkey on a challenge that was given to someone else', async () => {
  const [first, second] = [await server.student(), await server.student()];
  const credential = softAuthenticator(server.url).create(
    (await first.call('POST', '/passkeys/options')).body,
  );
  assert.equal((await second.call('POST', '/passkeys', { name: 'Phone', credential })).status, 400);
});

it('publishes the association files from the settings', async () => {
  const apple = await server.call('GET', '/.well-known/apple-app-site-association');
  assert.deepEqual(apple.body, { webcredentials: { apps: [env.IOS_APP_IDS] } });
  const [{ target }] = (await server.call('GET', '/.well-known/assetlinks.json')).body;
  assert.deepEqual(
    [target.package_name, target.sha256_cert_fingerprints],
    [env.ANDROID_PACKAGE, [FINGERPRINT]],
  );
});
