import { useEffect, type ReactElement } from 'react';
import { ReplySender } from '@/features/inbox/ReplySender';
import { AlertListener } from '@/features/notifications/AlertListener';
import { connectLive } from '@/services/socket';

/** What runs unseen for as long as a seller is signed in. */
export function LiveServices(): ReactElement {
  useEffect(connectLive, []);
  return (
    <>
      <ReplySender />
      <AlertListener />
    </>
  );
}
