import type { MovementReason, StockMovement } from '@seller-console/domain/inventory';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, ends, IconTile, Row, Text, type IconName } from '@/components';
import { space, type ToneName } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useLayout } from '@/hooks/useLayout';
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
  const { wide } = useLayout();
  const { orderId, orderNumber, note, delta } = movement;
  const reason = t(`inventory.reasons.${movement.reason}`);
  return (
    <Card style={{ padding: space.md }} onPress={orderId ? () => open('Order', { id: orderId }) : undefined}>
      <Row gap="md" style={ends.row}>
        {wide && <IconTile {...TILES[movement.reason]} />}
        <Column gap="none" style={ends.words}>
          <Text variant="strong" ink={orderId ? 'link' : 'strong'}>
            {orderNumber ? t('inventory.history.withOrder', { reason, number: orderNumber }) : reason}
          </Text>
          {note !== null && <Text>{note}</Text>}
          <Row style={ends.row}>
            <Text variant="caption">{format.dateTime(movement.at)}</Text>
            <Text variant="caption" numberOfLines={1}>
              {movement.actor}
            </Text>
          </Row>
        </Column>
        <Column gap="none" align="flex-end" style={ends.figure}>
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
