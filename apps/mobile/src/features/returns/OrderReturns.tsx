import { returnApi } from '@seller-console/domain/returns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Divider } from '@/components';
import { ShowMore } from '@/components/ShowMore';
import { useApiList } from '@/hooks/useApi';
import { open } from '@/services/navigation';
import { RefundLine, ReturnLink } from './ReturnLines';

/** An order's returns and their refunds. It renders nothing for an order that has none. */
export function OrderReturns({ orderId }: { orderId: string }): ReactElement | null {
  const { t } = useTranslation();
  const list = useApiList(returnApi.ofOrder, { params: { id: orderId } });
  if (list.items.length === 0) return null;
  return (
    <Card title={t('returns.ofOrder')} icon="arrow-undo-outline" tone="red">
      {list.items.map((item, index) => (
        <Column key={item.id} gap="sm">
          {index > 0 && <Divider />}
          <ReturnLink item={item} onPress={() => open('Return', { id: item.id })} />
          {item.refunds.map((refund) => (
            <RefundLine key={refund.id} refund={refund} />
          ))}
        </Column>
      ))}
      <ShowMore list={list} />
    </Card>
  );
}
