import { notificationApi, notificationKind } from '@seller-console/domain/notifications';
import type { NotificationKind, SellerNotification } from '@seller-console/domain/notifications';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '@/components';
import { Chips } from '@/components/choices';
import { List } from '@/components/List';
import { HeaderButton } from '@/components/ScreenButtons';
import { useAction } from '@/hooks/useAction';
import { useApiList } from '@/hooks/useApi';
import { useBadges } from '@/hooks/useBadges';
import { NotificationRow } from './NotificationRow';
import { openTarget } from './open-target';
import { PushPermissionNotice } from './PushPermissionNotice';

export default function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const [kind, setKind] = useState<NotificationKind>();
  const notifications = useApiList(notificationApi.list, { query: { kind } });
  const unread = useBadges().unreadNotifications;
  // The record opens even offline, and the notification then stays unread.
  const markRead = useAction(notificationApi.markRead, { onError: undefined });
  const markAllRead = useAction(notificationApi.markAllRead);

  function openNotification({ id, kind, recordId, read }: SellerNotification): void {
    if (!read) markRead.mutate({ params: { id } });
    openTarget({ kind, recordId });
  }

  const kinds = notificationKind.options.map((value) => ({
    value,
    label: t(`notifications.kinds.${value}`),
  }));
  return (
    <Screen
      title={t('notifications.title')}
      subtitle={
        unread === 0
          ? t('notifications.allRead')
          : unread
            ? t('notifications.unread', { count: unread })
            : undefined
      }
      level="section"
      icon="notifications-outline"
      body="fill"
      actions={
        <HeaderButton
          icon="checkmark-done"
          label={t('notifications.markAllRead')}
          writes="anyone"
          disabled={unread === 0}
          onPress={() => markAllRead.mutate({})}
        />
      }
      toolbar={
        <Chips
          label={t('notifications.show')}
          options={[{ value: undefined, label: t('notifications.all') }, ...kinds]}
          value={kind}
          onChange={setKind}
        />
      }
    >
      <List
        source={notifications}
        ListHeaderComponent={<PushPermissionNotice onlyToAsk />}
        row={(notification) => (
          <NotificationRow notification={notification} onPress={() => openNotification(notification)} />
        )}
        empty={
          <EmptyState
            icon="notifications-outline"
            title={t('notifications.empty')}
            hint={t('notifications.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
