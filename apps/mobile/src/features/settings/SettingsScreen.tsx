import type { ReactElement } from 'react';
import { Screen, Skeleton } from '@/components';

export default function SettingsScreen(): ReactElement {
  return (
    <Screen title="Settings" level="section">
      <Skeleton />
    </Screen>
  );
}
