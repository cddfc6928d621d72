import { foldCase } from '@seller-console/domain';
import { orderApi } from '@seller-console/domain/orders';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, EmptyState, Screen } from '@/components';
import { SearchField } from '@/components/fields';
import { List } from '@/components/List';
import { space } from '@/constants/theme';
import { useApi } from '@/hooks/useApi';
import { useParams } from '@/services/navigation';
import { LineRow } from './detail/LineRow';
import { useCounted } from './useCounted';

export default function OrderLinesScreen(): ReactElement {
  const { t } = useTranslation();
  const counted = useCounted();
  const { id } = useParams<'OrderLines'>();
  const query = useApi(orderApi.get, { params: { id } });
  const order = query.data;
  const [search, setSearch] = useState('');
  const items = useMemo(() => {
    const wanted = foldCase(search.trim());
    return order?.lines.filter((line) => foldCase(`${line.name} ${line.sku}`).includes(wanted)) ?? [];
  }, [order, search]);

  return (
    <Screen
      title={order ? t('orders.detail.itemsOf', { number: order.number }) : t('orders.detail.items')}
      subtitle={order && `${counted('lines', order.lineCount)} · ${counted('units', order.units)}`}
      toolbar={<SearchField label={t('orders.detail.findLine')} value={search} onChange={setSearch} />}
      body="fill"
    >
      <List
        tabIndex={0}
        source={{ ...query, items }}
        row={(line) => (
          <Card style={{ padding: space.md }}>
            <LineRow line={line} />
          </Card>
        )}
        empty={<EmptyState icon="search-outline" title={t('common.noMatches')} />}
      />
    </Screen>
  );
}
