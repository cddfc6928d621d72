import { formatPercent, parsePercent } from '@seller-console/domain';
import type { RefundSettings, RefundSettingsFields } from '@seller-console/domain/returns';
import { sql } from 'kysely';
import type { SellerScope } from '../../platform/seller-scope';
import type { SellerTransaction } from '../../platform/seller-transaction';
import type { SettingsRow } from './tables';

const DEFAULTS: SettingsRow = { window_days: 30, require_return: true, fee_rate: 0, instructions: '' };

export async function readSettings({ db, seller }: SellerScope): Promise<SettingsRow> {
  const { rows } = await sql<SettingsRow>`
    select * from refund_settings where seller_id = ${seller.id}`.execute(db);
  return rows[0] ?? DEFAULTS;
}

export function presentSettings({ seller }: SellerScope, row: SettingsRow): RefundSettings {
  return {
    sellerId: seller.id,
    returnWindowDays: row.window_days,
    requireReturnBeforeRefund: row.require_return,
    restockingFeePct: formatPercent(row.fee_rate),
    returnInstructions: row.instructions,
  };
}

/** Writes only what is given, so two people who change different settings keep both changes. */
export function storeSettings(tx: SellerTransaction, changes: Partial<SettingsRow>): Promise<SettingsRow> {
  const given = Object.fromEntries(Object.entries(changes).filter(([, value]) => value !== undefined));
  const row = { seller_id: tx.seller.id, ...given };
  tx.changed('returns');
  return tx.db
    .insertInto('refund_settings')
    .values({ ...DEFAULTS, ...row })
    .onConflict((clash) => clash.column('seller_id').doUpdateSet(row))
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function updateSettings(
  tx: SellerTransaction,
  fields: Partial<RefundSettingsFields>,
): Promise<SettingsRow> {
  const percent = fields.restockingFeePct;
  return storeSettings(tx, {
    window_days: fields.returnWindowDays,
    require_return: fields.requireReturnBeforeRefund,
    fee_rate: percent === undefined ? undefined : parsePercent(percent, 'restockingFeePct'),
  });
}
