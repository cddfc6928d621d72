import { endpoint } from '@seller-console/domain';
import { sql } from 'kysely';
import * as z from 'zod';
import { describeApi } from './openapi';
import type { Router } from './router';

const health = endpoint({
  method: 'GET',
  path: '/health',
  summary: 'Answers 200 while the server can reach its database',
  access: 'public',
  response: z.object({ status: z.literal('ok') }),
});

const openApi = endpoint({
  method: 'GET',
  path: '/openapi.json',
  summary: 'This description of the API',
  access: 'public',
  response: z.record(z.string(), z.unknown()),
});

export function systemRoutes(router: Router): void {
  let description: Record<string, unknown> | undefined;
  router.handle(openApi, () => Promise.resolve((description ??= describeApi(router.endpoints))));
  router.handle(health, async ({ services }) => {
    await sql`select 1`.execute(services.db);
    return { status: 'ok' as const };
  });
}
