import type { ReactElement } from 'react';
import { Screen, Skeleton } from '@/components';

export default function InboxScreen(): ReactElement {
  return (
    <Screen title="Inbox" level="tab">
      <Skeleton />
    </Screen>
  );
}
