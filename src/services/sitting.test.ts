import { scoreOf } from '@stemlark/domain/sets';
import { progressOf } from '@stemlark/domain/sitting';
import { creation } from '../../test/app/device';
import { signedInDevice } from '../../test/app/signedIn';
import { createFakeApi } from '../../test/fake/fakeApi';
import { openSitting } from './sitting';

const EMAIL = 'student@example.com';
const pass = (seconds = 0) => jest.advanceTimersByTimeAsync(seconds * 1000);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Sits q1 to q4, whose keys are A to D. */
async function sit(fields: Parameters<typeof creation>[2] = {}) {
  const api = createFakeApi();
  api.accounts.add(EMAIL);
  const { device, app } = await signedInDevice(api, EMAIL);
  await app.study().save(creation('s', ['q1', 'q2', 'q3', 'q4'], fields));
  const set = () => app.state().sets.get('s')!;
  const sitting = openSitting(app.study(), set());
  const leave = sitting.attend(api.bank.questions.slice(0, 4));
  const states = () => progressOf(set(), app.state().history).map(({ state }) => state);
  return { api, device, app, set, sitting, leave, states, shown: sitting.store.getState };
}

test('time goes to the question on screen, in an untimed set too, and is saved as it passes', async () => {
  const { sitting, set, leave } = await sit();
  await pass(12);
  expect(set().elapsedSec).toBe(10);
  sitting.step(1);
  await pass(3);
  sitting.step(-1);
  await pass(2);
  leave();
  await pass(600);

  expect(set().elapsedSec).toBe(17);
  expect(set().responses.map(({ timeSpentSec }) => timeSpentSec)).toEqual([14, 3]);
});

test('fractions of a second add up, and changing the date changes nothing', async () => {
  const { sitting, shown } = await sit();
  for (let move = 0; move < 10; move++) {
    await pass(0.4);
    sitting.goTo(move % 4);
    jest.setSystemTime(Date.now() + 3_600_000);
  }
  expect(shown().elapsedSec).toBe(4);
});

test('pausing and reading an explanation cost no time, and a revealed answer is locked', async () => {
  const { sitting, set, shown } = await sit({ mode: 'tutor' });
  await pass(2);
  sitting.setPaused(true);
  await pass(60);
  sitting.setPaused(false);
  await pass(1);
  sitting.choose(1);
  sitting.reveal();
  await pass(60);
  sitting.choose(0);
  sitting.step(1);
  await pass(4);

  expect(shown().elapsedSec).toBe(7);
  expect(set().responses[0]).toMatchObject({ chosenIndex: 1, isCorrect: false, timeSpentSec: 3 });
});

test('an Exam set warns, then ends at its limit with everything omitted', async () => {
  const { set, shown } = await sit({ timing: 'x1', timeLimitSec: 100 });
  await pass(99);
  expect(shown().warning).toBe('low');
  expect(set().status).toBe('not_started');
  await pass(30);

  expect(set()).toMatchObject({ status: 'completed', elapsedSec: 100 });
  expect(scoreOf(set()).omitted).toBe(4);
});

test('an end that could not be saved at the limit lets no late answer in', async () => {
  const { device, sitting, set } = await sit({ timing: 'x1', timeLimitSec: 10 });
  device.diskFull = true;
  await pass(20);
  device.diskFull = false;
  sitting.choose(0);
  await pass();

  expect(set().status).toBe('completed');
  expect(scoreOf(set()).omitted).toBe(4);
});

test('three misses in an open Exam set move no Incorrect count', async () => {
  const { app, sitting, states } = await sit();
  const incorrect = () =>
    [...app.state().history.values()].filter((stat) => stat.lastCorrect === false);
  for (let missed = 0; missed < 3; missed++) {
    sitting.choose(3);
    sitting.step(1);
  }
  await pass();
  expect(states()).toEqual(['answered', 'answered', 'answered', 'unanswered']);
  expect(incorrect()).toHaveLength(0);

  sitting.end();
  await pass();
  expect(incorrect()).toHaveLength(3);
});

test('switching to Tutor reveals what is answered, and it stays locked back in Exam', async () => {
  const { sitting, states } = await sit();
  sitting.choose(3);
  sitting.switchMode('tutor');
  sitting.switchMode('exam');
  sitting.choose(0);
  sitting.step(1);
  sitting.choose(1);
  await pass();
  expect(states()).toEqual(['incorrect', 'answered', 'unanswered', 'unanswered']);
});

test('a move waits for an answer that is being written, and for nothing else', async () => {
  const { sitting, shown, states } = await sit();
  sitting.step(1);
  expect(shown().index).toBe(1);
  sitting.choose(0);
  sitting.step(1);
  expect(shown().index).toBe(1);
  await pass();
  expect(shown().index).toBe(2);
  expect(states()[1]).toBe('answered');
});

test('another device adds its time, but does not move the question', async () => {
  const { api, app, shown } = await sit();
  await app.study().sync();
  const other = (await signedInDevice(api, EMAIL)).app.study();
  await other.save(
    { entity: 'position', setId: 's', currentIndex: 3 },
    { entity: 'time', setId: 's', questionId: 'q4', timeSpentSec: 50, elapsedSec: 50 },
  );
  await other.sync();
  await app.study().sync();
  await pass(2);
  expect(shown()).toMatchObject({ index: 0, elapsedSec: 52 });
});

test.each([
  ['reorders', ['Second', 'First', 'Third', 'Fourth']],
  ['rewrites', ['First', 'Quite another', 'Third', 'Fourth']],
])('a strike-out made offline is dropped if a correction %s the choices', async (_, choices) => {
  const { api, app, sitting, set } = await sit();
  sitting.strike(1);
  sitting.step(1);
  sitting.strike(1);
  await pass();
  api.bank.questions[0] = { ...api.bank.questions[0], version: 2, choices };
  await app.study().sync();
  const struck = () => set().responses.map((response) => response.struck);
  expect(struck()).toEqual([[], [1]]);

  sitting.attend(api.bank.questions.slice(0, 4));
  sitting.goTo(0);
  sitting.strike(2);
  await pass();
  await app.study().sync();
  expect(struck()).toEqual([[2], [1]]);
});
