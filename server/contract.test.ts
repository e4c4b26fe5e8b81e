/** What the app may count on. It runs on the server and on the in-memory fake, so they can't drift. */
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before, describe, it } from 'node:test';
import { fakeTarget, serverTarget } from '../test/server/targets';
import {
  answer,
  completeSet,
  newSet,
  nextStamp,
  postSet,
  pullSet,
  push,
} from '../test/server/work';
import { fakeBank } from '../test/fake/fakeBank';

const bank = fakeBank();
const outcomes = ({ body }) => body.results.map(({ outcome }) => outcome);
const refusal = ({ status, body }) => [status, body.error.code];

for (const [name, start] of Object.entries({ server: serverTarget, fake: fakeTarget })) {
  describe(`the ${name} API`, () => {
    let api;
    before(async () => (api = await start(bank)));
    after(() => api.stop());

    const post = (path, body) => api.caller()('POST', path, body);
    const refresh = ({ refreshToken }) => post('/auth/refresh', { refreshToken });

    async function signIn() {
      const email = `${randomUUID()}@stemlark.test`;
      await api.addAccount(email);
      assert.equal((await post('/auth/code', { email: ` ${email.toUpperCase()} ` })).status, 204);
      const proof = { method: 'code', email, code: api.mailedCode(email), delivery: 'body' };
      const { body } = await post('/auth/signin', proof);
      return { ...body, proof, call: api.caller(body.sessionToken) };
    }

    it('signs in once with a mailed code', async () => {
      const { call, user, proof } = await signIn();
      assert.deepEqual((await call('GET', '/me')).body, user);
      assert.deepEqual([user.email, user.subscriptionActive], [proof.email, true]);
      assert.deepEqual(refusal(await post('/auth/signin', proof)), [400, 'sign_in_refused']);
      assert.deepEqual(refusal(await api.caller()('GET', '/me')), [401, 'unauthorized']);
    });

    it('repeats a refresh until its successor is used, and then ends the session', async () => {
      const first = await signIn();
      const { body: second } = await refresh(first);
      assert.notEqual(second.refreshToken, first.refreshToken);
      assert.equal(second.sessionEndsAt, first.sessionEndsAt);
      assert.equal((await refresh(first)).body.refreshToken, second.refreshToken);
      const { body: third } = await refresh(second);
      assert.equal((await refresh(first)).status, 401);
      assert.equal((await refresh(third)).status, 401);
      assert.equal((await api.caller(third.sessionToken)('GET', '/me')).status, 401);
    });

    it('ends both tokens at sign-out', async () => {
      const { call, refreshToken } = await signIn();
      assert.equal((await post('/auth/signout', { refreshToken })).status, 204);
      assert.equal((await call('GET', '/me')).status, 401);
      assert.equal((await refresh({ refreshToken })).status, 401);
    });

    it('serves content by id, a catalog without keys, and a bundle', async () => {
      const student = await signIn();
      const get = async (path) => (await student.call('GET', path)).body;
      const [question] = bank.questions;
      assert.deepEqual(await get('/questions?ids=q1,unknown'), { questions: [question] });
      assert.deepEqual(await get('/passages?ids=p1'), { passages: bank.passages });
      assert.deepEqual((await get('/catalog')).entries[0], {
        id: 'q1',
        section: 'BioBiochem',
        topic: '1A',
        reasoningSkill: 1,
        passageId: 'p1',
        baseSeconds: 97,
        version: 1,
        retired: false,
      });

      const { images, ...bundle } = await get(`/downloads/${(await postSet(student, ['q1'])).id}`);
      assert.deepEqual(bundle, {
        questions: [question],
        passages: bank.passages,
        peers: { stats: [], sigma: 0.8 },
      });
      assert.equal(images.length, 2);
      for (const { hash, bytes } of images)
        assert.equal((await get(`/figures/${hash}`)).length, bytes);
    });

    it('locks content when the plan lapses, and still takes queued work', async () => {
      const student = await signIn();
      await api.endPlan(student);
      const { id } = await completeSet(student, { q1: 0 });
      for (const path of [
        '/questions?ids=q1',
        '/passages?ids=p1',
        bank.questions[0].imageUrls[0],
        `/downloads/${id}`,
      ]) {
        assert.deepEqual(refusal(await student.call('GET', path)), [402, 'plan_required']);
      }
      assert.equal((await student.call('POST', '/tutor', { text: 'Why?' })).status, 402);
      assert.equal((await student.call('GET', '/sets')).body.user.subscriptionActive, false);
    });

    it('makes a set once, and only from questions in the bank', async () => {
      const student = await signIn();
      const set = await postSet(student, ['q1']);
      const again = await student.call('POST', '/sets', { ...set, name: 'Other' });
      assert.deepEqual(
        [again.status, again.body.name, again.body.status],
        [200, set.name, 'not_started'],
      );
      assert.equal((await student.call('POST', '/sets', newSet(['unknown']))).status, 400);
      assert.equal((await student.call('DELETE', '/sets/unknown')).status, 404);
    });

    it('grades an answer itself', async () => {
      const student = await signIn();
      const { id } = await postSet(student, ['q1']);
      await push(student, [{ ...answer(id, 'q1', 3), isCorrect: true }]);
      const { status, responses } = await pullSet(student, id);
      assert.deepEqual([status, responses[0].isCorrect], ['in_progress', false]);
    });

    it('rejects a clientSeq at or below that writer’s last, and no other writer’s', async () => {
      const student = await signIn();
      const { id } = await postSet(student, ['q1']);
      await push(student, [answer(id, 'q1', 0), answer(id, 'q1', 1)], 'phone');
      const replay = await push(student, [answer(id, 'q1', 2), answer(id, 'q1', 2)], 'phone');
      assert.deepEqual([replay.status, ...outcomes(replay)], [409, 'duplicate', 'duplicate']);
      assert.equal((await pullSet(student, id)).responses[0].chosenIndex, 1);
      assert.deepEqual(outcomes(await push(student, [answer(id, 'q1', 3)], 'desktop')), [
        'applied',
      ]);
    });

    it('answers an older answer with 409 and the newer one', async () => {
      const student = await signIn();
      const { id } = await postSet(student, ['q1']);
      const older = { ...answer(id, 'q1', 1), updatedAt: nextStamp() };
      await push(student, [answer(id, 'q1', 2)]);
      const { status, body } = await push(student, [older]);
      assert.deepEqual([status, body.results[0].response.chosenIndex], [409, 2]);
    });

    it('lets an answer made after the end fill a blank and replace nothing', async () => {
      const student = await signIn();
      const { id } = await completeSet(student, { q1: 0, q2: null });
      const late = await push(student, [answer(id, 'q1', 1), answer(id, 'q2', 1)]);
      assert.deepEqual(outcomes(late), ['conflict', 'applied']);
    });

    it('goes on past an invalid change, and calls it invalid every time', async () => {
      const student = await signIn();
      const { id } = await postSet(student, ['q1']);
      const batch = [
        answer(id, 'q1', 9),
        answer(id, 'q2', 0),
        answer('unknown', 'q1', 0),
        answer(id, 'q1', 0),
      ];
      const invalid = ['invalid', 'invalid', 'invalid'];
      assert.deepEqual(outcomes(await push(student, batch, 'phone')), [...invalid, 'applied']);
      assert.deepEqual(outcomes(await push(student, batch, 'phone')), [...invalid, 'duplicate']);
    });

    it('keeps highlights in order, and never brings back an erased one', async () => {
      const student = await signIn();
      const { id: setId } = await postSet(student, ['q1']);
      const words = {
        targetId: 'p1',
        start: 4,
        end: 10,
        color: 'pink',
        quote: 'enzyme',
        before: 'The ',
        after: '',
      };
      const mark = (id) => ({ entity: 'highlight', setId, highlight: { id, ...words } });
      await push(student, ['c', 'b', 'a'].map(mark));
      await push(student, [{ entity: 'erase', setId, highlightId: 'b' }, mark('b')]);
      const { highlights } = await pullSet(student, setId);
      assert.deepEqual(
        highlights,
        ['c', 'a'].map((id) => ({ id, setId, ...words })),
      );
    });

    it('pulls only what changed, and keeps a deleted set as a tombstone that takes changes', async () => {
      const student = await signIn();
      const pull = async (since) => (await student.call('GET', `/sets?since=${since}`)).body;
      const set = await postSet(student, ['q1']);
      await postSet(student, ['q2']);
      const { cursor } = await pull(0);
      assert.deepEqual((await pull(cursor)).sets, []);

      assert.equal((await student.call('DELETE', `/sets/${set.id}`)).status, 204);
      await student.call('POST', '/sets', set);
      await push(student, [answer(set.id, 'q1', 0), { entity: 'end', setId: set.id }]);
      const { sets } = await pull(cursor);
      assert.deepEqual(
        sets.map(({ id, deleted, status }) => [id, deleted, status]),
        [[set.id, true, 'completed']],
      );
    });

    it('recommends anew after a completed set', async () => {
      const student = await signIn();
      const first = async () =>
        (await student.call('GET', '/recommendations')).body.recommendations[0];
      assert.equal((await first()).topic, null);
      await completeSet(student, { q1: 0, q2: 0, q3: null });
      assert.equal((await first()).reason, '1 of 2 correct so far');
      assert.deepEqual((await student.call('GET', '/peerstats/overall')).body, {
        percentile: null,
        compared: 0,
      });
    });
  });
}
