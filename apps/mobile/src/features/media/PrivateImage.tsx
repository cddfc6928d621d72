import { Image } from 'expo-image';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useOnline } from '@/services/connectivity';
import { currentToken } from '@/services/tokens';
import { forgetImagesAtSignOut, imageAddress, type PrivateImageProps } from './private-images';

forgetImagesAtSignOut(() => Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]));

/** An image that needs the bearer token. It does not say why it failed, so the first failure is taken for an expired token. */
export function PrivateImage({ id, size, label, fit, onLoad }: PrivateImageProps): ReactElement {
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
    const uri = imageAddress(id, size);
    return { uri, cacheKey: uri, headers: { authorization: `Bearer ${token}` } };
  }, [id, size, token]);
  return (
    <Image
      key={token}
      source={source}
      accessibilityLabel={label}
      contentFit={fit}
      onLoad={(event) => onLoad?.(event.source)}
      onError={() => setRefused((first) => first ?? token)}
      style={StyleSheet.absoluteFill}
    />
  );
}
