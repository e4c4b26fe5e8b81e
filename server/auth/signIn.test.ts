import assert from 'node:assert/strict';
import { after, before, it } from 'node:test';
import { eq } from 'drizzle-orm';
import { openMailbox } from '../../dev/server/mailbox';
import { caller } from '../../test/server/students';
import { startTestServer } from '../../test/server/testServer';
import { sessions, sessionTokens, signInCodes } from '../db/schema/accounts';
import { refreshSession } from './sessions';
import { sweepExpired } from './sweep';

const MAIL_IS_DOWN = [503, 'We can’t send email right now. Try again in a few minutes.'];

let server;
before(
  async () =>
    (server = await startTestServer({
      env: { HOURLY_CODES_PER_EMAIL: '3', PUBLIC_URL: 'https://study.test' },
    })),
);
after(() => server.stop());

const askForCode = (email, call = server.call) => call('POST', '/auth/code', { email });

async function mailedCode() {
  const { user } = await server.student();
  await askForCode(user.email);
  const { code } = server.mailbox.latest(user.email);
  const enter = (typed, delivery = 'body') =>
    server.call('POST', '/auth/signin', {
      method: 'code',
      email: user.email,
      code: typed,
      delivery,
    });
  return { user, code, wrong: code === '000000' ? '000001' : '000000', enter };
}

for (const [guesses, status] of [
  [4, 200],
  [5, 400],
]) {
  it(`answers ${status} to the right code after ${guesses} wrong ones sent at once`, async () => {
    const { code, wrong, enter } = await mailedCode();
    const replies = await Promise.all(Array.from({ length: guesses }, () => enter(wrong)));
    assert.ok(replies.every(({ body }) => body.error.code === 'sign_in_refused'));
    assert.equal((await enter(code)).status, status);
  });
}

it('lets one of several simultaneous uses of a code in', async () => {
  const { code, enter } = await mailedCode();
  const replies = await Promise.all([enter(code), enter(code), enter(code)]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 400, 400]);
});

it('refuses an expired code', async () => {
  const { user, code, enter } = await mailedCode();
  await server.db
    .update(signInCodes)
    .set({ expiresAt: new Date(0) })
    .where(eq(signInCodes.userId, user.id));
  assert.equal((await enter(code)).status, 400);
});

it('stores no code or token as it was issued', async () => {
  const { code, enter } = await mailedCode();
  assert.ok(!JSON.stringify(await server.db.select().from(signInCodes)).includes(`"${code}"`));
  const { body } = await enter(code);
  const stored = JSON.stringify([
    await server.db.select().from(sessions),
    await server.db.select().from(sessionTokens),
  ]);
  for (const secret of [body.sessionToken, ...body.refreshToken.split('.')])
    assert.ok(!stored.includes(secret));
});

it('replies alike whether or not an address has an account, up to the limit and past it', async () => {
  async function story(email) {
    const replies = [
      await server.call('POST', '/auth/signin', {
        method: 'code',
        email,
        code: '123456',
        delivery: 'body',
      }),
    ];
    while (replies.length < 5) replies.push(await askForCode(email));
    return replies.map(({ status, body }) => [status, body.error?.code]);
  }
  const known = await story((await server.student()).user.email);
  assert.deepEqual(
    known.map(([status]) => status),
    [400, 204, 204, 204, 429],
  );
  assert.deepEqual(await story('nobody@stemlark.test'), known);
  assert.equal(server.mailbox.latest('nobody@stemlark.test'), null);
});

it('limits each client behind a trusted proxy on its own', async (t) => {
  const proxied = await startTestServer({
    env: { HOURLY_SIGN_IN_CALLS_PER_CLIENT: '1', TRUSTED_PROXIES: '1' },
  });
  t.after(proxied.stop);
  const from = async (chain) =>
    (await askForCode('a@stemlark.test', caller(proxied.url, { 'x-forwarded-for': chain }))).status;
  assert.equal(await from('192.0.2.1'), 204);
  assert.equal(await from('192.0.2.9, 192.0.2.1'), 429);
  assert.equal(await from('192.0.2.2'), 204);
});

it('says that mail is down, for any address', async (t) => {
  const closed = await startTestServer();
  await closed.stop();
  const mailless = await startTestServer({ env: { SMTP_URL: closed.mailbox.url } });
  t.after(mailless.stop);
  for (const email of [(await mailless.student()).user.email, 'nobody@stemlark.test']) {
    const { status, body } = await askForCode(email, mailless.call);
    assert.deepEqual([status, body.error.message], MAIL_IS_DOWN);
  }
});

/** A server whose mail server refuses whichever command `mail.refuses` names. */
async function withFussyMail(t) {
  const mail = await openMailbox((command) => command === mail.refuses);
  const { call, student, stop } = await startTestServer({ env: { SMTP_URL: mail.url } });
  t.after(() => stop().then(mail.close));
  return { mail, call, email: (await student()).user.email };
}

for (const command of ['DATA', 'MAIL']) {
  it(`says that mail is down, for any address, while messages are refused at ${command}`, async (t) => {
    const { mail, call, email } = await withFussyMail(t);
    const addresses = [email, 'nobody@stemlark.test'];
    mail.refuses = command;
    for (const address of addresses) {
      const { status, body } = await askForCode(address, call);
      assert.deepEqual([status, body.error?.message], MAIL_IS_DOWN);
    }
    mail.refuses = null;
    for (const address of addresses) assert.equal((await askForCode(address, call)).status, 204);
  });
}

it('doesn’t give away an account whose own address the mail server refuses', async (t) => {
  const { mail, call, email } = await withFussyMail(t);
  mail.refuses = 'RCPT';
  assert.equal((await askForCode(email, call)).status, 204);
});

it('keeps the code that was mailed when a newer one can’t be', async (t) => {
  const { mail, call, email } = await withFussyMail(t);
  await askForCode(email, call);
  const proof = { method: 'code', email, code: mail.latest().code, delivery: 'body' };
  mail.refuses = 'DATA';
  await askForCode(email, call);
  assert.equal((await call('POST', '/auth/signin', proof)).status, 200);
});

it('keeps a session whose refresh is repeated across a change of AUTH_SECRET', async () => {
  const { user, refreshToken } = await server.student();
  await refreshSession(server.db, 'old secret', refreshToken);
  const repeated = await refreshSession(server.db, 'new secret', refreshToken);
  const next = await refreshSession(server.db, 'new secret', repeated.refreshToken);
  assert.deepEqual(next?.user, user);
});

it('keeps a browser’s refresh token in a cookie that scripts can’t read, and gives a phone none', async () => {
  const { code, enter } = await mailedCode();
  const { body, headers } = await enter(code, 'cookie');
  assert.equal(body.refreshToken, null);
  assert.match(
    headers.get('set-cookie'),
    /Path=\/auth; Expires=.*; HttpOnly; Secure; SameSite=Strict/,
  );

  const browser = caller(server.url, { cookie: headers.get('set-cookie').split(';')[0] });
  const refreshed = await browser('POST', '/auth/refresh');
  assert.deepEqual([refreshed.status, refreshed.body.refreshToken], [200, null]);
  const { refreshToken } = await server.student();
  assert.equal(
    (await browser('POST', '/auth/refresh', { refreshToken })).headers.get('set-cookie'),
    null,
  );
  assert.match((await browser('POST', '/auth/signout')).headers.get('set-cookie'), /1970/);
  assert.equal((await browser('POST', '/auth/refresh')).status, 401);
});

it('lets a session token lapse before its session, which ends after 30 days', async () => {
  const { call, refreshToken } = await server.student();
  const refresh = () => server.call('POST', '/auth/refresh', { refreshToken });
  await server.db.update(sessionTokens).set({ expiresAt: new Date(0) });
  assert.equal((await call('GET', '/me')).status, 401);
  await sweepExpired(server.db);
  assert.equal(await server.db.$count(sessionTokens), 0);

  const { body } = await refresh();
  assert.equal(Math.round((Date.parse(body.sessionEndsAt) - Date.now()) / 86_400_000), 30);
  await server.db.update(sessions).set({ expiresAt: new Date(0) });
  assert.equal((await refresh()).status, 401);
});
