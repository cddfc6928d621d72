import { randomUUID } from 'node:crypto';
import type { Endpoint } from '@seller-console/domain';
import { teamApi } from '@seller-console/domain/accounts';
import { featuringApi } from '@seller-console/domain/featuring';
import { buyerThreadApi, savedReplyApi } from '@seller-console/domain/inbox';
import { mediaApi } from '@seller-console/domain/media';
import { notificationApi } from '@seller-console/domain/notifications';
import { offerApi } from '@seller-console/domain/offers';
import { payoutApi } from '@seller-console/domain/payments';
import { refundApi } from '@seller-console/domain/returns';
import sharp from 'sharp';
import { newAddress, newStaff } from './accounts';
import { returnFixtures } from './returns';
import type { TestServer } from './test-server';

const red = { width: 8, height: 8, channels: 3, background: 'red' } as const;
export const PICTURE = { name: 'picture.png', bytes: await sharp({ create: red }).png().toBuffer() };
const SHEET = { name: 'products.csv', bytes: Buffer.from('SKU,Name,Price,Stock\nS-1,Tin mug,2.50,4\n') };
const OFFER = {
  type: 'percent',
  value: '10',
  minQty: 50,
  startsAt: '2030-01-01',
  endsAt: '2030-02-01',
} as const;

/** A seller with one record of every kind. `marker` is in the text of each. */
export async function furnishedSeller(server: TestServer, marker: string) {
  const seller = await server.newSeller({ businessName: marker });
  const { api, id: sellerId } = seller;
  const image = await api(mediaApi.upload, { files: [PICTURE] });
  const product = await seller.product({ name: marker, sku: marker, imageIds: [image.id] });
  await api(featuringApi.replace, { body: { productIds: [product.id] } });
  const delivered = await seller.deliveredOrder([[product, 9]], { buyerCompany: marker });
  const returns = returnFixtures(server);
  const request = await returns.receive(seller, await returns.request(delivered, { qty: 2, reason: marker }));
  const order = await seller.order([[product, 2]], { buyerCompany: marker });
  const opening = { sellerId, buyerCompany: marker, kind: 'enquiry', body: marker } as const;
  return {
    ...seller,
    image,
    item: product,
    placed: order,
    delivered,
    request,
    offer: await api(offerApi.create, { params: { id: product.id }, body: OFFER }),
    refund: await api(refundApi.create, { body: { returnId: request.id, amount: '1', note: marker } }),
    payout: await server.marketplace(payoutApi.schedule, { body: { sellerId, scheduledFor: '2030-01-04' } }),
    thread: await server.marketplace(buyerThreadApi.start, { body: opening }),
    savedReply: await api(savedReplyApi.create, { body: { title: marker, body: marker } }),
    invitation: await api(teamApi.invite, { body: { email: newAddress() } }),
    staff: await newStaff(server, seller),
    notification: (await api(notificationApi.list, {})).items[0]!,
  };
}
export type Furnished = Awaited<ReturnType<typeof furnishedSeller>>;

export const routeName = ({ method, path }: Endpoint): string => `${method} ${path}`;

/** The record that each kind of path segment names. */
function recordsOf(own: Furnished): Record<string, string> {
  return {
    sellers: own.id,
    countries: 'GB',
    invitations: own.invitation.id,
    members: own.staff.userId,
    media: own.image.id,
    products: own.item.id,
    featured: own.item.id,
    offers: own.offer.id,
    orders: own.placed.id,
    returns: own.request.id,
    refunds: own.refund.id,
    payouts: own.payout.id,
    threads: own.thread.id,
    'saved-replies': own.savedReply.id,
    notifications: own.notification.id,
  };
}

/** A plausible value for every field name that the API takes. */
export function sampleFields(own: Furnished): Record<string, unknown> {
  const now = new Date().toISOString();
  const [productId, orderId, imageIds] = [own.item.id, own.placed.id, [own.image.id]];
  return {
    ...{
      email: newAddress(),
      password: own.password,
      code: '123456',
      refreshToken: 'none',
      useCookie: false,
    },
    ...{ businessName: 'Renamed', country: 'US', currency: 'USD', timeZone: 'America/New_York' },
    ...{
      categoryFocusId: own.categoryId,
      contactName: 'Desk',
      phone: '+1 555 0101',
      payoutAccountRef: 'ACCOUNT-1234',
    },
    ...{ name: 'Tin cup', categoryId: own.categoryId, description: 'Tin', imageIds, photoIds: imageIds },
    ...{
      unitPrice: '10',
      moq: 1,
      sku: randomUUID(),
      stock: 5,
      lowStockThreshold: 1,
      featured: true,
      active: true,
    },
    ...{
      ...OFFER,
      minQty: 60,
      productIds: [productId],
      expected: [productId],
      productId,
      endsOn: '2040-01-01',
    },
    ...{ delta: 1, counted: 80, reason: 'correction', note: 'Checked', revision: 1, featuredAt: now },
    ...{
      trackingNo: 'TRACK',
      carrier: 'Post',
      orderId,
      orderIds: [orderId],
      orders: [{ id: orderId, revision: 1 }],
    },
    ...{
      shipments: [{ order: own.placed.number, trackingNo: 'TRACK' }],
      sellerId: own.id,
      ref: randomUUID(),
    },
    ...{
      buyerCompany: 'Quay Stores',
      buyerCountry: 'FR',
      buyerLat: 48,
      buyerLng: 2,
      address: '1 Quay',
      paymentRef: 'pay',
    },
    ...{ placedAt: now, deliveredAt: now, requestedAt: now, paidAt: now, at: now, feeAmount: '1' },
    ...{ lines: [{ id: own.placed.lines[0]!.id, productId, qty: 3, unitPrice: '9' }] },
    ...{
      instructions: 'Post it',
      ids: [own.request.id],
      restock: true,
      orderLineId: own.delivered.lines[0]!.id,
      qty: 1,
    },
    ...{
      returnId: own.request.id,
      amount: '0.01',
      returnWindowDays: 30,
      requireReturnBeforeRefund: true,
      restockingFeePct: '0',
    },
    ...{
      scheduledFor: '2030-01-11',
      dueBy: '2030-01-11',
      from: '2020-01-01',
      to: '2040-01-01',
      until: '2030-01-01',
    },
    ...{
      upToSeq: 1,
      clientId: randomUUID(),
      threadId: own.thread.id,
      title: 'Thanks',
      body: 'Thank you',
      kind: 'message',
    },
    ...{ pushToken: 'device', platform: 'web', limit: 20, q: 'e' },
  };
}

/** Where a field's name alone does not tell what a route takes. */
function exceptionsOf(own: Furnished): Record<string, object> {
  return {
    'POST /marketplace/sellers/:id/status': { status: 'active' },
    'PATCH /sellers/me': { businessName: 'Renamed', timeZone: 'America/New_York' },
    'PATCH /products/:id': {
      name: 'Tin cup',
      unitPrice: '10',
      imageIds: [own.image.id],
      categoryId: own.categoryId,
    },
    'PATCH /featured': { action: 'add', productIds: [own.item.id] },
    'PATCH /notification-preferences': { order: true },
  };
}

export interface SampleRequest {
  params: Record<string, unknown>;
  query: Record<string, unknown>;
  body?: Record<string, unknown>;
  files?: { name: string; bytes: Buffer }[];
}

/** A well-formed request for any route, built from its schemas. It throws for a route that it cannot fill. */
export function sampleRequest(
  endpoint: Endpoint,
  inPath: Furnished,
  inFields: Furnished = inPath,
): SampleRequest {
  const fields = sampleFields(inFields);
  const fill = (schema: Endpoint['body']) => {
    const names = Object.keys((schema as { shape?: object } | undefined)?.shape ?? {});
    return Object.fromEntries(names.filter((name) => name in fields).map((name) => [name, fields[name]]));
  };
  const segments = [...endpoint.path.matchAll(/([\w-]+)\/:(\w+)/g)];
  const request = {
    params: Object.fromEntries(segments.map(([, kind, name]) => [name, recordsOf(inPath)[kind!]])),
    query: fill(endpoint.query),
    body: endpoint.body && { ...(exceptionsOf(inFields)[routeName(endpoint)] ?? fill(endpoint.body)) },
    files: endpoint.upload && [endpoint.path.endsWith('/media') ? PICTURE : SHEET],
  };
  for (const part of ['params', 'query', 'body'] as const) {
    const fault = endpoint[part]?.safeParse(request[part]).error;
    if (fault)
      throw new Error(`Teach sample-requests.ts the ${part} of ${routeName(endpoint)}: ${fault.message}`);
  }
  return request;
}
