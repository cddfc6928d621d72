import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSession } from './session-store';

const PREFIX = 'account:';

export interface KeyValueStorage {
  getItem(name: string): Promise<string | null>;
  setItem(name: string, value: string): Promise<void>;
  removeItem(name: string): Promise<void>;
}

/** One user's corner of the device. A write that comes after they have signed out is dropped. */
export function accountStorage(userId: string): KeyValueStorage {
  const key = (name: string): string => `${PREFIX}${userId}:${name}`;
  return {
    getItem: (name) => AsyncStorage.getItem(key(name)),
    async setItem(name, value) {
      if (useSession.getState().account?.userId === userId) await AsyncStorage.setItem(key(name), value);
    },
    removeItem: (name) => AsyncStorage.removeItem(key(name)),
  };
}

export async function wipeAccountStorage({ except }: { except?: string } = {}): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  const doomed = keys.filter((key) => key.startsWith(PREFIX) && !key.startsWith(`${PREFIX}${except}:`));
  if (doomed.length > 0) await AsyncStorage.multiRemove(doomed);
}
