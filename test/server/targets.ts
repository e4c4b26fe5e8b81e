/** The two implementations of the API, behind the one face that the contract suite uses. */
import type { Session } from '@stemlark/domain/auth';
import { addYears } from 'date-fns';
import { createAccounts, setPlanEnd } from '../../server/auth/users';
import { createFakeApi } from '../fake/fakeApi';
import type { FakeBank } from '../fake/fakeBank';
import { stockBank } from './bank';
import { callerWithToken } from './students';
import { startTestServer } from './testServer';

interface Target {
  caller(
    token?: string,
  ): (method: string, url: string, body?: unknown) => Promise<{ status: number; body?: unknown }>;
  addAccount(email: string): unknown;
  mailedCode(email: string): string | undefined;
  endPlan(session: Session): unknown;
  stop(): unknown;
}

export async function serverTarget(bank: FakeBank): Promise<Target> {
  const { db, url, call, mailbox, stop } = await startTestServer();
  await stockBank(db, bank);
  return {
    caller: (token) => (token ? callerWithToken(url, token) : call),
    addAccount: (email) =>
      createAccounts(db, [{ email, displayName: 'Sam' }], addYears(new Date(), 1)),
    mailedCode: (email) => mailbox.latest(email)?.code,
    endPlan: ({ user }) => setPlanEnd(db, [user.email], new Date()),
    stop,
  };
}

export async function fakeTarget(bank: FakeBank): Promise<Target> {
  const { send, accounts } = createFakeApi(bank);
  return {
    caller: (token) => (method, url, body) => send({ method, url, token, body }),
    addAccount: accounts.add,
    mailedCode: accounts.mailedCode,
    endPlan: ({ sessionToken }) => (accounts.userOf(sessionToken).subscriptionActive = false),
    stop: accounts.endSessions,
  };
}
