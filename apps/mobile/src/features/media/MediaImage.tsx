import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components';
import { radius } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { sharedStyle } from '@/lib/shared-style';
import { PrivateImage } from './PrivateImage';

const frameStyle = sharedStyle((size: number, backgroundColor: string) => ({
  width: size,
  height: size,
  backgroundColor,
  borderRadius: radius.control,
  alignItems: 'center' as const,
  justifyContent: 'center' as const,
  overflow: 'hidden' as const,
}));

/** A square picture beside text that names it, so screen readers pass over it. */
export function MediaImage({ id, size }: { id: string | null | undefined; size: number }): ReactElement {
  const [loadedId, setLoadedId] = useState<string>();
  return (
    <View aria-hidden style={frameStyle(size, useTheme().selected)}>
      {(!id || id !== loadedId) && <Icon name="image-outline" size={Math.min(32, Math.round(size * 0.42))} />}
      {id && (
        <PrivateImage key={id} id={id} size="thumb" label="" fit="cover" onLoad={() => setLoadedId(id)} />
      )}
    </View>
  );
}
