import type { ReactElement } from 'react';
import { Screen, Skeleton } from '@/components';

export default function StatisticsScreen(): ReactElement {
  return (
    <Screen title="Statistics" level="section">
      <Skeleton />
    </Screen>
  );
}
