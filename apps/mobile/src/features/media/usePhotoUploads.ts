import { mediaApi } from '@seller-console/domain/media';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '@/services/api';
import { messageOf } from '@/services/i18n';
import { toast } from '@/services/toast';
import type { PhotoSource } from './photo-sources';
import { photoForm, pickPhotos } from './picking';

interface Progress {
  number: number;
  total: number;
  /** Of the whole batch, from 0 to 1. */
  share: number;
}

interface PhotoUploads {
  add(source: PhotoSource, room: number): Promise<void>;
  progress?: Progress;
  /** What went wrong in the last batch. */
  fault?: string;
}

/** One request a photo, so that a failure loses only that photo and the rest keep their order. */
export function usePhotoUploads(onUploaded: (id: string) => void): PhotoUploads {
  const { t } = useTranslation();
  const [progress, setProgress] = useState<Progress>();
  const [fault, setFault] = useState<string>();

  async function pickAndSend(source: PhotoSource, room: number): Promise<void> {
    const picked = await pickPhotos(source, room);
    const total = Math.min(room, picked.length);
    const faults: string[] =
      picked.length > room ? [t('media.leftOut', { count: picked.length - room })] : [];
    for (const [index, photo] of picked.slice(0, total).entries()) {
      const onProgress = (sent: number): void =>
        setProgress({ number: index + 1, total, share: (index + sent) / total });
      onProgress(0);
      try {
        onUploaded((await api(mediaApi.upload, { form: await photoForm(photo), onProgress })).id);
      } catch (error) {
        const name = photo.fileName ?? t('media.photo', { number: index + 1 });
        faults.push(t('media.notAdded', { name, cause: messageOf(error) }));
      }
    }
    setProgress(undefined);
    setFault(faults.join('\n') || undefined);
  }

  return { add: (source, room) => pickAndSend(source, room).catch(toast.error), progress, fault };
}
