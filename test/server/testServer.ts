import { startDevApi, type DevApi, type DevApiOptions } from '../../dev/server/api';
import type { Db } from '../../server/db/connection';
import { createTestDatabase } from './database';
import { caller, enroll, type Call, type Student } from './students';

export interface TestServerOptions extends Partial<Omit<DevApiOptions, 'database'>> {
  /** The name of a database to start as a copy of. */
  template?: string;
}

export interface TestServer extends DevApi {
  db: Db;
  databaseUrl: string;
  /** Calls without a token. */
  call: Call;
  student(): Promise<Student>;
}

/** The real server on a free port, with a database and a mailbox of its own. */
export async function startTestServer({
  template,
  ...options
}: TestServerOptions = {}): Promise<TestServer> {
  const database = await createTestDatabase(template);
  const api = await startDevApi({
    tutorModel: null,
    ...options,
    env: { LOG_LEVEL: 'silent', ...options.env },
    database,
  });
  return {
    ...api,
    db: database.db,
    databaseUrl: database.url,
    call: caller(api.url),
    student: () => enroll(database.db, api.url),
    stop: () => api.stop().then(database.drop),
  };
}
