import type { ReactElement } from 'react';
import { Screen, Skeleton } from '@/components';

export default function OffersScreen(): ReactElement {
  return (
    <Screen title="Offers" level="detail">
      <Skeleton />
    </Screen>
  );
}
