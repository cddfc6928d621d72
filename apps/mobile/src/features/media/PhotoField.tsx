import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, IconButton, Row, Text } from '@/components';
import { Field } from '@/components/fields';
import { ProgressBar } from '@/components/ProgressBar';
import { size, space } from '@/constants/theme';
import type { Writer } from '@/hooks/usePermissions';
import { themedStyles } from '@/hooks/useTheme';
import { PHOTO_SOURCES } from './photo-sources';
import { PhotoThumb } from './PhotoThumb';
import { usePhotoUploads } from './usePhotoUploads';

interface PhotoFieldProps {
  label: string;
  /** Media ids, in order. */
  value: string[];
  onChange(ids: string[]): void;
  max: number;
  hint?: string;
  error?: string;
  writes?: Writer;
  /** Lets a form hold its save until the photos are in. */
  onBusyChange?(uploading: boolean): void;
}

const SOURCE_ICONS = { library: 'images-outline', camera: 'camera-outline' } as const;

export function PhotoField(props: PhotoFieldProps): ReactElement {
  const { label, value, onChange, max, hint, error, writes = 'member', onBusyChange } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  // Photos can be moved or removed while others are still on their way.
  const latest = useRef({ value, onChange });
  useEffect(() => void (latest.current = { value, onChange }));
  const { add, progress, fault } = usePhotoUploads((id) => {
    latest.current.value = [...latest.current.value, id];
    latest.current.onChange(latest.current.value);
  });
  const uploading = progress !== undefined;
  useEffect(() => onBusyChange?.(uploading), [onBusyChange, uploading]);

  function photo(id: string, index: number): ReactElement {
    const named = { number: index + 1 };
    const others = value.filter((_other, place) => place !== index);
    const moveTo = (place: number) => ({
      writes,
      disabled: value[place] === undefined,
      onPress: () => onChange([...others.slice(0, place), id, ...others.slice(place)]),
    });
    return (
      <Column key={id} gap="none" style={styles.tile}>
        <PhotoThumb ids={value} index={index} size={3 * size.touch} />
        <Row gap="none">
          <IconButton icon="arrow-back" label={t('media.moveEarlier', named)} {...moveTo(index - 1)} />
          <IconButton
            icon="trash-outline"
            ink="red"
            label={t('media.remove', named)}
            writes={writes}
            onPress={() => onChange(others)}
          />
          <IconButton icon="arrow-forward" label={t('media.moveLater', named)} {...moveTo(index + 1)} />
        </Row>
      </Column>
    );
  }

  return (
    <Field label={t('media.counted', { label, used: value.length, max })} hint={hint} error={fault ?? error}>
      {value.length > 0 && <Row wrap>{value.map(photo)}</Row>}
      {progress ? (
        <Column gap="xs" justify="center" style={styles.progress}>
          <Text variant="caption">{t('media.uploading', { ...progress })}</Text>
          <ProgressBar label={t('media.uploading', { ...progress })} share={progress.share} />
        </Column>
      ) : (
        <Row wrap>
          {PHOTO_SOURCES.map((source) => (
            <Button
              key={source}
              kind="outline"
              icon={SOURCE_ICONS[source]}
              label={t(`media.from.${source}`)}
              writes={writes}
              disabled={value.length >= max}
              onPress={() => add(source, max - value.length)}
            />
          ))}
        </Row>
      )}
    </Field>
  );
}

const useStyles = themedStyles(() => ({
  tile: { paddingTop: space.xs },
  progress: { minHeight: size.touch },
}));
