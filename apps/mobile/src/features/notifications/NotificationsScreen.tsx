import type { ReactElement } from 'react';
import { Screen, Skeleton } from '@/components';

export default function NotificationsScreen(): ReactElement {
  return (
    <Screen title="Notifications" level="section">
      <Skeleton />
    </Screen>
  );
}
