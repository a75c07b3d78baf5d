import AsyncStorage from '@react-native-async-storage/async-storage';
import { rowsOf, type StoredAccount } from './account-storage';

/** Keeps the device's copy of an account in step with the store, writing only the rows that changed. */
export function createMirror(onOutcome: (isStored: boolean) => void) {
  let latest: StoredAccount | undefined;
  let written = { userId: '', rows: new Map<string, unknown>() };
  let queue = Promise.resolve();

  async function write(account: StoredAccount | undefined) {
    if (written.userId !== account?.user.id) written = { userId: account?.user.id ?? '', rows: new Map() };
    if (!account) return;

    const rows = rowsOf(account);
    const changed = [...rows].filter(([key, value]) => written.rows.get(key) !== value);
    const gone = [...written.rows.keys()].filter((key) => !rows.has(key));
    try {
      // Sets come first: a crash between the two sends a write again, which its id makes harmless.
      if (changed.length > 0)
        await AsyncStorage.multiSet(changed.map(([key, value]) => [key, JSON.stringify(value)]));
      if (gone.length > 0) await AsyncStorage.multiRemove(gone);
      written.rows = rows;
      onOutcome(true);
    } catch {
      onOutcome(false);
    }
  }

  return {
    follow(account: StoredAccount | undefined) {
      const parts = ['user', 'cache', 'outbox'] as const;
      if (parts.every((part) => account?.[part] === latest?.[part])) return;
      latest = account;
      queue = queue.then(() => write(account));
    },
    /** Resolves once everything followed so far has been written, or has failed to be. */
    settled: () => queue,
  };
}

export type Mirror = ReturnType<typeof createMirror>;
