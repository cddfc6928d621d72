import type { ReactElement } from 'react';
import { Screen, Skeleton } from '@/components';

export default function PayoutScreen(): ReactElement {
  return (
    <Screen title="Payout" level="detail">
      <Skeleton />
    </Screen>
  );
}
