import type { ReactElement } from 'react';
import { Row } from '@/components';
import { PhotoThumb } from './PhotoThumb';

export function PhotoStrip({ ids }: { ids: readonly string[] }): ReactElement | null {
  if (ids.length === 0) return null;
  return (
    <Row wrap>
      {ids.map((id, index) => (
        <PhotoThumb key={`${index}-${id}`} ids={ids} index={index} size={88} />
      ))}
    </Row>
  );
}
