import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { Refusal } from '@seller-console/domain';
import pg from 'pg';
import { afterAll, expect, inject } from 'vitest';
import { AREAS } from '../../src/areas';
import { loadSettings } from '../../src/platform/settings';
import { startServer, type RunningServer } from '../../src/server';
import { marketplaceAt, type Marketplace } from './marketplace';

export interface TestServer extends RunningServer, Marketplace {
  databaseUrl: string;
  /** Every difference that the audit finds. */
  audit(): Promise<string[]>;
}

export async function createDatabase(): Promise<string> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Client(inject('postgresUrl'));
  await admin.connect();
  await admin.query(`create database ${name}`);
  await admin.end();
  return inject('postgresUrl').replace('/postgres?', `/${name}?`);
}

/** Call at the top of a test file. The server stops when the file ends, and its audit must then be clean. */
export async function testServer(
  environment: Record<string, string> = {},
  webRoot?: string,
): Promise<TestServer> {
  const dataDir = await mkdtemp(path.join(os.tmpdir(), 'seller-console-test-'));
  const databaseUrl = environment.DATABASE_URL ?? (await createDatabase());
  const settings = loadSettings({ DATA_DIR: dataDir, PORT: '0', LOG_LEVEL: 'error', ...environment });
  const server = await startServer({ settings, databaseUrl, webRoot, checkAnswers: true });
  const audit = async () =>
    (await Promise.all(AREAS.map((area) => area.audit?.(server.services.db) ?? []))).flat();
  afterAll(async () => {
    const differences = await audit();
    await server.close();
    await rm(dataDir, { recursive: true });
    expect(differences).toEqual([]);
  });
  return { ...server, ...marketplaceAt(server.url, settings.MARKETPLACE_KEY), databaseUrl, audit };
}

/** The refusal that a call ends in. Fails the test if the call succeeds. */
export async function refusalOf(call: Promise<unknown>): Promise<Refusal> {
  const outcome = await call.catch((error: unknown) => error);
  if (outcome instanceof Refusal) return outcome;
  throw new Error(
    `Expected a refusal, got ${outcome instanceof Error ? outcome.stack : JSON.stringify(outcome)}`,
  );
}
