import { notificationApi } from '@seller-console/domain/notifications';
import { t } from 'i18next';
import { useEffect } from 'react';
import { api } from '@/services/api';
import { open } from '@/services/navigation';
import { PushService, type AlertTarget, type Arrival } from '@/services/push';
import { useSession } from '@/services/session-store';
import { toast } from '@/services/toast';
import { openTarget } from './open-target';

function openAlert(target: AlertTarget): void {
  openTarget(target);
  // Offline, it simply stays unread under the bell.
  if (target.notificationId)
    api(notificationApi.markRead, { params: { id: target.notificationId } }).catch(() => undefined);
}

function showNotice({ alerts: [alert, ...others], missed }: Arrival): void {
  if (!alert) return;
  const onPress = (): void => (others.length > 0 ? open('Notifications') : openAlert(alert.target));
  const action = { label: t('common.open'), onPress };
  if (!missed) return toast.info(alert.title, { detail: alert.body, action });
  const detail = [alert, ...others].map(({ count, target }) =>
    t(`notifications.groups.${target.kind}`, { count }),
  );
  toast.info(t('notifications.whileAway'), { detail: detail.join(' · '), action });
}

/** Raises alerts for as long as a seller is signed in. */
export function AlertListener(): null {
  const userId = useSession((session) => session.account?.userId);
  useEffect(() => {
    if (!userId) return;
    const stops = [
      PushService.onReceive(showNotice),
      PushService.onOpen(openAlert),
      PushService.start(userId),
    ];
    return () => stops.forEach((stop) => stop());
  }, [userId]);
  return null;
}
