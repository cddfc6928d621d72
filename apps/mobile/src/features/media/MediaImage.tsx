import type { MediaSize } from '@seller-console/domain/media';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components';
import { radius } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { PrivateImage } from './PrivateImage';

function Placeholder({ size }: { size: number }): ReactElement {
  return <Icon name="image-outline" size={Math.min(32, Math.round(size * 0.42))} />;
}

function Picture({ id, size, rendition }: { id: string; size: number; rendition: MediaSize }): ReactElement {
  const [loaded, setLoaded] = useState(false);
  return (
    <>
      {!loaded && <Placeholder size={size} />}
      <PrivateImage
        id={id}
        size={rendition}
        accessibilityLabel=""
        onLoad={() => setLoaded(true)}
        style={StyleSheet.absoluteFill}
      />
    </>
  );
}

/** A square picture beside text that names it, so screen readers pass over it. */
export function MediaImage(props: {
  id: string | null | undefined;
  size: number;
  thumb?: boolean;
}): ReactElement {
  const { id, size, thumb = true } = props;
  return (
    <View aria-hidden style={[useStyles().frame, { width: size, height: size }]}>
      {id ? (
        <Picture key={id} id={id} size={size} rendition={thumb ? 'thumb' : 'full'} />
      ) : (
        <Placeholder size={size} />
      )}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: theme.selected,
  },
}));
