import { userInfo } from 'node:os';
import type pg from 'pg';
import { withConnection } from '../../server/db/connection';

/** DATABASE_URL, or an ordinary local PostgreSQL, entered the way `psql` would enter it. */
export function localDatabaseUrl(): string {
  const { DATABASE_URL, PGUSER = userInfo().username, PGPORT = '5432' } = process.env;
  return (
    DATABASE_URL ?? `postgres://${encodeURIComponent(PGUSER)}@localhost:${PGPORT}/stemlark_dev`
  );
}

/** The same server and login, with another database. */
export function withDatabaseName(url: string, name: string): string {
  const address = new URL(url);
  address.pathname = `/${name}`;
  return address.href;
}

export function queryOnce<Row extends pg.QueryResultRow>(
  url: string,
  text: string,
): Promise<Row[]> {
  return withConnection(url, async (client) => (await client.query<Row>(text)).rows);
}
