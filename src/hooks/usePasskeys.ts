import type { Passkey } from '@stemlark/domain/auth';
import { useEffect, useState } from 'react';
import { useAccount } from './useRuntime';
import { useStudy } from './useStudy';

interface Passkeys {
  list: Passkey[] | 'loading' | 'failed';
  retry(): void;
  add(name: string): Promise<void>;
  remove(id: string): Promise<void>;
}

export function usePasskeys(): Passkeys {
  const account = useAccount();
  const online = useStudy((state) => state.online);
  const [list, setList] = useState<Passkeys['list']>('loading');
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let current = true;
    account.listPasskeys().then(
      (passkeys) => current && setList(passkeys),
      () => current && setList((shown) => (Array.isArray(shown) ? shown : 'failed')),
    );
    return () => {
      current = false;
    };
  }, [account, online, attempt]);

  const update = (change: (passkeys: Passkey[]) => Passkey[]): void =>
    setList((shown) => (Array.isArray(shown) ? change(shown) : shown));

  return {
    list,
    retry() {
      setList('loading');
      setAttempt(attempt + 1);
    },
    async add(name) {
      const added = await account.addPasskey(name);
      update((passkeys) => [...passkeys, added]);
    },
    async remove(id) {
      await account.removePasskey(id);
      update((passkeys) => passkeys.filter((passkey) => passkey.id !== id));
    },
  };
}
