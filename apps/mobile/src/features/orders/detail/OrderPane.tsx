import { orderApi } from '@seller-console/domain/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Column, Divider, Loaded, Row } from '@/components';
import { space } from '@/constants/theme';
import { useApi } from '@/hooks/useApi';
import type { OrderWork } from '../useOrderWork';
import { OrderActions } from './OrderActions';
import { OrderBody, OrderProgress } from './OrderBody';

/** The order that stands beside the list on a desktop. */
export function OrderPane({ id, work }: { id: string; work: OrderWork }): ReactElement {
  const { t } = useTranslation();
  const query = useApi(orderApi.get, { params: { id } });
  return (
    <Column gap="none" grow style={{ paddingTop: space.md }}>
      <Loaded query={query}>
        {(order) => (
          <>
            <ScrollView tabIndex={0} contentContainerStyle={{ gap: space.md, paddingBottom: space.md }}>
              <OrderProgress order={order} title={t('orders.numbered', { number: order.number })} />
              <OrderBody order={order} work={work} />
            </ScrollView>
            <Divider />
            <Row wrap justify="flex-end" style={{ paddingVertical: space.md }}>
              <OrderActions order={order} work={work} />
            </Row>
          </>
        )}
      </Loaded>
    </Column>
  );
}
