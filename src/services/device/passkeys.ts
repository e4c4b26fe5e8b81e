import { requireOptionalNativeModule } from 'expo';
import type { Passkeys } from '../services';

const native = requireOptionalNativeModule<{ isSupported(): boolean }>('ReactNativePasskeys');

/** The library throws on import in a build without its native half, so it is loaded on use. */
export const passkeys: Passkeys | null = native?.isSupported()
  ? {
      create: async (options) => (await import('react-native-passkeys')).create(options),
      get: async (options) => (await import('react-native-passkeys')).get(options),
    }
  : null;
