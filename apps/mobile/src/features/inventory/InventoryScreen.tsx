import { inventoryApi } from '@seller-console/domain/inventory';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '@/components';
import { Segments } from '@/components/choices';
import { SearchField } from '@/components/fields';
import { List } from '@/components/List';
import { SheetButtons } from '@/features/sheets';
import { useApi, useApiList } from '@/hooks/useApi';
import { useFormat } from '@/hooks/useFormat';
import { useLayout } from '@/hooks/useLayout';
import { useSearch } from '@/hooks/useSearch';
import { open, useParams, useSetParams } from '@/services/navigation';
import { AdjustStockSheet } from './AdjustStockSheet';
import { InventoryHeadings, InventoryRow } from './InventoryRow';

function NoRows({ searching, low }: { searching: boolean; low: boolean }): ReactElement {
  const { t } = useTranslation();
  if (searching)
    return (
      <EmptyState
        icon="search-outline"
        title={t('common.noMatches')}
        hint={t('inventory.empty.searchHint')}
      />
    );
  if (low) {
    return (
      <EmptyState
        icon="checkmark-circle-outline"
        tone="green"
        title={t('inventory.empty.lowTitle')}
        hint={t('inventory.empty.lowHint')}
      />
    );
  }
  const add = (
    <Button
      label={t('inventory.empty.add')}
      writes="owner"
      onPress={() => open('ProductEditor', { id: 'new' })}
    />
  );
  return (
    <EmptyState
      icon="layers-outline"
      tone="blue"
      title={t('inventory.empty.title')}
      hint={t('inventory.empty.hint')}
      action={add}
    />
  );
}

export default function InventoryScreen(): ReactElement {
  const { t } = useTranslation();
  const { number } = useFormat();
  const { desktop } = useLayout();
  const low = useParams<'Inventory'>().filter === 'low';
  const setParams = useSetParams<'Inventory'>();
  const [adjusting, setAdjusting] = useState<string | null>(null);
  const { q, field: search } = useSearch();
  const list = useApiList(inventoryApi.list, { query: { q, low } }, { keepPrevious: q !== '' });
  const counts = useApi(inventoryApi.counts, {}).data;

  const filters = [
    { value: false, label: t('inventory.all'), count: counts?.products },
    { value: true, label: t('inventory.low'), count: counts?.low },
  ];
  return (
    <Screen
      level="section"
      body="fill"
      icon="layers-outline"
      title={t('inventory.title')}
      subtitle={counts && t('inventory.subtitle', { count: counts.units, units: number(counts.units) })}
      actions={<SheetButtons />}
      overlap={
        <Segments
          label={t('inventory.filter')}
          options={filters}
          value={low}
          onChange={(next) => setParams({ filter: next ? 'low' : undefined })}
        />
      }
      toolbar={<SearchField label={t('inventory.search')} {...search} />}
    >
      <List
        key={String(low)}
        source={list}
        ListHeaderComponent={desktop && list.items.length > 0 ? InventoryHeadings : null}
        row={(item) => <InventoryRow item={item} onAdjust={setAdjusting} />}
        empty={<NoRows searching={q !== ''} low={low} />}
      />
      <AdjustStockSheet productId={adjusting} onClose={() => setAdjusting(null)} />
    </Screen>
  );
}
