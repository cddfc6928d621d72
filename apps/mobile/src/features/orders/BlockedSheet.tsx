import { useIsFocused } from '@react-navigation/native';
import type { Shortage } from '@seller-console/domain/inventory';
import { orderApi, type Order } from '@seller-console/domain/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Sheet } from '@/components';
import { useApi } from '@/hooks/useApi';
import { Shortages } from './Shortages';

export interface Blocked {
  order: Order;
  shortages: Shortage[];
  at: number;
}

interface BlockedSheetProps {
  blocked: Blocked;
  accepting: boolean;
  onAccept(): void;
  onAdjust(productId: string): void;
  onClose(): void;
}

/** Starts from the refusal, then follows the stock, so the order can be accepted here once it is covered. */
export function BlockedSheet({
  blocked,
  accepting,
  onAccept,
  onAdjust,
  onClose,
}: BlockedSheetProps): ReactElement {
  const { t } = useTranslation();
  const focused = useIsFocused();
  const { order } = blocked;
  const latest = useApi(orderApi.get, { params: { id: order.id } });
  const { shortages } = latest.data && latest.dataUpdatedAt > blocked.at ? latest.data : blocked;
  const covered = shortages.length === 0;
  return (
    <Sheet
      visible={focused}
      title={t('orders.shortage.title')}
      subtitle={t('orders.numbered', { number: order.number })}
      onClose={onClose}
      footer={
        covered && (
          <Button
            grow
            writes="member"
            label={t('orders.accept.action')}
            busy={accepting}
            onPress={onAccept}
          />
        )
      }
    >
      {covered ? (
        <Notice tone="green" icon="checkmark-circle-outline" message={t('orders.shortage.covered')} />
      ) : (
        <Shortages order={order} shortages={shortages} onAdjust={onAdjust} />
      )}
    </Sheet>
  );
}
