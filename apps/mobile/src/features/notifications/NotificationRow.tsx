import type { NotificationKind, SellerNotification } from '@seller-console/domain/notifications';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, ends, Icon, IconTile, Row, Text, type IconName } from '@/components';
import { space, type ToneName } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';

const LOOKS: Record<NotificationKind, { name: IconName; tone: ToneName }> = {
  message: { name: 'chatbubble-ellipses-outline', tone: 'green' },
  order: { name: 'receipt-outline', tone: 'blue' },
  low_stock: { name: 'alert-circle-outline', tone: 'amber' },
  return: { name: 'arrow-undo-outline', tone: 'red' },
  payout: { name: 'wallet-outline', tone: 'purple' },
};

export function NotificationRow({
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
          <Row style={ends.row}>
            <Text
              variant={read ? 'body' : 'strong'}
              numberOfLines={1}
              style={[ends.words, { flexBasis: '50%' }]}
            >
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
