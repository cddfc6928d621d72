import { invalidField } from '@seller-console/domain';
import type { SellerChanges } from '@seller-console/domain/accounts';
import type { Db } from '../../platform/database/connection';
import type { Services } from '../../platform/services';
import { tryCode, WRONG_CODE } from './codes';
import { matchPassword, type Claimant } from './passwords';

/**
 * Asks a signed-in user again who they are, and gives the step that finishes this inside the transaction.
 * No refusal here is a 401, which would tell the app that the sign-in is over.
 */
export async function confirmUser(
  services: Services,
  claimant: Claimant,
  { password, code }: Pick<SellerChanges, 'password' | 'code'>,
): Promise<(db: Db) => Promise<void>> {
  if (code !== undefined) {
    const spendCode = await tryCode(services, claimant, code);
    return async (db) => {
      if (!(await spendCode(db))) throw invalidField('code', WRONG_CODE, 'wrong_code');
    };
  }
  if (password === undefined) {
    throw invalidField('password', 'Confirm with your password or a one-time code.', 'confirmation_needed');
  }
  if (!(await matchPassword(services, claimant, password))) {
    throw invalidField('password', 'This password is wrong.', 'wrong_password');
  }
  return () => Promise.resolve();
}
