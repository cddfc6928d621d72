import AsyncStorage from '@react-native-async-storage/async-storage';
import { notificationApi, type AlertPreferences } from '@seller-console/domain/notifications';
import { randomUUID } from 'expo-crypto';
import { t } from 'i18next';
import { Platform } from 'react-native';
import { keyOf } from '@/hooks/useApi';
import { accountStorage } from '../account-storage';
import { api } from '../api';
import { queryClient } from '../query-cache';
import { useSession } from '../session-store';
import { followAlerts, type AlertGroup } from './alert-feed';
import { systemTray } from './system-tray';
import type { Alert, PushPermission } from './types';

const DEVICE_TOKEN_KEY = 'device-token';
const REGISTERED_KEY = 'device-registered';

export interface Arrival {
  alerts: Alert[];
  /** They were raised while the app was closed or offline. */
  missed: boolean;
}

const handlers = new Set<(arrival: Arrival) => void>();
const onScreen = new Set<{ recordId: string }>();

function isWanted({ latest, count }: AlertGroup): boolean {
  const preferences = queryClient.getQueryData<AlertPreferences>(keyOf(notificationApi.preferences));
  const watched = count === 1 && [...onScreen].some(({ recordId }) => recordId === latest.recordId);
  return preferences?.[latest.kind] !== false && !watched;
}

function alertFor({ count, latest: { id, kind, title, body, recordId } }: AlertGroup): Alert {
  if (count === 1) return { title, body, count, target: { kind, recordId, notificationId: id } };
  return {
    title: t(`notifications.groups.${kind}`, { count }),
    body: t('notifications.latest', { title, body }),
    count,
    target: { kind },
  };
}

async function receive(groups: AlertGroup[], missed: boolean): Promise<void> {
  const alerts = groups.filter(isWanted).map(alertFor);
  if (alerts.length === 0) return;
  handlers.forEach((handler) => handler({ alerts, missed }));
  if ((await systemTray.permission()) !== 'granted') return;
  for (const alert of alerts) await systemTray.show(alert.target.recordId ?? alert.target.kind, alert);
}

/** Asks for permission and, once it is given, records this device on the server. */
async function register(): Promise<PushPermission> {
  await systemTray.askPermission();
  const permission = await systemTray.permission();
  if (permission === 'granted') {
    // No push vendor issues a token, so the device names itself.
    const pushToken = (await AsyncStorage.getItem(DEVICE_TOKEN_KEY)) ?? randomUUID();
    await AsyncStorage.setItem(DEVICE_TOKEN_KEY, pushToken);
    await api(notificationApi.registerDevice, { body: { pushToken, platform: Platform.OS } });
  }
  const userId = useSession.getState().account?.userId;
  if (userId) await accountStorage(userId).setItem(REGISTERED_KEY, permission);
  return permission;
}

/** Once per sign-in, and again if permission has since been given in the system's settings. */
async function registerIfDue(userId: string): Promise<void> {
  const [earlier, permission] = await Promise.all([
    accountStorage(userId).getItem(REGISTERED_KEY),
    systemTray.permission(),
  ]);
  if (permission === 'granted' ? earlier !== 'granted' : !earlier && systemTray.mayAskUnprompted)
    await register();
}

/** Pushes without a vendor: the server's notifications come over the socket and are raised on the device. */
export const PushService = {
  register,
  permission: systemTray.permission,
  onOpen: systemTray.onOpen,

  /** Hears every alert that the user wants, whether or not the system may show it. */
  onReceive(handler: (arrival: Arrival) => void): () => void {
    handlers.add(handler);
    return () => void handlers.delete(handler);
  },

  /** Raises nothing about a record while the user is looking at it. */
  silence(recordId: string): () => void {
    const entry = { recordId };
    onScreen.add(entry);
    return () => void onScreen.delete(entry);
  },

  /** Runs for as long as the user is signed in. */
  start(userId: string): () => void {
    // Without a connection this is left to the next start.
    registerIfDue(userId).catch(() => undefined);
    const stop = followAlerts(userId, (groups, missed) => void receive(groups, missed));
    return () => {
      stop();
      void systemTray.clear();
    };
  },
};
