import type { ReactElement } from 'react';
import { Screen, Skeleton } from '@/components';

export default function ReturnsScreen(): ReactElement {
  return (
    <Screen title="Returns" level="section">
      <Skeleton />
    </Screen>
  );
}
