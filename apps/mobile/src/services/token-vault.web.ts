import type { TokenVault } from './token-vault';

/** A browser stores no token: the refresh token is an HttpOnly cookie, and the access token stays in memory. */
export const tokenVault: TokenVault = {
  useCookie: true,
  read: () => Promise.resolve({}),
  write: () => Promise.resolve(),
  clear: () => Promise.resolve(),
};
