import { sellerApi } from '@seller-console/domain/accounts';
import { featuringApi } from '@seller-console/domain/featuring';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { testServer } from '../../../test/support/test-server';
import { sellerById } from '../../platform/seller-scope';
import {
  pinSeller,
  SYSTEM_ACTOR,
  transactForSeller,
  type SellerTransaction,
} from '../../platform/seller-transaction';
import { moveStock } from '../inventory';

const { newSeller, services } = await testServer();

async function someoneWaits(): Promise<boolean> {
  const { rows } = await sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`.execute(
    services.db,
  );
  return rows.length > 0;
}

/** Changes the zone while a transaction is between its two steps, and gives the zone that the seller ends in. */
async function changeZoneBetween(
  first: (tx: SellerTransaction, productId: string) => Promise<unknown>,
  second: typeof first,
): Promise<string> {
  const { api, id, product } = await newSeller();
  const params = await product();
  await api(featuringApi.replace, { body: { productIds: [params.id] } });
  await api(featuringApi.setEnd, { params, body: { endsOn: '2090-01-01' } });
  const who = { seller: await sellerById(services.db, id), actor: SYSTEM_ACTOR };
  const { change } = await transactForSeller(services, who, async (tx) => {
    await first(tx, params.id);
    const change = api(sellerApi.update, { body: { timeZone: 'Asia/Tokyo' } });
    await vi.waitUntil(someoneWaits, { timeout: 10_000 });
    await second(tx, params.id);
    return { change };
  });
  return (await change).timeZone;
}

test('a change of zone does not deadlock with a batch that moves a featured product twice', async () => {
  const restock = (tx: SellerTransaction, productId: string) =>
    moveStock(tx, [{ productId, delta: 1 }], { reason: 'restock' });
  expect(await changeZoneBetween(restock, restock)).toBe('Asia/Tokyo');
});

test('a pinned zone stays as it is until the commit', async () => {
  const zone = await changeZoneBetween(pinSeller, async (tx) => {
    await pinSeller(tx);
    expect(tx.seller.timeZone).toBe('America/New_York');
  });
  expect(zone).toBe('Asia/Tokyo');
});
