import type { ReactElement } from 'react';
import { Screen, Skeleton } from '@/components';

export default function ProductsScreen(): ReactElement {
  return (
    <Screen title="Products" level="tab">
      <Skeleton />
    </Screen>
  );
}
