import { invalidField, isTimeZone } from '@seller-console/domain';
import type {
  Account,
  Seller,
  SellerChanges,
  SellerProfile,
  SellerStatus,
} from '@seller-console/domain/accounts';
import type { Selectable } from 'kysely';
import { violates, type Db } from '../../platform/database/connection';
import type { Identity } from '../../platform/identity';
import type { SellerScope } from '../../platform/seller-scope';
import { lockFor, type SellerTransaction } from '../../platform/seller-transaction';
import { packedTimeZone } from '../../platform/time-zones';
import { moveFeatureEnds } from '../featuring';
import { hasProducts } from '../products';
import { regroupSales } from '../statistics';
import type { ProfileColumns, SellersTable } from './tables';
import { addMember } from './team';

/** Shows at most half, so that a short reference is not given away whole. */
function masked(reference: string): string {
  const characters = [...reference];
  return `••••${characters.slice(-Math.min(4, Math.floor(characters.length / 2))).join('')}`;
}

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
    payoutAccountRef: row.payout_account_ref,
    createdAt: row.created_at,
  };
}

export async function getSellerInFull({ db, seller }: SellerScope): Promise<Seller> {
  return presentSeller(
    await db.selectFrom('sellers').selectAll().where('id', '=', seller.id).executeTakeFirstOrThrow(),
  );
}

export async function getSeller(scope: SellerScope): Promise<Seller> {
  const seller = await getSellerInFull(scope);
  return { ...seller, payoutAccountRef: seller.payoutAccountRef && masked(seller.payoutAccountRef) };
}

export async function getAccount(db: Db, { userId, email, role, seller }: Identity): Promise<Account> {
  const record = seller && (await getSeller({ db, seller }));
  return { userId, email, role, seller: record, timeZoneRules: record && packedTimeZone(record.timeZone) };
}

function checkTimeZone(name: string): void {
  if (!isTimeZone(name)) throw invalidField('timeZone', 'Choose a time zone, such as Europe/London.');
}

function refuseUnknownCategory(error: unknown): never {
  throw violates(error, 'sellers_category') ? invalidField('categoryFocusId', 'Choose a category.') : error;
}

function profileColumns(profile: SellerProfile): ProfileColumns {
  return {
    business_name: profile.businessName,
    country: profile.country,
    currency: profile.currency,
    time_zone: profile.timeZone,
    category_focus_id: profile.categoryFocusId ?? null,
    contact_name: profile.contactName,
    phone: profile.phone,
  };
}

export async function registerSeller(
  tx: SellerTransaction,
  userId: string,
  profile: SellerProfile,
): Promise<Seller> {
  checkTimeZone(profile.timeZone);
  await tx.db
    .insertInto('sellers')
    .values({ id: tx.seller.id, owner_user_id: userId, ...profileColumns(profile) })
    .execute()
    .catch(refuseUnknownCategory);
  await addMember(tx, userId, 'owner');
  tx.announce('seller.registered', { businessName: profile.businessName, country: profile.country });
  return getSeller(tx);
}

async function checkCurrencyIsFree(scope: SellerScope): Promise<void> {
  if (await hasProducts(scope)) {
    throw invalidField('currency', 'The currency is fixed once you have a product.', 'currency_fixed');
  }
}

/** The caller has already checked the owner's password or code for a new `payoutAccountRef`. */
export async function updateSeller(
  tx: SellerTransaction,
  { payoutAccountRef, ...changes }: Omit<SellerChanges, 'password' | 'code'>,
): Promise<Seller> {
  // Waits for everything that pinned the currency and the zone, and holds back what comes next.
  await lockFor(tx, 'profile');
  const before = await getSellerInFull(tx);
  const after = { ...before, ...changes };
  checkTimeZone(after.timeZone);
  if (after.currency !== before.currency) await checkCurrencyIsFree(tx);
  await tx.db
    .updateTable('sellers')
    .set({ ...profileColumns(after), payout_account_ref: payoutAccountRef })
    .where('id', '=', tx.seller.id)
    .execute()
    .catch(refuseUnknownCategory);

  tx.seller = { ...tx.seller, currency: after.currency, timeZone: after.timeZone };
  if (after.timeZone !== before.timeZone) {
    await moveFeatureEnds(tx);
    await regroupSales(tx);
  }
  if (after.timeZone !== before.timeZone || after.currency !== before.currency) {
    tx.changed('products', 'offers', 'orders', 'returns', 'payments');
  }
  tx.changed('seller');
  return getSeller(tx);
}

export async function setSellerStatus(tx: SellerTransaction, status: SellerStatus): Promise<Seller> {
  await tx.db.updateTable('sellers').set({ status }).where('id', '=', tx.seller.id).execute();
  tx.changed('seller');
  return getSeller(tx);
}
