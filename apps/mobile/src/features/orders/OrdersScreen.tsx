import { orderApi } from '@seller-console/domain/orders';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { Column, Screen } from '@/components';
import { Segments } from '@/components/choices';
import { SplitView } from '@/components/SplitView';
import { space } from '@/constants/theme';
import { useApi, useApiList } from '@/hooks/useApi';
import { useLayout } from '@/hooks/useLayout';
import { IdlePane, OrderPane } from './detail/OrderPane';
import { BatchBar } from './list/BatchBar';
import { OrderList } from './list/OrderList';
import { SearchBar } from './list/SearchBar';
import { ShipManySheet } from './list/ShipManySheet';
import { SEGMENTS, useOrderView } from './list/useOrderView';
import { useSelection } from './list/useSelection';
import { ShortcutsButton } from './ShortcutHelp';
import { useOrderWork } from './useOrderWork';

export default function OrdersScreen(): ReactElement {
  const { t } = useTranslation();
  const { desktop, gutter } = useLayout();
  const view = useOrderView();
  const counts = useApi(orderApi.counts, {}).data;
  const list = useApiList(
    orderApi.list,
    { query: view.filter },
    { keepPrevious: view.filter.q !== undefined },
  );
  const shown = list.isPlaceholderData ? [] : list.items;
  const selection = useSelection(view.key, shown, list.hasNextPage);
  const work = useOrderWork();
  const [shippingMany, setShippingMany] = useState(false);
  const idle = list.data ? list.items.length === 0 : list.error !== null;
  const selectable = view.segment === 'placed' || view.segment === 'processing';
  const segments = SEGMENTS.map((value) => ({
    value,
    label: t(`orders.status.${value}`),
    count: counts?.[value],
  }));

  const orders = (
    <Column gap="none" grow>
      <Column gap="sm" style={{ paddingTop: space.md, paddingHorizontal: desktop ? 0 : gutter }}>
        <SearchBar view={view} />
        {selectable && (
          <BatchBar
            view={view}
            shown={shown}
            hasMore={list.hasNextPage}
            selection={selection}
            onShip={work.ship}
            onShipMany={() => setShippingMany(true)}
          />
        )}
      </Column>
      <OrderList
        key={view.segment}
        list={list}
        view={view}
        work={work}
        selection={selectable ? selection : undefined}
      />
    </Column>
  );

  return (
    <Screen
      level="tab"
      icon="receipt-outline"
      title={t('orders.title')}
      subtitle={t('orders.subtitle')}
      actions={desktop && Platform.OS === 'web' && <ShortcutsButton />}
      overlap={
        <Segments
          label={t('orders.segments')}
          options={segments}
          value={view.segment}
          onChange={view.showSegment}
        />
      }
      body="fill"
    >
      <SplitView
        list={orders}
        detail={
          view.openId ? <OrderPane key={view.openId} id={view.openId} work={work} /> : idle && <IdlePane />
        }
      />
      <ShipManySheet visible={shippingMany} onClose={() => setShippingMany(false)} />
      {work.sheets}
    </Screen>
  );
}
