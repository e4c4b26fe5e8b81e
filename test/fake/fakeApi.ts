/** The API in memory, with the same shapes. The contract suite holds it to the real server. */
import {
  codeRequestSchema,
  ERROR_STATUS,
  signInRequestSchema,
  type User,
} from '@stemlark/domain/auth';
import { newSetSchema } from '@stemlark/domain/changes';
import { figureHashes } from '@stemlark/domain/content';
import { buildHistory } from '@stemlark/domain/history';
import { openSet, type Grader } from '@stemlark/domain/merge';
import {
  adjustCounts,
  compareOverall,
  firstAttempts,
  peerStatsOf,
  sigmaOf,
} from '@stemlark/domain/peers';
import { recommend } from '@stemlark/domain/recommend';
import { pushStatus } from '@stemlark/domain/sync';
import { ZodError } from 'zod';
import type { Reply, Request } from '../app/transport';
import { createFakeAccounts, Refusal } from './fakeAccounts';
import { fakeBank, type FakeBank } from './fakeBank';
import { createFakeSets } from './fakeSets';

const ok = (body: unknown, status = 200): Reply => ({ status, body });
const DONE = ok(undefined, 204);

function found<T>(value: T | undefined): T {
  if (value === undefined) throw new Refusal('not_found');
  return value;
}

export function createFakeApi(bank: FakeBank = fakeBank()) {
  const accounts = createFakeAccounts();
  const students = new Map<string, ReturnType<typeof createFakeSets>>();

  const among = <T extends { id: string }>(items: T[], ids: (string | null)[]) =>
    [...new Set(ids)].flatMap((id) => items.find((item) => item.id === id) ?? []);
  const bankRevision = () => bank.questions.reduce((sum, { version }) => sum + version, 0);
  const entries = () =>
    bank.questions.map(
      ({ id, section, topic, reasoningSkill, passageId, baseSeconds, version }) => ({
        id,
        section,
        topic,
        reasoningSkill,
        passageId,
        baseSeconds,
        version,
        retired: false,
      }),
    );

  const grade: Grader = (questionId, { chosenIndex }) => {
    const { correctIndex, version } = among(bank.questions, [questionId])[0]!;
    return { chosenIndex, isCorrect: chosenIndex === correctIndex, questionVersion: version };
  };

  function setsOf(user: User) {
    if (!students.has(user.id)) students.set(user.id, createFakeSets(grade));
    return students.get(user.id)!;
  }

  function peersOf(user: User, ids: string[]) {
    const everyone = [...students.values()].flatMap((sets) => firstAttempts(sets.since(0)));
    const stats = peerStatsOf(adjustCounts([], everyone, []), firstAttempts(setsOf(user).since(0)));
    return {
      stats: stats.filter((stat) => ids.includes(stat.questionId)),
      sigma: sigmaOf({ excess: 0, room: 0, sets: 0 }),
    };
  }

  function signedOut(route: string, body: unknown): Reply | null {
    const refreshToken = () => (body as { refreshToken: string }).refreshToken ?? '';
    switch (route) {
      case 'POST /auth/code':
        accounts.sendCode(codeRequestSchema.parse(body).email);
        return DONE;
      case 'POST /auth/signin': {
        const proof = signInRequestSchema.parse(body);
        if (proof.method !== 'code') throw new Refusal('sign_in_refused');
        return ok(accounts.signIn(proof.email, proof.code));
      }
      case 'POST /auth/refresh':
        return ok(accounts.refresh(refreshToken()));
      case 'POST /auth/signout':
        accounts.signOut(refreshToken());
        return DONE;
      default:
        return null;
    }
  }

  function route({ method, url, token, body }: Request): Reply {
    const { pathname, searchParams } = new URL(url, 'http://localhost');
    const open = signedOut(`${method} ${pathname}`, body);
    if (open) return open;

    const user = accounts.userOf(token);
    const sets = setsOf(user);
    const [, area, id = ''] = pathname.split('/');
    const ids = searchParams.get('ids')?.split(',') ?? [];
    if (
      !user.subscriptionActive &&
      ['questions', 'passages', 'figures', 'downloads', 'tutor'].includes(area!)
    )
      throw new Refusal('plan_required');

    switch (`${method} /${area}`) {
      case 'GET /me':
        return ok(user);
      case 'GET /catalog':
        return ok({ revision: bankRevision(), entries: entries() });
      case 'GET /questions':
        return ok({ questions: among(bank.questions, ids) });
      case 'GET /passages':
        return ok({ passages: among(bank.passages, ids) });
      case 'GET /figures':
        return ok(found(bank.files.get(id)));
      case 'GET /sets':
        return ok({
          sets: sets.since(Number(searchParams.get('since'))),
          cursor: sets.cursor(),
          more: false,
          serverTime: Date.now(),
          bankRevision: bankRevision(),
          user,
        });
      case 'POST /sets': {
        const fields = newSetSchema.parse(body);
        if (sets.get(fields.id)) return ok(sets.get(fields.id));
        if (among(bank.questions, fields.questionIds).length < fields.questionIds.length)
          throw new Refusal('invalid_request');
        sets.put(openSet(fields));
        return ok(sets.get(fields.id), 201);
      }
      case 'DELETE /sets':
        sets.put({ ...found(sets.get(id)), deleted: true });
        return DONE;
      case 'PUT /responses': {
        const results = sets.push(body);
        return ok({ results }, pushStatus(results));
      }
      case 'GET /recommendations':
        return ok({ recommendations: recommend(entries(), buildHistory(sets.since(0))) });
      case 'GET /peerstats':
        return ok(
          id === 'overall'
            ? compareOverall(
                firstAttempts(sets.since(0)),
                peersOf(
                  user,
                  entries().map((entry) => entry.id),
                ),
              )
            : peersOf(user, ids),
        );
      case 'GET /downloads': {
        const { questionIds } = found(sets.get(id));
        const questions = among(bank.questions, questionIds);
        const passages = among(
          bank.passages,
          questions.map((question) => question.passageId),
        );
        const images = figureHashes([...questions, ...passages]).map((hash) => ({
          hash,
          bytes: bank.files.get(hash)!.length,
        }));
        return ok({ questions, passages, images, peers: peersOf(user, questionIds) });
      }
      // Like a server with no language model set.
      case 'POST /tutor':
        throw new Refusal('unavailable');
      default:
        throw new Refusal('not_found');
    }
  }

  async function send(request: Request): Promise<Reply> {
    try {
      const reply = route(request);
      return reply.body === undefined || reply.body instanceof Uint8Array
        ? reply
        : ok(JSON.parse(JSON.stringify(reply.body)), reply.status);
    } catch (error) {
      if (!(error instanceof Refusal || error instanceof ZodError)) throw error;
      const code = error instanceof Refusal ? error.code : 'invalid_request';
      return ok({ error: { code, message: error.message } }, ERROR_STATUS[code]);
    }
  }

  return { send, accounts, bank, setsOf };
}

export type FakeApi = ReturnType<typeof createFakeApi>;
