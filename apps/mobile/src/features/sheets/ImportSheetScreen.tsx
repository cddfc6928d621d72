import type { ReactElement } from 'react';
import { Screen, Skeleton } from '@/components';

export default function ImportSheetScreen(): ReactElement {
  return (
    <Screen title="ImportSheet" level="detail">
      <Skeleton />
    </Screen>
  );
}
