import type { ReactElement } from 'react';
import { Screen, Skeleton } from '@/components';

export default function InventoryScreen(): ReactElement {
  return (
    <Screen title="Inventory" level="section">
      <Skeleton />
    </Screen>
  );
}
