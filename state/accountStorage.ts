import AsyncStorage from '@react-native-async-storage/async-storage';

const ACCOUNT_KEY_PREFIX = 'account/';

let activeUserId: string | null = null;

export interface AccountStorage {
  getItem(name: string): Promise<string | null>;
  setItem(name: string, value: string): Promise<void>;
  removeItem(name: string): Promise<void>;
}

function getKey(userId: string | null, name: string): string {
  return `${ACCOUNT_KEY_PREFIX}${userId}/${name}`;
}

/** Returns the ID of the account that has data on this device, or `null` when none has. */
export async function readStoredUserId(): Promise<string | null> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.find((key) => key.startsWith(ACCOUNT_KEY_PREFIX))?.split('/')[1] ?? null;
}

/** Makes `userId` the only account with data on this device; `null` erases every account's. */
export async function activateAccountStorage(userId: string | null): Promise<void> {
  activeUserId = userId;
  const keys = await AsyncStorage.getAllKeys();
  const staleKeys = keys.filter(
    (key) => key.startsWith(ACCOUNT_KEY_PREFIX) && !key.startsWith(getKey(userId, '')),
  );
  if (staleKeys.length > 0) await AsyncStorage.multiRemove(staleKeys);
}

/** Returns storage that drops writes once `userId` is inactive, as a throttled write can be late. */
export function createAccountStorage(userId: string | null): AccountStorage {
  return {
    getItem: (name) => AsyncStorage.getItem(getKey(userId, name)),
    removeItem: (name) => AsyncStorage.removeItem(getKey(userId, name)),
    async setItem(name, value) {
      if (userId === null || userId !== activeUserId) return;
      await AsyncStorage.setItem(getKey(userId, name), value);
    },
  };
}
