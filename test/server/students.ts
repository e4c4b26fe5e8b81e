import { randomUUID } from 'node:crypto';
import type { User } from '@stemlark/domain/auth';
import { addYears } from 'date-fns';
import { startSession } from '../../server/auth/sessions';
import { createAccounts } from '../../server/auth/users';
import type { Db } from '../../server/db/connection';

export interface Reply<Body> {
  status: number;
  headers: Headers;
  body: Body;
}

export type Call = <Body = unknown>(
  method: string,
  path: string,
  body?: unknown,
) => Promise<Reply<Body>>;

export interface Student {
  user: User;
  sessionToken: string;
  refreshToken: string;
  call: Call;
}

/** Calls the API over HTTP. A string is sent as it stands, and any other body as JSON. */
export function caller(url: string, headers: Record<string, string> = {}): Call {
  return async <Body>(method: string, path: string, body?: unknown) => {
    const reply = await fetch(url + path, {
      method,
      headers: { 'content-type': 'application/json', ...headers },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const isJson = reply.headers.get('content-type')?.includes('json');
    const content = await (isJson ? reply.json() : reply.text());
    return { status: reply.status, headers: reply.headers, body: content as Body };
  };
}

export function callerWithToken(url: string, sessionToken: string): Call {
  return caller(url, { authorization: `Bearer ${sessionToken}` });
}

/** A new account with an active plan, signed in. */
export async function enroll(db: Db, url: string): Promise<Student> {
  const account = {
    email: `student-${randomUUID().slice(0, 8)}@stemlark.test`,
    displayName: 'Sam',
  };
  const [user] = await createAccounts(db, [account], addYears(new Date(), 1));
  if (!user) throw new Error(`${account.email} is taken`);
  const { sessionToken, refreshToken } = await startSession(db, user);
  return { user, sessionToken, refreshToken, call: callerWithToken(url, sessionToken) };
}
