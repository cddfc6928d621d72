import type { ComponentProps, ReactElement } from 'react';
import { Column, Row, Text } from '@/components';
import { MediaImage } from './MediaImage';

interface PictureLineProps extends Pick<ComponentProps<typeof Row>, 'style' | 'children'> {
  imageId: string | null | undefined;
  title: string;
  caption: string;
}

/** A thumbnail, a name over one line of detail, and `children` at the end. */
export function PictureLine({ imageId, title, caption, children, ...row }: PictureLineProps): ReactElement {
  return (
    <Row gap="md" {...row}>
      <MediaImage id={imageId} size={48} />
      <Column gap="none" grow>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {caption}
        </Text>
      </Column>
      {children}
    </Row>
  );
}
