import type { ReactElement } from 'react';
import { Screen, Skeleton } from '@/components';

export default function OrdersScreen(): ReactElement {
  return (
    <Screen title="Orders" level="tab">
      <Skeleton />
    </Screen>
  );
}
