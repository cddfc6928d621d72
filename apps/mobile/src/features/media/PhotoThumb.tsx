import { useState, type ComponentType, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Tappable } from '@/components';
import { toast } from '@/services/toast';
import type { GalleryProps } from './Gallery';
import { MediaImage } from './MediaImage';

/** One photo of a set, which opens the whole set. The gallery brings the gesture libraries, so it loads on demand. */
export function PhotoThumb({
  ids,
  index,
  size,
}: {
  ids: readonly string[];
  index: number;
  size: number;
}): ReactElement {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<{ Gallery: ComponentType<GalleryProps> }>();
  const view = (): void =>
    void import('./Gallery').then(setOpened, () => toast.error(t('common.loadFailed')));
  return (
    <>
      <Tappable aria-label={t('media.view', { number: index + 1 })} onPress={view}>
        <MediaImage id={ids[index]} size={size} />
      </Tappable>
      {opened && <opened.Gallery ids={ids} start={index} onClose={() => setOpened(undefined)} />}
    </>
  );
}
