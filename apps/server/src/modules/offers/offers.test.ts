import { offerApi, type Offer, type OfferFields } from '@seller-console/domain/offers';
import { productApi } from '@seller-console/domain/products';
import { describe, expect, test } from 'vitest';
import { refusalOf, testServer } from '../../../test/support/test-server';

const { newSeller } = await testServer();

const MARCH = { startsAt: '2026-03-01', endsAt: '2026-03-31' };
const LASTING = { startsAt: '2026-01-01', endsAt: '2199-01-01' };

/** A Tokyo seller's product at 100.00. An offer is 10% from 1 unit in March 2026 unless told otherwise. */
async function shop() {
  const seller = await newSeller({ timeZone: 'Asia/Tokyo' });
  const params = await seller.product({ unitPrice: '100' });
  return {
    seller,
    params,
    offer: (fields: Partial<OfferFields> = {}) =>
      seller.api(offerApi.create, {
        params,
        body: { type: 'percent', value: '10', minQty: 1, ...MARCH, ...fields },
      }),
    offers: async () => (await seller.api(offerApi.list, { params })).items,
    turn: ({ id }: Offer, active: boolean) =>
      seller.api(offerApi.update, { params: { id }, body: { active } }),
    reprice: (unitPrice: string) => seller.api(productApi.update, { params, body: { unitPrice } }),
    priceOf: async (qty: number, placedAt = '2026-03-15T00:00:00Z') =>
      (await seller.order([[params, qty]], { placedAt })).lines[0]!.unitPrice,
  };
}

describe('pricing orders', () => {
  test('10% from 11 units and 15% from 21 price 10, 11 and 21 units at 100, 90 and 85', async () => {
    const { offer, priceOf } = await shop();
    await offer({ value: '15', minQty: 21 });
    await offer({ value: '10', minQty: 11 });
    const prices = await Promise.all([10, 11, 20, 21].map((qty) => priceOf(qty)));
    expect(prices).toEqual(['100.00', '90.00', '90.00', '85.00']);
  });

  test("the dates are the seller's, and the last day is included", async () => {
    const { offer, priceOf } = await shop();
    await offer({ type: 'fixed', value: '2.50' });
    const times = ['02-28T14:59:59', '02-28T15:00:00', '03-31T14:59:59', '03-31T15:00:00'];
    const prices = await Promise.all(times.map((time) => priceOf(3, `2026-${time}Z`)));
    expect(prices).toEqual(['100.00', '97.50', '97.50', '100.00']);
  });

  test('an offer that is switched off prices nothing', async () => {
    const { offer, turn, priceOf } = await shop();
    expect((await turn(await offer(), false)).active).toBe(false);
    expect(await priceOf(1)).toBe('100.00');
  });
});

describe('creating', () => {
  test('check 8: an end date before the start date is refused, and nothing is stored', async () => {
    const { offer, offers } = await shop();
    const refusal = await refusalOf(offer({ startsAt: '2026-03-10', endsAt: '2026-03-09' }));
    expect(refusal.fields).toEqual({ endsAt: 'The end date must be after the start date.' });
    expect(await offers()).toEqual([]);
  });

  test('a percentage is from 1 to 90, and a fixed discount is below the price', async () => {
    const { offer } = await shop();
    const refused = {
      percent: ['0.99', '90.01', '-5', '1.001'],
      fixed: ['0', '-1', '100', '0.001', '9'.repeat(20)],
    };
    for (const type of ['percent', 'fixed'] as const) {
      for (const value of refused[type]) {
        expect((await refusalOf(offer({ type, value }))).fields).toHaveProperty('value');
      }
    }
    expect(await offer({ value: '90' })).toMatchObject({ value: '90', unitPrice: '10.00', active: true });
    expect(await offer({ type: 'fixed', value: '99.99', minQty: 2 })).toMatchObject({ unitPrice: '0.01' });
  });

  test('the same quantity is refused on a shared day, and allowed from the next', async () => {
    const { offer, offers } = await shop();
    await offer();
    for (const dates of [
      { startsAt: '2026-03-31', endsAt: '2026-04-30' },
      { startsAt: '2026-02-01', endsAt: '2026-03-01' },
    ]) {
      expect((await refusalOf(offer(dates))).message).toContain(
        '10% off from 1 unit, 2026-03-01 to 2026-03-31',
      );
    }
    await offer({ startsAt: '2026-04-01', endsAt: '2026-04-30' });
    expect((await offers()).map((each) => each.endsAt)).toEqual(['2026-04-30', '2026-03-31']);
  });

  test('of equal offers made at once, one is stored', async () => {
    const { offer, offers } = await shop();
    await Promise.allSettled(Array.from({ length: 6 }, () => offer()));
    expect(await offers()).toHaveLength(1);
  });

  test('an offer that is off makes room for another, and then cannot come back on', async () => {
    const { offer, turn } = await shop();
    const first = await turn(await offer(), false);
    await offer({ value: '20' });
    expect((await refusalOf(turn(first, true))).code).toBe('offer_overlap');
  });
});

describe('price cuts', () => {
  test('one that would break a fixed offer is refused, naming it, until the offer is off', async () => {
    const { offer, turn, reprice } = await shop();
    const fixed = await offer({ type: 'fixed', value: '30', minQty: 5, ...LASTING });
    expect((await refusalOf(reprice('30'))).fields?.unitPrice).toContain('30.00 USD off from 5 units');
    expect((await reprice('30.01')).unitPrice).toBe('30.01');
    await turn(fixed, false);
    await reprice('30');
    expect((await refusalOf(turn(fixed, true))).message).toContain('below the unit price');
  });

  test('an ended offer holds no price up, and gives a backdated order nothing for free', async () => {
    const { offer, offers, reprice, priceOf } = await shop();
    await offer({ type: 'fixed', value: '30' });
    await reprice('20');
    expect(await priceOf(1)).toBe('20.00');
    expect(await offers()).toMatchObject([{ unitPrice: null }]);
  });

  test('when a cut races a fixed offer, one of them is refused', async () => {
    const { offer, reprice } = await shop();
    const outcomes = await Promise.allSettled([
      offer({ type: 'fixed', value: '30', ...LASTING }),
      reprice('20'),
    ]);
    expect(outcomes.map((outcome) => outcome.status).sort()).toEqual(['fulfilled', 'rejected']);
  });
});

test("another seller's offers are not found", async () => {
  const [{ offer, params }, other] = await Promise.all([shop(), shop()]);
  const made = await offer();
  const calls = [
    other.seller.api(offerApi.list, { params }),
    other.seller.api(offerApi.create, { params, body: { ...made, minQty: 2 } }),
    other.turn(made, false),
  ];
  for (const refusal of await Promise.all(calls.map(refusalOf))) expect(refusal.status).toBe(404);
});
