import { randomUUID } from 'expo-crypto';
import * as passkeys from 'react-native-passkeys';
import { connectInThisTab } from '../../db/tabHandOver';
import { createHttp } from '../api/api';
import type { Services } from '../services';

/** The desktop client, which its own server serves. */
export function releaseServices(serverUrl: string | undefined): Services {
  return {
    surface: 'desktop',
    http: createHttp(serverUrl ?? location.origin, { cookies: true }),
    openDatabase: connectInThisTab,
    // The browser holds the refresh token in a cookie, and the session token lives only in memory.
    tokens: { delivery: 'cookie', load: async () => null, save: async () => undefined },
    files: null,
    passkeys: passkeys.isSupported() ? passkeys : null,
    createBilling: null,
    newId: randomUUID,
    now: () => Date.now(),
  };
}
