import { randomUUID } from 'node:crypto';
import { authApi, sellerApi, type SellerProfile } from '@seller-console/domain/accounts';
import { orderApi, type NewOrder, type OrderDetail } from '@seller-console/domain/orders';
import { categoryApi, productApi, type Product, type ProductFields } from '@seller-console/domain/products';
import { io, type Socket } from 'socket.io-client';
import { apiClient, type ApiClient } from '../../src/client/api-client';

type Lines = [product: Pick<Product, 'id'>, qty: number, unitPrice?: string][];

/** A seller and the records that tests start from, all made through the API. */
export interface TestSeller {
  id: string;
  email: string;
  password: string;
  accessToken: string;
  refreshToken: string;
  categoryId: string;
  api: ApiClient;
  draft(fields?: Partial<ProductFields>): Promise<Product>;
  /** Published, at 10.00 with 100 in stock unless told otherwise. */
  product(fields?: Partial<ProductFields>): Promise<Product>;
  order(lines: Lines, fields?: Partial<NewOrder>): Promise<OrderDetail>;
  deliveredOrder(lines: Lines, fields?: Partial<NewOrder> & { deliveredAt?: string }): Promise<OrderDetail>;
  stockOf(product: Pick<Product, 'id'>): Promise<number>;
  /** A connected socket. The test closes it. */
  connect(): Promise<Socket>;
}

export interface Marketplace {
  anonymous: ApiClient;
  marketplace: ApiClient;
  newSeller(profile?: Partial<SellerProfile> & { approved?: boolean }): Promise<TestSeller>;
}

export function marketplaceAt(url: string, key: string): Marketplace {
  const anonymous = apiClient(url);
  const marketplace = apiClient(url, key);

  const newSeller: Marketplace['newSeller'] = async ({ approved = true, ...profile } = {}) => {
    const credentials = {
      email: `owner-${randomUUID().slice(0, 8)}@example.test`,
      password: 'a long password',
    };
    const { accessToken, refreshToken } = await anonymous(authApi.register, { body: credentials });
    const api = apiClient(url, accessToken);
    const { id: categoryId } = await marketplace(categoryApi.create, { body: { name: 'Kitchen' } });
    const business = { businessName: 'Test Wholesale', contactName: 'Sales desk', phone: '+1 555 0100' };
    const place = { country: 'US', currency: 'USD', timeZone: 'America/New_York' };
    const body = { ...business, ...place, categoryFocusId: categoryId, ...profile };
    const { id } = await api(sellerApi.create, { body });
    if (approved) await marketplace(sellerApi.setStatus, { params: { id }, body: { status: 'active' } });

    let made = 0;
    const seller: TestSeller = {
      ...credentials,
      id,
      accessToken,
      refreshToken: refreshToken!,
      categoryId,
      api,
      draft(fields) {
        const names = { name: `Product ${++made}`, sku: `SKU-${made}`, categoryId };
        const figures = { unitPrice: '10', moq: 1, stock: 100, lowStockThreshold: 5 };
        return api(productApi.create, { body: { ...names, ...figures, ...fields } });
      },
      product: async (fields) => api(productApi.publish, { params: { id: (await seller.draft(fields)).id } }),
      order(given, fields) {
        const ref = `ref-${++made}`;
        const lines = given.map(([product, qty, unitPrice]) => ({ productId: product.id, qty, unitPrice }));
        const buyer = {
          buyerCompany: 'Harbour Stores',
          buyerCountry: 'GB',
          paymentRef: `pay-${randomUUID()}`,
        };
        return marketplace(orderApi.place, { body: { sellerId: id, ref, ...buyer, lines, ...fields } });
      },
      async deliveredOrder(lines, { deliveredAt, ...fields } = {}) {
        const params = { id: (await seller.order(lines, fields)).id };
        await api(orderApi.accept, { params });
        await api(orderApi.ship, { params, body: { trackingNo: `TRACK-${++made}` } });
        return marketplace(orderApi.deliver, { params, body: { deliveredAt } });
      },
      stockOf: async (product) => (await api(productApi.get, { params: { id: product.id } })).stock,
      connect: () =>
        new Promise((resolve, reject) => {
          const socket = io(url, {
            auth: { token: accessToken },
            transports: ['websocket'],
            reconnection: false,
          });
          socket.once('connect', () => resolve(socket)).once('connect_error', reject);
        }),
    };
    return seller;
  };

  return { anonymous, marketplace, newSeller };
}
