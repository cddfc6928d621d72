import type { ReactElement } from 'react';
import { Screen, Skeleton } from '@/components';

export default function StatementScreen(): ReactElement {
  return (
    <Screen title="Statement" level="detail">
      <Skeleton />
    </Screen>
  );
}
