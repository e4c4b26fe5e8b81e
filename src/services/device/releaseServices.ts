import { randomUUID } from 'expo-crypto';
import { connect } from '../../db/connection';
import { createHttp } from '../api/api';
import type { Services } from '../services';
import { deviceFiles } from './deviceFiles';
import { passkeys } from './passkeys';
import { secureTokens } from './secureTokens';

/** The phone app. */
export function releaseServices(serverUrl: string | undefined): Services {
  if (!serverUrl)
    throw new Error('Set EXPO_PUBLIC_API_URL to the server’s address when building the phone app.');
  return {
    surface: 'mobile',
    http: createHttp(serverUrl, { cookies: false }),
    openDatabase: connect,
    tokens: secureTokens,
    files: deviceFiles,
    passkeys,
    createBilling: null,
    newId: randomUUID,
    now: () => Date.now(),
  };
}
