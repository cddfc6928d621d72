import type { ReactElement } from 'react';
import { Screen, Skeleton } from '@/components';

export default function PaymentsScreen(): ReactElement {
  return (
    <Screen title="Payments" level="section">
      <Skeleton />
    </Screen>
  );
}
