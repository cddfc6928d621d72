import { randomBytes } from 'node:crypto';
import { existsSync, linkSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parsePercent, type BasisPoints } from '@seller-console/domain';
import envPaths from 'env-paths';
import * as z from 'zod';
import { OperatorError } from './operator-error';

export const DEFAULT_DATA_DIR = envPaths('seller-console', { suffix: '' }).data;

const percent = z.string().regex(/^(100(\.00?)?|\d{1,2}(\.\d{1,2})?)$/, 'must be from 0 to 100');

const environment = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  DATA_DIR: z.string().default(DEFAULT_DATA_DIR),
  DATABASE_URL: z.string().optional(),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).max(200).default(10),
  MARKETPLACE_KEY: z.string().optional(),
  SIGNING_KEY: z.string().min(32).optional(),
  MARKETPLACE_FEE_PCT: percent.default('10'),
  ACCESS_TOKEN_SECONDS: z.coerce.number().int().min(1).default(900),
  PAYMENT_SERVICE_URL: z.url({ protocol: /^https?$/ }).optional(),
  PAYMENT_SERVICE_KEY: z.string().optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }).optional(),
  MAIL_FROM: z.string().default('Seller Console <no-reply@localhost>'),
  S3_ENDPOINT: z.url({ protocol: /^https?$/ }).optional(),
  S3_BUCKET: z.string().optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
  EXPO_PUBLIC_SENTRY_DSN: z.url().optional(),
  TRUST_PROXY: z.string().optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

export type Settings = Omit<z.output<typeof environment>, 'MARKETPLACE_FEE_PCT'> & {
  MARKETPLACE_KEY: string;
  SIGNING_KEY: string;
  feeRate: BasisPoints;
};

/** Written aside and linked into place, so processes that start together agree on one whole key. */
function keptSecret(dataDir: string, name: string): string {
  const file = path.join(dataDir, name);
  if (!existsSync(file)) {
    const draft = `${file}.${process.pid}`;
    writeFileSync(draft, randomBytes(32).toString('base64url'), { mode: 0o600, flush: true });
    try {
      linkSync(draft, file);
    } catch (error) {
      if (!existsSync(file)) throw error;
    } finally {
      rmSync(draft);
    }
  }
  return readFileSync(file, 'utf8').trim();
}

export function loadSettings(variables: NodeJS.ProcessEnv = process.env): Settings {
  const given = Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
  const parsed = environment.safeParse(given);
  if (!parsed.success) {
    const faults = parsed.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
    throw new OperatorError(`A setting is not valid. ${faults.join('; ')}`);
  }
  const { MARKETPLACE_FEE_PCT, ...settings } = parsed.data;
  const dataDir = path.resolve(settings.DATA_DIR);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return {
    ...settings,
    DATA_DIR: dataDir,
    MARKETPLACE_KEY: settings.MARKETPLACE_KEY ?? keptSecret(dataDir, 'marketplace.key'),
    SIGNING_KEY: settings.SIGNING_KEY ?? keptSecret(dataDir, 'signing.key'),
    feeRate: parsePercent(MARKETPLACE_FEE_PCT),
  };
}
