import AsyncStorage from '@react-native-async-storage/async-storage';
import { addTimeZone } from '@seller-console/domain/core';
import type { Account, Tokens } from '@seller-console/domain/accounts';
import { replaceEqualDeep } from '@tanstack/react-query';
import { accountStorage, wipeAccountStorage } from './account-storage';
import { api } from './api';
import { firstApi } from './first-api';
import { CACHE_KEY, queryClient } from './query-cache';
import { useSession } from './session-store';
import { tokenVault } from './token-vault';
import { currentToken, dropTokens, keepTokens, whenSignInExpires } from './tokens';

const ACCOUNT_KEY = 'session';
const UNSENT_SIGN_OUT_KEY = 'unsent-sign-out';

/** Spread into the body of any call that answers with tokens. */
export const tokenDelivery = { useCookie: tokenVault.useCookie };

function show(account: Account | null): void {
  if (account?.timeZoneRules) addTimeZone(account.timeZoneRules);
  useSession.setState({ ready: true, account });
}

export async function keepAccount(account: Account): Promise<void> {
  const before = useSession.getState().account;
  // Someone who has left a team keeps none of its records.
  if (before?.seller && before.seller.id !== account.seller?.id) {
    queryClient.clear();
    await wipeAccountStorage();
  }
  // Each start fetches the account, and an equal copy of the seller would draw every screen again.
  show(replaceEqualDeep(before, account));
  await AsyncStorage.setItem(ACCOUNT_KEY, JSON.stringify(account));
}

/** After anything that changes who the user is: registering a business, joining a team, a new time zone. */
export async function reloadAccount(): Promise<void> {
  const account = await api(firstApi.account, {});
  queryClient.removeQueries({ queryKey: [firstApi.account.path] });
  await keepAccount(account);
}

export async function signIn(tokens: Tokens): Promise<void> {
  await Promise.all([keepTokens(tokens), AsyncStorage.removeItem(UNSENT_SIGN_OUT_KEY)]);
  const account = await api(firstApi.account, {});
  await wipeAccountStorage({ except: account.userId });
  queryClient.clear();
  queryClient.setQueryData([firstApi.account.path], account);
  await keepAccount(account);
}

async function forgetSignIn(): Promise<void> {
  show(null);
  queryClient.clear();
  await Promise.all([dropTokens(), AsyncStorage.removeItem(ACCOUNT_KEY)]);
}

/** Only the server can end a browser's cookie, so a sign-out made offline is sent again at the next start. */
async function tellServerOfSignOut(refreshToken?: string): Promise<void> {
  await AsyncStorage.setItem(UNSENT_SIGN_OUT_KEY, 'yes');
  await api(firstApi.logout, { body: { refreshToken, ...tokenDelivery } }).then(
    () => AsyncStorage.removeItem(UNSENT_SIGN_OUT_KEY),
    () => undefined,
  );
}

export async function signOut(): Promise<void> {
  const { refreshToken } = await tokenVault.read();
  await Promise.all([forgetSignIn(), wipeAccountStorage(), tellServerOfSignOut(refreshToken)]);
}

/** A sign-in that ran out keeps its unsent replies, for the same user to send when they are back. */
async function expire(): Promise<void> {
  const userId = useSession.getState().account?.userId;
  await forgetSignIn();
  if (userId) await accountStorage(userId).removeItem(CACHE_KEY);
}

/** Needs no network, so the app opens offline. */
export async function restoreSession(): Promise<void> {
  whenSignInExpires(() => void expire());
  const stored = await AsyncStorage.getItem(ACCOUNT_KEY);
  show(stored ? (JSON.parse(stored) as Account) : null);
  if (stored) currentToken().catch(() => undefined);
  else if (await AsyncStorage.getItem(UNSENT_SIGN_OUT_KEY)) await tellServerOfSignOut();
}
