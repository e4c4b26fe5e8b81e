import { userInfo } from 'node:os';
import type pg from 'pg';
import { withConnection } from '../../server/db/connection';
import { readDatabaseUrl } from '../../server/settings';

/** DATABASE_URL, or an ordinary local PostgreSQL, entered the way `psql` would enter it. */
export function localDatabaseUrl(): string {
  if (process.env.DATABASE_URL) return readDatabaseUrl(process.env);
  const user = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  return `postgres://${user}@localhost:${process.env.PGPORT ?? 5432}/stemlark_dev`;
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
