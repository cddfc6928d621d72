import { useOnline } from '@/services/connectivity';
import { useSession } from '@/services/session-store';

/** Who a write is for: anyone with a connection, the seller's whole team, or the owner alone. */
export type Writer = 'anyone' | 'member' | 'owner';

export function useIsOwner(): boolean {
  return useSession((session) => session.account?.role === 'owner');
}

export function useIsSuspended(): boolean {
  return useSession((session) => session.account?.seller?.status === 'suspended');
}

export function useCanWrite(writer: Writer | undefined): boolean {
  const online = useOnline();
  const owner = useIsOwner();
  const suspended = useIsSuspended();
  if (writer === undefined) return true;
  return online && (writer === 'anyone' || (!suspended && (owner || writer === 'member')));
}
