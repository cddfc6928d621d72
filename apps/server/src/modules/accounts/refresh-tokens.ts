import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Settings } from '../../platform/settings';
import type { Grant } from './access-tokens';

export type RefreshClaims = Pick<Grant, 'sessionId' | 'generation'>;

/** Signed rather than stored, so any earlier token of a sign-in is recognised and the newest can be given again. */
export function signRefreshToken(settings: Settings, { sessionId, generation }: RefreshClaims): string {
  const claims = `${sessionId}.${generation}`;
  const signature = createHmac('sha256', settings.SIGNING_KEY).update(`refresh:${claims}`);
  return `${claims}.${signature.digest('base64url')}`;
}

export function readRefreshToken(settings: Settings, token: string): RefreshClaims | null {
  const [sessionId = '', generation] = token.split('.');
  const claims = { sessionId, generation: Number(generation) };
  const given = Buffer.from(token);
  const expected = Buffer.from(signRefreshToken(settings, claims));
  return given.length === expected.length && timingSafeEqual(given, expected) ? claims : null;
}
