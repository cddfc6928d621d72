import type { ReactElement } from 'react';
import { Screen, Skeleton } from '@/components';

export default function MovementsScreen(): ReactElement {
  return (
    <Screen title="Movements" level="detail">
      <Skeleton />
    </Screen>
  );
}
