import { invalidField, Refusal } from '@seller-console/domain';
import { IMAGE_EDGE, MAX_IMAGE_PIXELS, type MediaSize } from '@seller-console/domain/media';
import pLimit from 'p-limit';

export type Renditions = Record<MediaSize, Buffer> & { contentType: string };

/** JPEG, PNG, GIF and WebP by their first bytes. Nothing else, SVG least of all, reaches a decoder. */
const ACCEPTED = /^(ffd8ff|89504e470d0a1a0a|47494638|52494646.{8}57454250)/;
const HEIC = /^.{4}ftyp(hei[cxms]|hev[cx]|m[is]f1)/s;

/** A large image takes much memory to decode, so a process decodes one at a time. */
const inTurn = pLimit(1);

function unsupported(message: string): Refusal {
  return invalidField('file', message, 'unsupported_image');
}

function checkFormat(bytes: Buffer): void {
  if (ACCEPTED.test(bytes.toString('hex', 0, 12))) return;
  throw unsupported(
    HEIC.test(bytes.toString('latin1', 0, 12))
      ? 'HEIC photos cannot be stored. Send the photo as a JPEG.'
      : 'This is not a JPEG, PNG, WebP or GIF image.',
  );
}

function unreadable(): never {
  throw unsupported('This image is damaged and cannot be read.');
}

async function render(bytes: Buffer): Promise<Renditions> {
  // Loaded on first use and without its cache, since most processes never see an upload.
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  // Phones write JPEGs that raise harmless warnings, so only errors count as damage.
  const read = (input: Buffer) =>
    sharp(input, { autoOrient: true, failOn: 'error', limitInputPixels: false });

  const { width, height, hasAlpha } = await read(bytes).metadata().catch(unreadable);
  if (width * height > MAX_IMAGE_PIXELS) {
    const message = `An image can have at most ${MAX_IMAGE_PIXELS / 1e6} megapixels.`;
    throw new Refusal(413, { code: 'too_large', message, fields: { file: message } });
  }

  const format = hasAlpha ? 'webp' : 'jpeg';
  // Encoding afresh drops all metadata, the location included.
  const encode = (input: Buffer, size: MediaSize): Promise<Buffer> =>
    read(input)
      .resize(IMAGE_EDGE[size], IMAGE_EDGE[size], { fit: 'inside', withoutEnlargement: true })
      .toFormat(format, { quality: 85 })
      .toBuffer()
      .catch(unreadable);
  const full = await encode(bytes, 'full');
  return { full, thumb: await encode(full, 'thumb'), contentType: `image/${format}` };
}

/** Judges an upload by its content alone, and gives it upright in each size. */
export function renderImage(bytes: Buffer): Promise<Renditions> {
  checkFormat(bytes);
  return inTurn(render, bytes);
}
