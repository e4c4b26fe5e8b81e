import type { Passkey, Session, User } from '@stemlark/domain/auth';
import { openApi, type Api } from '../api/api';
import { ApiError } from '../api/errors';
import type { Passkeys, Services } from '../services';
import type { SessionKeeper } from './session';

/** Each call rejects with an ApiError whose message can be shown. */
export interface Account {
  sendCode(email: string): Promise<void>;
  signInWithCode(email: string, code: string): Promise<void>;
  signInWithPasskey(): Promise<void>;
  signOut(): Promise<void>;
  refreshUser(): Promise<User>;
  rename(displayName: string): Promise<User>;
  deleteAccount(): Promise<void>;
  listPasskeys(): Promise<Passkey[]>;
  addPasskey(name: string): Promise<Passkey>;
  removePasskey(id: string): Promise<void>;
}

const WORK_KEPT =
  'Some of your work has not been sent yet. It stays on this device for you alone, until you sign in here again.';
const COOKIE_KEPT =
  'To finish signing this browser out, reload this page once you are back online.';

type OptionsFor<Ceremony extends keyof Passkeys> = Parameters<Passkeys[Ceremony]>[0];

/** A platform reports a dismissed prompt and a missing passkey alike, so one message covers both. */
async function prompted<T>(ceremony: Promise<T | null> | undefined, message: string): Promise<T> {
  const credential = await ceremony?.catch(() => null);
  if (!credential) throw new ApiError(0, 'sign_in_refused', message);
  return credential;
}

export function createAccount(services: Services, session: SessionKeeper): Account {
  const open = openApi(services.http);
  const signedIn = (): Api => session.store.getState().study?.api ?? open;

  async function signIn(proof: object): Promise<void> {
    const data = { ...proof, delivery: services.tokens.delivery };
    await session.begin(await open.request<Session>({ method: 'POST', url: '/auth/signin', data }));
  }

  async function profile(method: 'GET' | 'PATCH', data?: object): Promise<User> {
    const user = await signedIn().request<User>({ method, url: '/me', data });
    await session.updateUser(user);
    return user;
  }

  return {
    sendCode: (email) => open.request({ method: 'POST', url: '/auth/code', data: { email } }),
    signInWithCode: (email, code) => signIn({ method: 'code', email, code }),
    refreshUser: () => profile('GET'),
    rename: (displayName) => profile('PATCH', { displayName }),

    async signInWithPasskey() {
      const options = await open.request<OptionsFor<'get'>>({
        method: 'POST',
        url: '/auth/passkey-options',
      });
      const credential = await prompted(
        services.passkeys?.get(options),
        'No passkey was used. Try again, or sign in with a code.',
      );
      await signIn({ method: 'passkey', credential });
    },

    async signOut() {
      const { study } = session.store.getState();
      await study?.sync();
      const tokens = await services.tokens.load().catch(() => null);
      const data = { refreshToken: tokens?.refreshToken };
      const told = await open
        .request({ method: 'POST', url: '/auth/signout', data, timeout: 5000 })
        .then(
          () => true,
          () => false,
        );
      const { pending = [], setAside = [] } = study?.store.getState() ?? {};
      const unsent = pending.length + setAside.length > 0;
      const notices = [
        unsent && WORK_KEPT,
        !told && services.tokens.delivery === 'cookie' && COOKIE_KEPT,
      ];
      await session.end(notices.filter(Boolean).join(' ') || null, unsent ? null : study);
    },

    async deleteAccount() {
      const { study } = session.store.getState();
      await signedIn().request({ method: 'DELETE', url: '/me' });
      await session.end('Your account and its history have been deleted.', study);
    },

    listPasskeys: async () =>
      (await signedIn().request<{ passkeys: Passkey[] }>({ url: '/passkeys' })).passkeys,

    async addPasskey(name) {
      const options = await signedIn().request<OptionsFor<'create'>>({
        method: 'POST',
        url: '/passkeys/options',
      });
      const credential = await prompted(
        services.passkeys?.create(options),
        'No passkey was added. This device may have one for your account already.',
      );
      return signedIn().request({ method: 'POST', url: '/passkeys', data: { name, credential } });
    },

    removePasskey: (id) => signedIn().request({ method: 'DELETE', url: `/passkeys/${id}` }),
  };
}
