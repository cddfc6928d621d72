import { createHash } from 'node:crypto';
import { Refusal } from '@seller-console/domain';
import { RateLimiterPostgres, type RateLimiterRes } from 'rate-limiter-flexible';
import type { Services } from '../../platform/services';

const MINUTE = 60;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

/** A client is an IP address, which a whole office or a load test may share. Durations are in seconds. */
const LIMITS = {
  wrongPasswordsByAddress: { points: 10, duration: 15 * MINUTE },
  wrongPasswordsByClient: { points: 1000, duration: 15 * MINUTE },
  codesByAddress: { points: 10, duration: 15 * MINUTE },
  dailyCodesByAddress: { points: 30, duration: DAY },
  codesByClient: { points: 5000, duration: HOUR },
  codeTriesByClient: { points: 10_000, duration: HOUR },
  newAccountsByClient: { points: 20_000, duration: HOUR },
  invitationsBySeller: { points: 200, duration: DAY },
};

export interface Limit {
  /** Counts one use, and refuses it if it is one too many. */
  spend(): Promise<void>;
  /** Refuses if nothing is left, without counting. */
  check(): Promise<void>;
  clear(): Promise<void>;
}

function tooMany({ msBeforeNext }: RateLimiterRes): Refusal {
  const minutes = Math.max(1, Math.ceil(msBeforeNext / 60_000));
  const wait = minutes > 90 ? `${Math.ceil(minutes / 60)} hours` : `${minutes} min`;
  return new Refusal(429, {
    code: 'too_many_attempts',
    message: `Too many attempts. Try again in ${wait}.`,
    details: { retryAfterSeconds: Math.ceil(msBeforeNext / 1000) },
  });
}

/** Counted in PostgreSQL, so all servers share it. It uses the pool: never call it inside a transaction. */
export function limitOn({ pool }: Services, name: keyof typeof LIMITS, subject: string): Limit {
  const key = createHash('sha256').update(subject).digest('base64url');
  const limiter = new RateLimiterPostgres({
    ...LIMITS[name],
    keyPrefix: name,
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
  });
  return {
    async spend() {
      const used = await limiter.penalty(key);
      if (used.consumedPoints > limiter.points) throw tooMany(used);
    },
    async check() {
      const used = await limiter.get(key);
      if (used?.remainingPoints === 0) throw tooMany(used);
    },
    async clear() {
      await limiter.delete(key);
    },
  };
}
