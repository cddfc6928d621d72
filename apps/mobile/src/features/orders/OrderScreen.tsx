import type { ReactElement } from 'react';
import { Screen, Skeleton } from '@/components';

export default function OrderScreen(): ReactElement {
  return (
    <Screen title="Order" level="detail">
      <Skeleton />
    </Screen>
  );
}
