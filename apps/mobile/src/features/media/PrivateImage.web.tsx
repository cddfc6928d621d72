import { useEffect, useState, type CSSProperties, type ReactElement } from 'react';
import { useOnline } from '@/services/connectivity';
import { useSession } from '@/services/session-store';
import { currentToken } from '@/services/tokens';
import { forgetImagesAtSignOut, imageAddress, type PrivateImageProps } from './private-images';

const IMAGES_KEPT = 400;

/** Object URLs by address, least recently used first. With them a recycled row shows its picture at once. */
const kept = new Map<string, string>();

function trimTo(count: number): void {
  for (const [address, url] of kept) {
    if (kept.size <= count) return;
    URL.revokeObjectURL(url);
    kept.delete(address);
  }
}

forgetImagesAtSignOut(() => trimTo(0));

async function download(address: string, rejected?: string): Promise<Blob> {
  // With no token to be had, the browser's cache may still hold the image.
  const token = await currentToken(rejected).catch(() => '');
  const answer = await fetch(address, { headers: { authorization: `Bearer ${token}` } });
  if (answer.status === 401 && rejected === undefined) return download(address, token);
  if (!answer.ok) throw new Error(`The image was refused with ${answer.status}`);
  return answer.blob();
}

async function objectUrlFor(address: string): Promise<string> {
  const blob = kept.has(address) ? undefined : await download(address);
  if (!useSession.getState().account) throw new Error('Signed out while the image was on its way');
  const url = kept.get(address) ?? URL.createObjectURL(blob as Blob);
  kept.delete(address);
  kept.set(address, url);
  trimTo(IMAGES_KEPT);
  return url;
}

const fill: CSSProperties = { position: 'absolute', width: '100%', height: '100%' };

/** An image that needs the bearer token, which a browser does not send for an <img>. */
export function PrivateImage({ id, size, label, fit, onLoad }: PrivateImageProps): ReactElement | null {
  const online = useOnline();
  const address = imageAddress(id, size);
  const [url, setUrl] = useState(kept.get(address));
  useEffect(() => void objectUrlFor(address).then(setUrl, () => undefined), [address, online]);
  if (!url) return null;
  return (
    <img
      src={url}
      alt={label}
      draggable={false}
      onLoad={({ currentTarget: { naturalWidth: width, naturalHeight: height } }) =>
        onLoad?.({ width, height })
      }
      style={{ ...fill, objectFit: fit }}
    />
  );
}
