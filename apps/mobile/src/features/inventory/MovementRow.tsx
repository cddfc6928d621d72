import type { MovementReason, StockMovement } from '@seller-console/domain/inventory';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, IconTile, Row, Text, type IconName } from '@/components';
import { space, type ToneName } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { open } from '@/services/navigation';
import { signed } from './adjustment';

const TILES: Record<MovementReason, { name: IconName; tone: ToneName }> = {
  restock: { name: 'add-circle-outline', tone: 'green' },
  correction: { name: 'create-outline', tone: 'amber' },
  order: { name: 'receipt-outline', tone: 'blue' },
  return: { name: 'arrow-undo-outline', tone: 'purple' },
};

export function MovementRow({ movement }: { movement: StockMovement }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { orderId, orderNumber, note, delta } = movement;
  const reason = t(`inventory.reasons.${movement.reason}`);
  return (
    <Card style={{ padding: space.md }} onPress={orderId ? () => open('Order', { id: orderId }) : undefined}>
      <Row gap="md">
        <IconTile {...TILES[movement.reason]} />
        <Column gap="none" grow>
          <Text variant="strong" ink={orderId ? 'link' : 'strong'}>
            {orderNumber ? t('inventory.history.withOrder', { reason, number: orderNumber }) : reason}
          </Text>
          {note !== null && <Text>{note}</Text>}
          <Text variant="caption" numberOfLines={2}>
            {[format.dateTime(movement.at), movement.actor].filter(Boolean).join(' · ')}
          </Text>
        </Column>
        <Column gap="none" align="flex-end">
          <Text variant="heading" ink={delta > 0 ? 'green' : 'strong'}>
            {signed(delta, format.number)}
          </Text>
          <Text variant="caption">
            {t('inventory.history.left', { units: format.number(movement.stockAfter) })}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
