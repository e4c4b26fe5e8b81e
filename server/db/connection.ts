import { fileURLToPath } from 'node:url';
import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import { connectionAdvice } from './failures';

/** The database, or a transaction on it. */
export type Db = PgDatabase<NodePgQueryResultHKT>;

export interface Database {
  db: Db;
  pool: pg.Pool;
  close(): Promise<void>;
}

const MIGRATIONS = fileURLToPath(new URL('migrations', import.meta.url));
const CONNECT_TIMEOUT_MS = 10_000;

function poolConfig(url: string): pg.PoolConfig {
  return { connectionString: url, connectionTimeoutMillis: CONNECT_TIMEOUT_MS };
}

/** Runs `work` on a connection of its own, or says how to fix a failure to connect. */
export async function withConnection<Result>(
  url: string,
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client(poolConfig(url));
  await client.connect().catch((error: unknown) => {
    throw connectionAdvice(error, client);
  });
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

/** Connects, and brings the schema up to date. */
export async function openDatabase(url: string): Promise<Database> {
  await withConnection(url, async (client) => {
    // Servers that start together take turns. The lock goes with the connection.
    await client.query(`select pg_advisory_lock(hashtext('stemlark migrations'))`);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS });
  });

  const pool = new pg.Pool({ ...poolConfig(url), allowExitOnIdle: true });
  // A cut connection fails its own query and the pool replaces it. Unheard, the event would end
  // the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));

  const db: Db = drizzle(pool);
  // Left to itself, Drizzle never returns a connection on which BEGIN failed, and the pool runs dry.
  db.transaction = async (work, config) => {
    const client = await pool.connect();
    try {
      return await drizzle(client).transaction(work, config);
    } finally {
      client.release();
    }
  };
  return { db, pool, close: () => pool.end() };
}

/** Runs several reads that all see the database at one moment. */
export function inSnapshot<Result>(db: Db, read: (tx: Db) => Promise<Result>): Promise<Result> {
  return db.transaction(read, { isolationLevel: 'repeatable read', accessMode: 'read only' });
}
