import { addDays, today } from '@seller-console/domain';
import { sellerApi } from '@seller-console/domain/accounts';
import { featuringApi } from '@seller-console/domain/featuring';
import { productApi } from '@seller-console/domain/products';
import { expect, test } from 'vitest';
import { refusalOf, testServer } from '../../../test/support/test-server';
import { lapseFeatures } from './ending';

const { newSeller, services } = await testServer();

async function featureIn(timeZone: string) {
  const seller = await newSeller({ timeZone });
  const params = await seller.product();
  const feature = () => seller.api(featuringApi.edit, { body: { action: 'add', productIds: [params.id] } });
  await feature();
  const row = services.db.selectFrom('products').select('featured_ends_at').where('id', '=', params.id);
  return {
    seller,
    params,
    feature,
    endOn: (endsOn: string | null) => seller.api(featuringApi.setEnd, { params, body: { endsOn } }),
    lapsesAt: async () => (await row.executeTakeFirstOrThrow()).featured_ends_at,
  };
}

test("a feature runs to the end of its last day in the seller's time zone, and follows a change of zone", async () => {
  const { seller, endOn, lapsesAt } = await featureIn('Asia/Tokyo');
  expect((await endOn('2090-03-31')).items).toMatchObject([{ endsOn: '2090-03-31' }]);
  expect(await lapsesAt()).toBe('2090-03-31T15:00:00.000Z');
  await seller.api(sellerApi.update, { body: { timeZone: 'Pacific/Honolulu' } });
  expect(await lapsesAt()).toBe('2090-04-01T10:00:00.000Z');
  await endOn(null);
  expect(await lapsesAt()).toBeNull();
});

test("an end date that has passed on the seller's calendar is refused", async () => {
  const { endOn } = await featureIn('Pacific/Kiritimati');
  const refusal = await refusalOf(endOn(addDays(today('Pacific/Kiritimati'), -1)));
  expect(refusal.fields).toEqual({ endsOn: 'Choose today or a later day.' });
});

test('a feature lapses by itself, and featuring it again starts afresh', async () => {
  const { seller, params, feature, endOn } = await featureIn('Europe/Berlin');
  await endOn('2090-01-01');
  await services.db
    .updateTable('products')
    .set({ featured_ends_on: '2020-01-01', featured_ends_at: '2020-01-01T23:00:00Z' })
    .where('id', '=', params.id)
    .execute();
  expect((await seller.api(featuringApi.list, {})).items).toEqual([]);
  expect((await refusalOf(endOn('2090-01-01'))).code).toBe('not_featured');
  await lapseFeatures.run(services);
  expect((await seller.api(productApi.get, { params })).featured).toBe(false);
  expect((await feature()).items).toMatchObject([{ id: params.id, endsOn: null }]);
});
