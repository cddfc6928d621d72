import {
  notificationApi,
  type MissedAlerts,
  type SellerNotification,
} from '@seller-console/domain/notifications';
import { keyOf } from '@/hooks/useApi';
import { accountStorage } from '../account-storage';
import { api } from '../api';
import { queryClient } from '../query-cache';
import { socket } from '../socket';

const LAST_SHOWN_KEY = 'last-alert';

export type AlertGroup = MissedAlerts['groups'][number];

/** Gives each notification once: singly as it happens or, after a time without a connection, in groups. */
export function followAlerts(
  userId: string,
  deliver: (groups: AlertGroup[], missed: boolean) => void,
): () => void {
  const storage = accountStorage(userId);
  let stopped = false;
  let caughtUpTo = '';
  // One step at a time, so that a notification heard during a catch-up is not also part of its groups.
  let steps = Promise.resolve();
  const inTurn = (step: () => Promise<void>): void => void (steps = steps.then(step).catch(() => undefined));

  async function pass(groups: AlertGroup[], missed: boolean): Promise<void> {
    if (stopped || groups.length === 0) return;
    deliver(groups, missed);
    // Ids sort by time.
    const newest = groups.reduce(
      (id, { latest }) => (latest.id > id ? latest.id : id),
      (await storage.getItem(LAST_SHOWN_KEY)) ?? '',
    );
    if (missed) caughtUpTo = newest;
    await storage.setItem(LAST_SHOWN_KEY, newest);
  }

  const catchUp = (): void =>
    inTurn(async () => {
      const after = (await storage.getItem(LAST_SHOWN_KEY)) ?? undefined;
      const { groups, preferences } = await api(notificationApi.missed, { query: { after } });
      if (!stopped) queryClient.setQueryData(keyOf(notificationApi.preferences), preferences);
      await pass(groups, true);
    });
  const hear = (latest: SellerNotification): void =>
    inTurn(() => pass(latest.id > caughtUpTo ? [{ count: 1, latest }] : [], false));

  socket.on('connect', catchUp).on('notification:new', hear);
  if (socket.connected) catchUp();
  return () => {
    stopped = true;
    socket.off('connect', catchUp).off('notification:new', hear);
  };
}
