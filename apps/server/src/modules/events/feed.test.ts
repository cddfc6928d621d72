import { eventApi } from '@seller-console/domain/events';
import { expect, test } from 'vitest';
import { testServer } from '../../../test/support/test-server';
import { sellerById } from '../../platform/seller-scope';
import { transactForSeller, type SellerTransaction } from '../../platform/seller-transaction';

const server = await testServer();
const read = (after?: number) => server.marketplace(eventApi.list, { query: { after } });

test('an event that commits late, behind a newer one, is not skipped', async () => {
  const { id } = await server.newSeller();
  const slow = await server.services.pool.connect();
  await slow.query('begin');
  await slow.query(`insert into events (seller_id, type, data) values ($1, 'order.accepted', '{}')`, [id]);

  const who = { seller: await sellerById(server.services.db, id), actor: 'test' };
  await transactForSeller(server.services, who, async (tx: SellerTransaction) =>
    tx.announce('order.shipped', {}),
  );
  const first = await read();
  await slow.query('commit');
  slow.release();
  const second = await read(first.items.at(-1)!.id);

  expect(first.items.map((event) => event.type)).toEqual(['seller.registered', 'order.shipped']);
  expect(second.items.map((event) => event.type)).toEqual(['order.accepted']);
});
