import type { OrderStanding } from '@seller-console/domain/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Text } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { open } from '@/services/navigation';
import { useCounted } from '../useCounted';
import { LineRow } from './LineRow';

/** A longer order has a screen of its own, so that its totals and history stay within reach. */
const LINES_SHOWN = 12;

export function ItemsCard({ order }: { order: OrderStanding }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const counted = useCounted();
  const size = `${counted('lines', order.lineCount)} · ${counted('units', order.units)}`;
  return (
    <Card
      title={t('orders.detail.items')}
      icon="cube-outline"
      tone="purple"
      action={<Text variant="caption">{size}</Text>}
    >
      {order.lines.slice(0, LINES_SHOWN).map((line) => (
        <LineRow key={line.id} line={line} />
      ))}
      {order.lineCount > LINES_SHOWN && (
        <Button
          kind="outline"
          label={t('orders.detail.allLines', { shown: format.number(order.lineCount) })}
          onPress={() => open('OrderLines', { id: order.id })}
        />
      )}
    </Card>
  );
}
