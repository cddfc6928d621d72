import { Refusal, unauthorized } from '@seller-console/domain/core';
import type { Tokens } from '@seller-console/domain/accounts';
import { firstApi } from './first-api';
import { send } from './http';
import { useSession } from './session-store';
import { tokenVault } from './token-vault';

let accessToken: string | undefined;
let refreshing: Promise<string> | undefined;
/** Goes up whenever the tokens are dropped, so that a late refresh cannot bring a sign-in back. */
let generation = 0;
let onExpired = (): void => undefined;

export function whenSignInExpires(handler: () => void): void {
  onExpired = handler;
}

export async function keepTokens(tokens: Tokens): Promise<void> {
  await tokenVault.write(tokens);
  accessToken = tokens.accessToken;
}

export async function dropTokens(): Promise<void> {
  generation += 1;
  accessToken = undefined;
  await tokenVault.clear();
}

/** Browser tabs share one cookie, so another tab may have signed in as someone else. */
function isForAnotherUser(token: string): boolean {
  const claims = atob((token.split('.')[1] ?? '').replace(/-/g, '+').replace(/_/g, '/'));
  const userId = useSession.getState().account?.userId;
  return claims !== '' && (JSON.parse(claims) as { sub: string }).sub !== userId;
}

async function refresh(): Promise<string> {
  const started = generation;
  try {
    const { refreshToken } = await tokenVault.read();
    const body = { refreshToken, useCookie: tokenVault.useCookie };
    const tokens = (await send(firstApi.refresh, { body })) as Tokens;
    if (started !== generation || isForAnotherUser(tokens.accessToken)) throw unauthorized();
    await keepTokens(tokens);
    return tokens.accessToken;
  } catch (error) {
    // Only a clear "no" ends the sign-in; a network error never does.
    if (error instanceof Refusal && error.status === 401 && started === generation) onExpired();
    throw error;
  }
}

/** The access token. Callers that were refused the same `rejected` token share one refresh. */
export async function currentToken(rejected?: string): Promise<string> {
  const held = accessToken ?? (await tokenVault.read()).accessToken;
  if (held && held !== rejected) return held;
  if (!useSession.getState().account) throw unauthorized();
  refreshing ??= refresh().finally(() => (refreshing = undefined));
  return refreshing;
}
