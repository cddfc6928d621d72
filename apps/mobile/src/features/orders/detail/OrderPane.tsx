import { orderApi } from '@seller-console/domain/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView } from 'react-native';
import { Card, Column, Divider, Loaded, Row, Text } from '@/components';
import { space } from '@/constants/theme';
import { useApi } from '@/hooks/useApi';
import { ShortcutList } from '../ShortcutHelp';
import type { OrderWork } from '../useOrderWork';
import { OrderActions } from './OrderActions';
import { OrderBody } from './OrderBody';
import { OrderProgress } from './OrderProgress';

/** Stands beside an empty list. */
export function IdlePane(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card
      style={{
        flex: 1,
        marginTop: space.md,
        marginBottom: space.lg,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Column gap="lg" style={{ width: 280 }}>
        <Text variant="title" align="center">
          {t('orders.noneOpen')}
        </Text>
        {Platform.OS === 'web' && <ShortcutList />}
      </Column>
    </Card>
  );
}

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
              <OrderProgress
                order={order}
                title={t('orders.numbered', { number: order.number })}
                buyer={order.buyerCompany}
              />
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
