import type { ReactElement } from 'react';
import { Screen, Skeleton } from '@/components';

export default function ProductEditorScreen(): ReactElement {
  return (
    <Screen title="ProductEditor" level="detail">
      <Skeleton />
    </Screen>
  );
}
