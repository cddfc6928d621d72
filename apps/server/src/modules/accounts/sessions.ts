import { createHash, randomBytes } from 'node:crypto';
import { unauthorized } from '@seller-console/domain';
import type { Tokens } from '@seller-console/domain/accounts';
import { newId } from '../../platform/ids';
import { sessionRoom } from '../../platform/live';
import type { Services } from '../../platform/services';
import { signAccessToken } from './access-tokens';

const newRefreshToken = (): string => randomBytes(32).toString('base64url');
const hashOf = (token: string): string => createHash('sha256').update(token).digest('base64url');

export async function startSession({ db, settings }: Services, userId: string): Promise<Required<Tokens>> {
  const id = newId();
  const refreshToken = newRefreshToken();
  await db
    .insertInto('sessions')
    .values({ id, user_id: userId, refresh_hash: hashOf(refreshToken) })
    .execute();
  return { accessToken: await signAccessToken(settings, userId, id), refreshToken };
}

export async function refreshSession({ db, settings }: Services, held: string): Promise<Required<Tokens>> {
  const refreshToken = newRefreshToken();
  const session = await db
    .updateTable('sessions')
    .set({ refresh_hash: hashOf(refreshToken) })
    .where('refresh_hash', '=', hashOf(held))
    .returning(['id', 'user_id'])
    .executeTakeFirstOrThrow(() => unauthorized());
  return { accessToken: await signAccessToken(settings, session.user_id, session.id), refreshToken };
}

export async function endSession({ db, live }: Services, held: string): Promise<void> {
  const ended = await db
    .deleteFrom('sessions')
    .where('refresh_hash', '=', hashOf(held))
    .returning('id')
    .execute();
  for (const { id } of ended) live.io.in(sessionRoom(id)).disconnectSockets();
}
