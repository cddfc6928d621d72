import type { ReactElement } from 'react';
import { Screen, Skeleton } from '@/components';

export default function HomeScreen(): ReactElement {
  return (
    <Screen title="Home" level="tab">
      <Skeleton />
    </Screen>
  );
}
