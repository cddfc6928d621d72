import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { MAX_IMAGE_BYTES, mediaApi, type MediaSize } from '@seller-console/domain/media';
import { productApi } from '@seller-console/domain/products';
import sharp, { type Color, type Sharp } from 'sharp';
import { describe, expect, test } from 'vitest';
import type { TestSeller } from '../../../test/support/marketplace';
import { refusalOf, testServer } from '../../../test/support/test-server';
import { MARKETPLACE_ACTOR, transactForSeller } from '../../platform/seller-transaction';
import { sellerById } from '../../platform/seller-scope';
import { claimMedia, storedMediaKeys } from '.';

const { newSeller, marketplace, anonymous, services, url } = await testServer();
const seller = await newSeller();

const plain = (width: number, height: number, background: Color = 'blue'): Sharp =>
  sharp({ create: { width, height, channels: typeof background === 'string' ? 3 : 4, background } });
const filesOf = (...contents: Buffer[]) => ({
  files: contents.map((bytes) => ({ name: 'photo.jpg', bytes })),
});
const upload = (...contents: Buffer[]) => seller.api(mediaApi.upload, filesOf(...contents));
const download = async (id: string, size?: MediaSize, by: TestSeller = seller): Promise<Sharp> =>
  sharp((await by.api(mediaApi.get, { params: { id }, query: { size } })) as Buffer);
const small = await plain(30, 20).jpeg().toBuffer();

describe('what is stored', () => {
  test('a JPEG with orientation 6 comes back upright and without its location, its thumbnail too', async () => {
    // Orientation 6 turns the left edge, which is red, into the top.
    const sideways = await plain(600, 400)
      .composite([{ input: await plain(100, 400, 'red').png().toBuffer(), left: 0, top: 0 }])
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
      .jpeg()
      .toBuffer();
    const { id } = await upload(sideways);
    for (const [size, width, height] of [
      ['full', 400, 600],
      ['thumb', 213, 320],
    ] as const) {
      const image = await download(id, size);
      const metadata = await image.metadata();
      expect([metadata.width, metadata.height, metadata.exif, metadata.orientation]).toEqual([
        width,
        height,
        undefined,
        undefined,
      ]);
      const [redAtTopRight] = await image
        .extract({ left: width - 2, top: 2, width: 1, height: 1 })
        .raw()
        .toBuffer();
      expect(redAtTopRight).toBeGreaterThan(200);
    }
  });

  test('several files get ids in their order; a large one is scaled down and transparency is kept', async () => {
    const clear = await plain(10, 10, { r: 0, g: 0, b: 0, alpha: 0 }).png().toBuffer();
    const { id, ids } = await upload(await plain(4096, 1024).webp().toBuffer(), clear);
    const [first, second] = await Promise.all(ids.map(async (each) => (await download(each)).metadata()));
    expect(id).toBe(ids[0]);
    expect(first).toMatchObject({ format: 'jpeg', width: 2048, height: 512 });
    expect(second).toMatchObject({ width: 10, hasAlpha: true });
  });

  test('an image is served with its true type, for private caches only', async () => {
    const headers = { authorization: `Bearer ${seller.accessToken}` };
    const response = await fetch(`${url}/api/media/${(await upload(small)).id}`, { headers });
    expect(response.headers.get('content-type')).toBe('image/jpeg');
    expect(response.headers.get('cache-control')).toMatch(/^private/);
  });

  test('an upload sent again under its key gives the same ids, and leaves no stray file', async () => {
    const request = { ...filesOf(await plain(7, 7).png().toBuffer()), idempotencyKey: 'once' };
    expect(await seller.api(mediaApi.upload, request)).toEqual(await seller.api(mediaApi.upload, request));
    const files = await readdir(path.join(services.settings.DATA_DIR, 'media'));
    expect(files.sort()).toEqual((await storedMediaKeys(services.db)).sort());
  });
});

describe('what is refused', async () => {
  const photo = await plain(900, 900).jpeg().toBuffer();

  test.each([
    ['text', Buffer.from('not a picture'), /not a JPEG/],
    ['an empty file', Buffer.alloc(0), /not a JPEG/],
    ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'), /not a JPEG/],
    ['a raw HEIC', Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1'), /HEIC.*JPEG/],
    ['half a JPEG', photo.subarray(0, photo.length / 2), /damaged/],
    ['the first bytes of a JPEG', photo.subarray(0, 6), /damaged/],
  ])('%s, and with it the whole upload', async (_name, bytes, message) => {
    const before = await services.db.selectFrom('media').select('id').execute();
    expect(await refusalOf(upload(small, bytes))).toMatchObject({
      status: 400,
      message: expect.stringMatching(message),
    });
    expect(await services.db.selectFrom('media').select('id').execute()).toEqual(before);
  });

  test('too many pixels, bytes or files', async () => {
    const vast = Buffer.from(small);
    // The frame header gives the height and the width, 5 bytes after its marker.
    vast.writeUInt32BE(20_000 * 0x10001, vast.indexOf(Buffer.from([0xff, 0xc0])) + 5);
    expect((await refusalOf(upload(vast))).message).toContain('60 megapixels');
    expect((await refusalOf(upload(Buffer.alloc(MAX_IMAGE_BYTES + 1)))).status).toBe(413);
    expect((await refusalOf(upload(...Array<Buffer>(9).fill(small)))).status).toBe(413);
  });
});

describe('who sees an image', () => {
  test("a seller's upload is theirs and the marketplace's alone", async () => {
    const other = await newSeller();
    const params = await upload(small);
    expect((await refusalOf(anonymous(mediaApi.get, { params }))).status).toBe(401);
    expect((await refusalOf(download(params.id, 'thumb', other))).status).toBe(404);
    expect((await refusalOf(other.draft({ imageIds: params.ids }))).fields).toHaveProperty('imageIds');
    expect(await marketplace(mediaApi.marketplaceGet, { params })).toBeInstanceOf(Buffer);
    const product = await seller.api(productApi.update, {
      params: await seller.draft(),
      body: { imageIds: params.ids },
    });
    expect(product.imageIds).toEqual(params.ids);
  });

  test("a buyer's photo is seen only by the seller that the marketplace attaches it to", async () => {
    const other = await newSeller();
    const { id, ids } = await marketplace(mediaApi.marketplaceUpload, filesOf(small));
    expect((await refusalOf(other.draft({ imageIds: ids }))).status).toBe(400);
    expect((await refusalOf(download(id))).status).toBe(404);

    const who = { seller: await sellerById(services.db, seller.id), actor: MARKETPLACE_ACTOR };
    const attach = (given: string[]) =>
      transactForSeller(services, who, (tx) => claimMedia(tx, given, 'photoIds'));
    await attach(ids);
    expect((await (await download(id)).metadata()).width).toBe(30);
    expect((await refusalOf(download(id, 'full', other))).status).toBe(404);

    const othersOwn = await other.api(mediaApi.upload, filesOf(small));
    expect((await refusalOf(attach(othersOwn.ids))).fields).toHaveProperty('photoIds');
  });
});
