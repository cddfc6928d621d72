import { randomUUID } from 'node:crypto';
import { hash, hashSync, verify } from '@node-rs/argon2';
import type { Services } from '../../platform/services';
import { limitOn } from './limits';

/** Who is asking: the address that they name, and the IP address that they call from. */
export interface Claimant {
  email: string;
  ip: string;
}

/** Checked in place of a missing password, so that an unknown address takes as long as a known one. */
const DECOY_HASH = hashSync(randomUUID());

// Keyboards differ in how they compose an accented letter.
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

/** Gives the stored hash if the password is right. Only wrong passwords count towards the limits. */
export async function matchPassword(
  services: Services,
  { email, ip }: Claimant,
  password: string,
): Promise<string | null> {
  const limits = [
    limitOn(services, 'wrongPasswordsByAddress', email),
    limitOn(services, 'wrongPasswordsByClient', ip),
  ];
  const [user] = await Promise.all([
    services.db.selectFrom('users').select('password_hash').where('email', '=', email).executeTakeFirst(),
    ...limits.map((limit) => limit.check()),
  ]);
  const stored = user?.password_hash ?? DECOY_HASH;
  const right = await verify(stored, password.normalize('NFKC'));
  // Checked again, or guesses sent all at once would all pass the first check.
  await Promise.all(limits.map((limit) => (right ? limit.check() : limit.spend())));
  return right ? stored : null;
}
