import type { ReactElement } from 'react';
import { Screen, Skeleton } from '@/components';

export default function FeaturedScreen(): ReactElement {
  return (
    <Screen title="Featured" level="section">
      <Skeleton />
    </Screen>
  );
}
