import type * as Notifee from '@notifee/react-native';
import Constants, { ExecutionEnvironment } from 'expo-constants';
import { t } from 'i18next';
import { Platform } from 'react-native';
import { absentTray } from './absent-tray';
import type { AlertTarget, SystemTray } from './types';

function notifeeTray(library: typeof Notifee): SystemTray {
  const { default: notifee, AndroidImportance, AuthorizationStatus, EventType } = library;
  let open: ((target: AlertTarget) => void) | undefined;
  let unopened: AlertTarget | undefined;

  // A tap can start the app, before anything is there to open its record.
  async function handleEvent({ type, detail }: Notifee.Event): Promise<void> {
    if (type !== EventType.PRESS) return;
    const target = JSON.parse(String(detail.notification?.data?.target)) as AlertTarget;
    if (open) open(target);
    else unopened = target;
  }
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);

  return {
    mayAskUnprompted: true,
    async permission() {
      const { authorizationStatus } = await notifee.getNotificationSettings();
      if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undecided';
      return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
    },
    askPermission: async () => void (await notifee.requestPermission()),
    async show(key, { title, body, target }) {
      const channelId = await notifee.createChannel({
        id: target.kind,
        name: t(`notifications.kinds.${target.kind}`),
        importance: AndroidImportance.DEFAULT,
      });
      await notifee.displayNotification({
        id: key,
        title: asPlainText(title),
        body: asPlainText(body),
        data: { target: JSON.stringify(target) },
        android: { channelId, pressAction: { id: 'default' } },
        // In front, the app shows its own notice.
        ios: { foregroundPresentationOptions: { banner: false, list: true } },
      });
    },
    onOpen(handler) {
      open = handler;
      if (unopened) handler(unopened);
      unopened = undefined;
      return () => (open = undefined);
    },
    clear: () => notifee.cancelAllNotifications(),
  };
}

/** On Android, Notifee reads titles and bodies as HTML. */
function asPlainText(text: string): string {
  return Platform.OS === 'android' ? text.replace(/&/g, '&amp;').replace(/</g, '&lt;') : text;
}

// Expo Go lacks Notifee's native half, without which it throws on import.
const inExpoGo = Constants.executionEnvironment === ExecutionEnvironment.StoreClient;

export const systemTray: SystemTray = inExpoGo
  ? absentTray
  : notifeeTray(require('@notifee/react-native') as typeof Notifee);
