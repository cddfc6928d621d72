import { requestPath } from '@seller-console/domain';
import { mediaApi, type MediaSize } from '@seller-console/domain/media';
import { Image, type ImageProps } from 'expo-image';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useOnline } from '@/services/connectivity';
import { SERVER_ORIGIN } from '@/services/server-address';
import { useSession } from '@/services/session-store';
import { currentToken } from '@/services/tokens';

// Buyers' photos do not stay on a phone that nobody is signed in to.
useSession.subscribe((session, before) => {
  if (before.account && !session.account)
    void Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
});

/**
 * An image that needs the bearer token. It does not say why it failed, so the first
 * failure is taken for an expired token. Key it by `id`.
 */
export function PrivateImage({
  id,
  size,
  ...image
}: ImageProps & { id: string; size: MediaSize }): ReactElement {
  const online = useOnline();
  const [token, setToken] = useState<string>();
  const [refused, setRefused] = useState<string>();
  const reconnected = online && refused !== undefined;

  useEffect(() => {
    let shown = true;
    // With no token to be had, the device's cache may still hold the image.
    void currentToken(reconnected ? refused : undefined)
      .catch(() => '')
      .then((next) => shown && setToken(next));
    return () => void (shown = false);
  }, [refused, reconnected]);

  const source = useMemo(() => {
    if (token === undefined) return undefined;
    const uri = SERVER_ORIGIN + requestPath(mediaApi.get, { params: { id }, query: { size } });
    return { uri, cacheKey: uri, headers: { authorization: `Bearer ${token}` } };
  }, [id, size, token]);
  // Keyed, because in a browser expo-image never asks again for an address that failed.
  return (
    <Image key={token} source={source} onError={() => setRefused((first) => first ?? token)} {...image} />
  );
}
