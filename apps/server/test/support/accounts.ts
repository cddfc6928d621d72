import { randomUUID } from 'node:crypto';
import { authApi, teamApi, type Tokens } from '@seller-console/domain/accounts';
import { apiClient, type ApiClient } from '../../src/client/api-client';
import { codeIn, mailFor } from './mailbox';
import type { TestSeller } from './marketplace';
import type { TestServer } from './test-server';

export interface TestUser extends Tokens {
  email: string;
  api: ApiClient;
}

export const newAddress = (): string => `user-${randomUUID().slice(0, 8)}@example.test`;

export async function askForCode(server: TestServer, email: string): Promise<string> {
  await server.anonymous(authApi.code, { body: { email } });
  return codeIn(await mailFor(server.services.settings.DATA_DIR, email));
}

export async function signInByCode(server: TestServer, email = newAddress()): Promise<TestUser> {
  const code = await askForCode(server, email);
  const tokens = await server.anonymous(authApi.verify, { body: { email, code } });
  return { ...tokens, email, api: apiClient(server.url, tokens.accessToken) };
}

/** A signed-in member of the seller's staff. */
export async function newStaff(
  server: TestServer,
  seller: TestSeller,
): Promise<TestUser & { userId: string }> {
  const user = await signInByCode(server);
  const { id } = await seller.api(teamApi.invite, { body: { email: user.email } });
  await user.api(teamApi.accept, { params: { id } });
  const { members } = await seller.api(teamApi.get, {});
  return { ...user, userId: members.find((member) => member.email === user.email)!.userId };
}
