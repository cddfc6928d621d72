import type { ReactElement } from 'react';
import { Screen, Skeleton } from '@/components';

export default function RefundSettingsScreen(): ReactElement {
  return (
    <Screen title="RefundSettings" level="detail">
      <Skeleton />
    </Screen>
  );
}
