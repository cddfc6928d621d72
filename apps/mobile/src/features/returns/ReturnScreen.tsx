import type { ReactElement } from 'react';
import { Screen, Skeleton } from '@/components';

export default function ReturnScreen(): ReactElement {
  return (
    <Screen title="Return" level="detail">
      <Skeleton />
    </Screen>
  );
}
