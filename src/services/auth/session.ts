/** Who is signed in on this device, and what becomes of their data when that ends. */
import type { Session, User } from '@stemlark/domain/auth';
import { shallow } from 'zustand/vanilla/shallow';
import type { Database } from '../../db/database';
import { readNote, writeNote } from '../../db/queries/notes';
import { createSessionStore, type SessionStore } from '../../store/sessionStore';
import { openApi } from '../api/api';
import type { Services, Tokens } from '../services';
import { openStudy, type Study } from '../study';
import { sessionApi } from './sessionApi';

/** Kept under no student's id, since it says which student to open. */
const DEVICE = '';

type Remembered = Pick<Session, 'user' | 'sessionEndsAt'>;

export interface SessionKeeper {
  store: SessionStore;
  begin(session: Session): Promise<void>;
  updateUser(user: User): Promise<void>;
  /** Erases the data of `erasing`, if any. Rejects, still signed in, if the end can't be stored. */
  end(notice: string | null, erasing: Study | null): Promise<void>;
}

/** Resolves once a stored session, if there is a valid one, has been opened. Needs no network. */
export async function restoreSession(
  services: Services,
  database: Database,
): Promise<SessionKeeper> {
  const store = createSessionStore();
  let remembered = await database.read((sql) => readNote<Remembered>(sql, DEVICE, 'session'));

  async function remember(value: Remembered | null): Promise<void> {
    const was = remembered;
    remembered = value;
    try {
      await database.write((sql) => writeNote(sql, DEVICE, 'session', value));
    } catch (error) {
      remembered = was;
      throw error;
    }
  }

  async function updateUser(user: User): Promise<void> {
    if (!remembered || store.getState().user?.id !== user.id || shallow(remembered.user, user))
      return;
    store.setState({ user });
    await remember({ ...remembered, user });
  }

  /** A slow sync must not undo a new name or a renewed plan that arrived while it ran. */
  function expectUser(): (user: User) => Promise<void> {
    const before = store.getState().user;
    return async (user) => {
      if (store.getState().user === before) await updateUser(user);
    };
  }

  const saveTokens = ({ sessionToken, refreshToken }: Tokens): Promise<void> =>
    services.tokens.save({ sessionToken, refreshToken });

  async function close(notice: string | null, erasing: Study | null): Promise<void> {
    store.getState().study?.close();
    // Whatever a failing device keeps opens for nobody but its owner, so Sign-in shows regardless.
    await Promise.allSettled([services.tokens.save(null), erasing?.erase()]);
    store.setState({ user: null, study: null, notice });
  }

  async function expire(): Promise<void> {
    // If this fails, the server refuses the session again at the next launch.
    await remember(null).catch(() => undefined);
    await close('Your session has ended. Sign in again; your work is safe on this device.', null);
  }

  async function open(
    user: User,
    tokens: Tokens | null,
    { justSignedIn = false } = {},
  ): Promise<void> {
    const api = sessionApi(openApi(services.http), user.id, tokens, {
      onRefreshed: saveTokens,
      onEnded: expire,
      onPlanRequired: () =>
        updateUser({ ...(remembered?.user ?? user), subscriptionActive: false }),
    });
    const study = await openStudy({
      services,
      database,
      api,
      userId: user.id,
      justSignedIn,
      expectUser,
    });
    store.setState({ user, study, notice: null });
  }

  if (remembered && Date.parse(remembered.sessionEndsAt) < services.now()) await expire();
  // Android's keystore can fail for good. Without tokens, the first call leads to Sign-in.
  else if (remembered) await open(remembered.user, await services.tokens.load().catch(() => null));
  else if (services.tokens.delivery === 'cookie') {
    // Only the server can remove the cookie, so a sign-out made offline has left it behind.
    services.http.post('/auth/signout', {}).catch(() => undefined);
  }

  return {
    store,
    updateUser,
    async end(notice, erasing) {
      await remember(null);
      await close(notice, erasing);
    },
    async begin(session) {
      // In this order, no failure leaves one student remembered beside another's tokens.
      await remember(null);
      await saveTokens(session);
      await remember({ user: session.user, sessionEndsAt: session.sessionEndsAt });
      await open(session.user, session, { justSignedIn: true });
    },
  };
}
