/** One seeded day in the life of a student with three unlucky devices. */
import type { Session } from '@stemlark/domain/auth';
import type { Draft } from '@stemlark/domain/changes';
import { responseTo, type PracticeSet } from '@stemlark/domain/sets';
import type { PullReply } from '@stemlark/domain/sync';
import { answer, createDevice, creation, type RunningApp } from '../app/device';
import type { Request, Transport } from '../app/transport';
import { createFakeApi } from '../fake/fakeApi';
import { seededRandom } from '../syntheticBank';
import { check } from './checker';

export interface Backend {
  send: Transport;
  questionIds: string[];
  /** Signs the one student in afresh. */
  newSession(): Promise<Session>;
  expireSessionTokens(): Promise<unknown>;
  endSessions(): Promise<unknown>;
}

export function fakeBackend(): Backend {
  const { send, accounts } = createFakeApi();
  const { email } = accounts.add('student@example.com');
  return {
    send,
    questionIds: ['q1', 'q2', 'q3'],
    async newSession() {
      accounts.sendCode(email);
      return accounts.signIn(email, accounts.mailedCode(email));
    },
    expireSessionTokens: async () => accounts.expireSessionTokens(),
    endSessions: async () => accounts.endSessions(),
  };
}

/** Ways to run without one of the rules, to show that the checker notices. */
export const BROKEN_RULES = ['sequence-per-device', 'no-clock-offset'] as const;
export type BrokenRule = (typeof BROKEN_RULES)[number];

const STEPS = 60;
const SIX_HOURS_MS = 6 * 3_600_000;

/** Returns what the checker found wrong. */
export async function runSchedule(
  seed: number,
  backend: Backend,
  broken?: BrokenRule,
): Promise<string[]> {
  const random = seededRandom(seed);
  const anyOf = <T>(items: readonly T[]) => items[Math.floor(random() * items.length)]!;
  const log: Draft[] = [];
  const stragglers: Request[] = [];
  const background: Promise<unknown>[] = [];
  let time = Date.now() - SIX_HOURS_MS;
  let stormy = false;
  const mishap = (chance: number) => stormy && random() < chance;

  async function newPhone(name: string) {
    const skew = anyOf([-SIX_HOURS_MS, 0, SIX_HOURS_MS]);
    const device = createDevice(async (request) => {
      if (request.url === '/auth/signin') return { status: 200, body: await backend.newSession() };
      if (broken === 'sequence-per-device' && request.method === 'PUT')
        Object.assign(request.body!, { writerId: name });
      const serverTime = broken === 'no-clock-offset' ? time + skew : time;
      if (mishap(0.12)) throw new Error('The request was dropped.');
      if (mishap(0.12)) stragglers.push(request);
      const reply = await backend.send(request);
      if (mishap(0.12)) throw new Error('The reply was lost.');
      // The server runs on the simulated clock.
      return request.url.startsWith('/sets?')
        ? { ...reply, body: { ...reply.body!, serverTime } }
        : reply;
    });
    device.now = () => time + skew;
    const phone = { device, app: await device.launch() };
    await syncSignedIn(phone.app);
    return phone;
  }

  async function syncSignedIn(app: RunningApp) {
    do if (!app.session.getState().user) await app.account.signInWithCode('', '');
    while (!(await app.study().sync()) && !app.session.getState().user);
  }

  /** Something that the screens would allow on this set, as this device sees it. */
  function actOn(set: PracticeSet, step: number): Draft {
    const [setId, questionId] = [set.id, anyOf(set.questionIds)];
    const response = responseTo(set, questionId);
    const roll = random();
    if (roll < 0.03) return { entity: 'delete', setId };
    if (roll < 0.15 || set.status === 'completed' || response?.revealedAt)
      return { entity: 'flag', setId, questionId, flagged: !response?.flagged };
    if (roll < 0.21) return { entity: 'end', setId };
    if (roll < 0.28)
      return { entity: 'position', setId, currentIndex: set.questionIds.indexOf(questionId) };
    if (roll < 0.35)
      return { entity: 'time', setId, questionId, timeSpentSec: 5, elapsedSec: set.elapsedSec + 5 };
    if (roll < 0.38 && set.highlights[0])
      return { entity: 'erase', setId, highlightId: set.highlights[0].id };
    if (roll < 0.43)
      return {
        entity: 'highlight',
        setId,
        highlight: {
          id: `h${step}`,
          targetId: questionId,
          start: 0,
          end: 4,
          color: 'pink',
          quote: 'Stem',
          before: '',
          after: '',
        },
      };
    if (roll < 0.48 && typeof response?.chosenIndex === 'number')
      return { entity: 'reveal', setId, questionId };
    return answer(setId, questionId, anyOf([0, 1, 2, 3, null]));
  }

  const phones = [await newPhone('a'), await newPhone('b'), await newPhone('c')];
  stormy = true;
  for (let step = 0; step < STEPS; step++) {
    time += 5000;
    const phone = anyOf(phones);
    if (phone.device.stepsToLive <= 0) phone.app = await phone.device.launch();
    const { device, app } = phone;
    const roll = random();

    if (!app.session.getState().user)
      await app.account.signInWithCode('', '').catch(() => undefined);
    else if (roll < 0.22) await app.study().sync();
    else if (roll < 0.3) background.push(app.study().sync());
    else if (roll < 0.37) device.stepsToLive = Math.floor(random() * 12);
    else if (roll < 0.4) await backend.expireSessionTokens();
    else if (roll < 0.41) await backend.endSessions();
    else if (roll < 0.45 && stragglers.length > 0) await backend.send(anyOf(stragglers));
    else {
      const visible = [...app.state().sets.values()].filter((set) => !set.deleted);
      const act =
        visible.length === 0
          ? creation(`set-${seed}-${step}`, backend.questionIds)
          : actOn(anyOf(visible), step);
      if (await app.study().save(act)) log.push(act);
    }
  }

  stormy = false;
  await Promise.all(background);
  for (const phone of phones)
    if (phone.device.stepsToLive < Infinity) phone.app = await phone.device.launch();
  for (const { app } of [...phones, ...phones]) await syncSignedIn(app);

  const { sessionToken: token } = await backend.newSession();
  const { sets } = (await backend.send({ method: 'GET', url: '/sets', token })).body as PullReply;
  const faults = check(
    log,
    sets,
    phones.map(({ app }) => app.state().sets),
  );
  for (const { app, device } of phones) {
    if (app.state().pending.length + app.state().setAside.length > 0)
      faults.push('A change was never accepted.');
    device.dispose();
  }
  return faults;
}
