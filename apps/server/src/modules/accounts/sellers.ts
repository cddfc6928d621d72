import { conflict, invalidField, isTimeZone } from '@seller-console/domain';
import type { Account, Seller, SellerProfile, SellerStatus } from '@seller-console/domain/accounts';
import type { Selectable } from 'kysely';
import { violates, type Db } from '../../platform/database/connection';
import type { Identity } from '../../platform/identity';
import type { SellerScope } from '../../platform/seller-scope';
import type { SellerTransaction } from '../../platform/seller-transaction';
import { packedTimeZone } from '../../platform/time-zones';
import type { SellersTable } from './tables';

function presentSeller(row: Selectable<SellersTable>): Seller {
  return {
    id: row.id,
    ownerUserId: row.owner_user_id,
    businessName: row.business_name,
    country: row.country,
    currency: row.currency,
    timeZone: row.time_zone,
    categoryFocusId: row.category_focus_id,
    contactName: row.contact_name,
    phone: row.phone,
    status: row.status,
    payoutAccountRef: row.payout_account_ref && `••••${row.payout_account_ref.slice(-4)}`,
    createdAt: row.created_at,
  };
}

export async function getSeller({ db, seller }: SellerScope): Promise<Seller> {
  return presentSeller(
    await db.selectFrom('sellers').selectAll().where('id', '=', seller.id).executeTakeFirstOrThrow(),
  );
}

export async function getAccount(db: Db, { userId, email, role, seller }: Identity): Promise<Account> {
  const record = seller && (await getSeller({ db, seller }));
  return { userId, email, role, seller: record, timeZoneRules: record && packedTimeZone(record.timeZone) };
}

export async function registerSeller(
  tx: SellerTransaction,
  userId: string,
  profile: SellerProfile,
): Promise<Seller> {
  if (!isTimeZone(profile.timeZone))
    throw invalidField('timeZone', 'Choose a time zone, such as Europe/London.');
  try {
    await tx.db
      .insertInto('sellers')
      .values({
        id: tx.seller.id,
        owner_user_id: userId,
        business_name: profile.businessName,
        country: profile.country,
        currency: profile.currency,
        time_zone: profile.timeZone,
        category_focus_id: profile.categoryFocusId ?? null,
        contact_name: profile.contactName,
        phone: profile.phone,
      })
      .execute();
    await tx.db
      .insertInto('members')
      .values({ seller_id: tx.seller.id, user_id: userId, role: 'owner' })
      .execute();
  } catch (error) {
    if (violates(error, 'sellers_category')) throw invalidField('categoryFocusId', 'Choose a category.');
    if (violates(error, 'members_one_seller'))
      throw conflict('already_registered', 'This account already has a business.');
    throw error;
  }
  tx.announce('seller.registered', { businessName: profile.businessName, country: profile.country });
  return getSeller(tx);
}

export async function setSellerStatus(tx: SellerTransaction, status: SellerStatus): Promise<Seller> {
  await tx.db.updateTable('sellers').set({ status }).where('id', '=', tx.seller.id).execute();
  tx.changed('seller');
  return getSeller(tx);
}
