import type { ReactElement } from 'react';
import { Screen, Skeleton } from '@/components';

export default function ThreadScreen(): ReactElement {
  return (
    <Screen title="Thread" level="detail">
      <Skeleton />
    </Screen>
  );
}
