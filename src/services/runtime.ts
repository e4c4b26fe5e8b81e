import type { SessionStore } from '../store/sessionStore';
import { createAccount, type Account } from './auth/account';
import { restoreSession } from './auth/session';
import type { Services } from './services';

/** The running app, without its screens. */
export interface Runtime {
  services: Services;
  session: SessionStore;
  account: Account;
}

/** Null while another browser tab holds the database. */
export async function startRuntime(services: Services): Promise<Runtime | null> {
  const database = await services.openDatabase();
  if (!database) return null;
  const session = await restoreSession(services, database);
  return { services, session: session.store, account: createAccount(services, session) };
}
