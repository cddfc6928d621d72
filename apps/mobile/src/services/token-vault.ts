import type { Tokens } from '@seller-console/domain/accounts';
import * as SecureStore from 'expo-secure-store';

const KEY = 'tokens';

export interface TokenVault {
  /** Whether to ask the server for the refresh token as a cookie. */
  useCookie: boolean;
  read(): Promise<Partial<Tokens>>;
  write(tokens: Tokens): Promise<void>;
  clear(): Promise<void>;
}

export const tokenVault: TokenVault = {
  useCookie: false,
  read: async () => JSON.parse((await SecureStore.getItemAsync(KEY)) ?? '{}') as Partial<Tokens>,
  write: (tokens) => SecureStore.setItemAsync(KEY, JSON.stringify(tokens)),
  clear: () => SecureStore.deleteItemAsync(KEY),
};
