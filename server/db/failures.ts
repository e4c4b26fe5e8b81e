import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { SetupError } from '../settings';

/** What the driver threw. Drizzle's wrapper quotes a query's parameters, which no log may hold. */
export function driverError(error: unknown): Error & { code?: string } {
  const inner = error instanceof DrizzleQueryError ? error.cause : error;
  return inner instanceof Error ? inner : new Error(String(inner));
}

/** Whether the database was out of reach, as opposed to refusing what it was asked. */
export function isOutage(error: unknown): boolean {
  const { code, message } = driverError(error);
  // SQLSTATE classes 08, 53 and 57P, a transaction ended for idling, and socket errors. The
  // driver's own errors have no code.
  return code
    ? /^(08|53|57P|25P03|E(CONN|PIPE|TIMEDOUT|NOTFOUND|HOST|NET|AI_))/.test(code)
    : /connect|timeout/i.test(message);
}

/** Whether a row was refused because its owner's account has just been deleted. */
export function isOwnerGone(error: unknown): boolean {
  const failure = driverError(error);
  return (
    failure instanceof pg.DatabaseError && Boolean(failure.constraint?.endsWith('_users_id_fk'))
  );
}

/** Says what to do about a first connection that failed. */
export function connectionAdvice(error: unknown, client: pg.Client): SetupError {
  const { host, port, user = '', database } = client;
  const failure = driverError(error);
  const address = `DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/${database}`;
  const advise = (...lines: string[]): SetupError =>
    new SetupError(lines.join('\n'), { cause: failure });

  if (failure.code === '3D000') {
    return advise(
      `PostgreSQL has no database "${database}". Make it with:`,
      `  createdb ${database}`,
    );
  }
  if (failure.code?.startsWith('28') || failure.message.startsWith('SASL')) {
    return advise(
      `PostgreSQL at ${host}:${port} refused the login "${user}". To make a login:`,
      '  sudo -u postgres createuser --createdb --pwprompt USER',
      `Then set ${address}`,
    );
  }
  return advise(
    `PostgreSQL did not answer at ${host}:${port} (${failure.message || failure.code}). Start it with:`,
    '  sudo service postgresql start    (macOS: brew services start postgresql)',
    `If it runs elsewhere, set ${address}`,
  );
}
