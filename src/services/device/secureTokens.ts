import * as SecureStore from 'expo-secure-store';
import type { Tokens, TokenStore } from '../services';

const KEY = 'stemlark.tokens';
/** A sync can outlast the locking of the screen, and must still be able to store a new token. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureTokens: TokenStore = {
  delivery: 'body',
  load: async () =>
    JSON.parse((await SecureStore.getItemAsync(KEY, OPTIONS)) ?? 'null') as Tokens | null,
  save: (tokens) =>
    tokens
      ? SecureStore.setItemAsync(KEY, JSON.stringify(tokens), OPTIONS)
      : SecureStore.deleteItemAsync(KEY, OPTIONS),
};
