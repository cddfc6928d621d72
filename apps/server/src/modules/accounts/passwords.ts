import { hash, verify } from '@node-rs/argon2';
import { conflict, unauthorized } from '@seller-console/domain';
import type { Db } from '../../platform/database/connection';
import { newId } from '../../platform/ids';

export async function createUser(db: Db, email: string, password: string): Promise<string> {
  const user = await db
    .insertInto('users')
    .values({ id: newId(), email, password_hash: await hash(password) })
    .onConflict((clash) => clash.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => conflict('email_taken', 'This address already has an account. Sign in.'));
  return user.id;
}

export async function checkPassword(db: Db, email: string, password: string): Promise<string> {
  const user = await db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
  if (user?.password_hash && (await verify(user.password_hash, password))) return user.id;
  throw unauthorized('The e-mail address or password is wrong.', 'wrong_credentials');
}
