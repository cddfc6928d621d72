import { orderApi } from '@seller-console/domain/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Loaded, Screen } from '@/components';
import { useApi } from '@/hooks/useApi';
import { useLayout } from '@/hooks/useLayout';
import { useParams } from '@/services/navigation';
import { OrderActions } from './detail/OrderActions';
import { OrderBody } from './detail/OrderBody';
import { OrderProgress } from './detail/OrderProgress';
import { useOrderWork } from './useOrderWork';

/** On a shorter screen the progress card scrolls away with the rest. */
const HEIGHT_TO_PIN_PROGRESS = 800;

export default function OrderScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useParams<'Order'>();
  const { desktop } = useLayout();
  const pinned = useWindowDimensions().height >= HEIGHT_TO_PIN_PROGRESS;
  const query = useApi(orderApi.get, { params: { id } });
  const work = useOrderWork();
  const order = query.data;
  const progress = order && <OrderProgress order={order} title={order.buyerCompany} />;
  return (
    <Screen
      title={order ? t('orders.numbered', { number: order.number }) : t('orders.order')}
      overlap={pinned ? progress : undefined}
      footer={order && <OrderActions key={id} order={order} work={work} />}
    >
      {!pinned && progress}
      <Loaded query={query}>
        {(loaded) => <OrderBody order={loaded} work={work} twoColumns={desktop} />}
      </Loaded>
      {work.sheets}
    </Screen>
  );
}
