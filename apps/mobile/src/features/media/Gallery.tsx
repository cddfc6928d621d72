import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet } from 'react-native';
import ZoomingGallery, { type GalleryRef, type RenderItemInfo } from 'react-native-awesome-gallery';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Row, Text } from '@/components';
import { space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { PrivateImage } from './PrivateImage';

export interface GalleryProps {
  ids: readonly string[];
  start: number;
  onClose(): void;
}

function Photo({ item, index, setImageDimensions }: RenderItemInfo<string>): ReactElement {
  const { t } = useTranslation();
  return (
    <PrivateImage
      id={item}
      size="full"
      label={t('media.photo', { number: index + 1 })}
      fit="contain"
      onLoad={({ width, height }) => setImageDimensions({ width, height })}
    />
  );
}

/** Pinch or double-tap to zoom. The buttons do for a keyboard what swiping does. */
export function Gallery({ ids, start, onClose }: GalleryProps): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const gallery = useRef<GalleryRef>(null);
  const [index, setIndex] = useState(start);
  const step = (by: number) => ({
    kind: 'header' as const,
    disabled: ids[index + by] === undefined,
    onPress: () => gallery.current?.setIndex(index + by),
  });
  return (
    <Modal aria-label={t('media.gallery')} statusBarTranslucent onRequestClose={onClose}>
      <ZoomingGallery
        ref={gallery}
        data={[...ids]}
        keyExtractor={(_id, place) => place}
        initialIndex={start}
        numToRender={3}
        renderItem={(photo) => <Photo {...photo} />}
        onIndexChange={setIndex}
        onSwipeToClose={onClose}
        style={styles.stage}
      />
      <Row style={[styles.bar, { paddingTop: top + space.sm, backgroundColor: useTheme().header }]}>
        <Text variant="heading" ink="onHeader" aria-live="polite" grow>
          {t('media.place', { number: index + 1, total: ids.length })}
        </Text>
        <IconButton icon="chevron-back" label={t('media.previous')} {...step(-1)} />
        <IconButton icon="chevron-forward" label={t('media.next')} {...step(1)} />
        <IconButton kind="header" icon="close" label={t('common.close')} onPress={onClose} />
      </Row>
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: { overflow: 'hidden' },
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingHorizontal: space.lg,
    paddingBottom: space.sm,
  },
});
