import { notificationApi, notificationKind } from '@seller-console/domain/notifications';
import type { NotificationKind, SellerNotification } from '@seller-console/domain/notifications';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Chips,
  Column,
  EmptyState,
  Icon,
  IconButton,
  IconTile,
  Row,
  Screen,
  Text,
  type IconName,
} from '@/components';
import { List } from '@/components/List';
import { space, type ToneName } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useApiList } from '@/hooks/useApi';
import { useBadges } from '@/hooks/useBadges';
import { useFormat } from '@/hooks/useFormat';
import { useLayout } from '@/hooks/useLayout';
import { openTarget } from './open-target';
import { PushPermissionNotice } from './PushPermissionNotice';

const LOOKS: Record<NotificationKind, { name: IconName; tone: ToneName }> = {
  message: { name: 'chatbubble-ellipses-outline', tone: 'green' },
  order: { name: 'receipt-outline', tone: 'blue' },
  low_stock: { name: 'alert-circle-outline', tone: 'amber' },
  return: { name: 'arrow-undo-outline', tone: 'red' },
  payout: { name: 'wallet-outline', tone: 'purple' },
};

function NotificationRow({
  notification,
  onPress,
}: {
  notification: SellerNotification;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, title, body, read, at } = notification;
  return (
    <Card onPress={onPress} style={{ padding: space.md }}>
      <Row gap="md">
        <IconTile name={LOOKS[kind].name} tone={read ? 'grey' : LOOKS[kind].tone} />
        <Column gap="xxs" grow>
          <Row>
            <Text variant={read ? 'body' : 'strong'} numberOfLines={1} grow>
              {title}
            </Text>
            <Text variant="caption">{format.date(at, 'D MMM, HH:mm')}</Text>
          </Row>
          <Row>
            <Text ink={read ? 'muted' : 'body'} numberOfLines={2} grow>
              {body}
            </Text>
            {!read && (
              <Column role="img" aria-label={t('notifications.isUnread')}>
                <Icon name="ellipse" size={10} ink="orange" />
              </Column>
            )}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

export default function NotificationsScreen(): ReactElement {
  const { t } = useTranslation();
  const { wide } = useLayout();
  const [kind, setKind] = useState<NotificationKind>();
  const notifications = useApiList(notificationApi.list, { query: { kind } }, { keepPrevious: true });
  const unread = useBadges().unreadNotifications;
  // The record opens even offline, and the notification then stays unread.
  const markRead = useAction(notificationApi.markRead, { onError: undefined });
  const markAllRead = useAction(notificationApi.markAllRead);

  function openNotification({ id, kind, recordId, read }: SellerNotification): void {
    if (!read) markRead.mutate({ params: { id } });
    openTarget({ kind, recordId });
  }

  const MarkAll = wide ? Button : IconButton;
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
        <MarkAll
          kind="header"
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
