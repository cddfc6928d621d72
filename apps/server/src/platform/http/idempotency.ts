import { createHmac } from 'node:crypto';
import { conflict, invalidField } from '@seller-console/domain';
import { sql } from 'kysely';
import type { Transaction } from '../database/transaction';
import type { Job } from '../jobs';

export interface KeyedRequest {
  caller: string;
  key: string;
  fingerprint: string;
}

export function readIdempotencyKey(header: string | string[] | undefined): string | null {
  if (header === undefined) return null;
  if (typeof header === 'string' && /^[\x20-\x7e]{1,255}$/.test(header)) return header;
  throw invalidField('Idempotency-Key', 'An Idempotency-Key is 1 to 255 printable ASCII characters.');
}

/** Keyed, because a request may hold a password. */
export function fingerprintOf(secret: string, request: unknown, files: Buffer[]): string {
  const digest = createHmac('sha256', secret).update(JSON.stringify(request));
  for (const file of files) digest.update(`${file.length}:`).update(file);
  return digest.digest('base64url');
}

/** The key is stored with the answer in the work's own transaction, so both exist or neither does. */
export async function once<Answer>(
  { db, defer }: Transaction,
  request: KeyedRequest,
  work: () => Promise<Answer>,
): Promise<Answer> {
  const { caller, key, fingerprint } = request;
  // A twin that is still running holds this row, so the insert waits to see how it ends.
  const claim = await sql`
    insert into idempotency_keys (caller, key, fingerprint) values (${caller}, ${key}, ${fingerprint})
    on conflict do nothing`.execute(db);
  if (claim.numAffectedRows === 0n) {
    const { rows } = await sql<{ fingerprint: string; answer: Answer }>`
      select fingerprint, answer from idempotency_keys where caller = ${caller} and key = ${key}`.execute(db);
    if (rows[0]?.fingerprint === fingerprint) return rows[0].answer;
    throw conflict('idempotency_key_reused', 'This Idempotency-Key was already used for another request.');
  }
  const answer = await work();
  const keepAnswer = sql`
    update idempotency_keys set answer = ${JSON.stringify(answer)} where caller = ${caller} and key = ${key}`;
  defer(keepAnswer.compile(db));
  return answer;
}

export const forgetOldKeys: Job = {
  name: 'forget-idempotency-keys',
  everyMs: 3_600_000,
  async run({ db }) {
    await sql`delete from idempotency_keys where created_at < now() - interval '30 days'`.execute(db);
  },
};
