import { categoryApi, productApi, type Product } from '@seller-console/domain/products';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Checkbox, Chips, EmptyState, IconButton, Row, Screen, SearchField } from '@/components';
import { List } from '@/components/List';
import { FeaturedToggle, useFeatureProducts } from '@/features/featuring';
import { useApi, useApiList } from '@/hooks/useApi';
import { useLayout } from '@/hooks/useLayout';
import { useSearch } from '@/hooks/useSearch';
import { open, useParams, useSetParams } from '@/services/navigation';
import { countFor, filterNamed, FILTERS, queryFor, type Filter } from './filters';
import { ColumnHeadings, ProductRow } from './ProductRow';

const addProduct = (): void => open('ProductEditor', { id: 'new' });
const canFeature = (product: Product): boolean => product.status === 'active' && !product.featured;

function HeaderActions(): ReactElement {
  const { t } = useTranslation();
  const add = {
    kind: 'accent',
    icon: 'add',
    label: t('products.add'),
    writes: 'owner',
    onPress: addProduct,
  } as const;
  return useLayout().wide ? <Button {...add} /> : <IconButton {...add} />;
}

function Shortcuts(): ReactElement {
  const { t } = useTranslation();
  const { desktop } = useLayout();
  const link = { kind: 'plain', style: { paddingHorizontal: 0 } } as const;
  return (
    <Row wrap gap={desktop ? 'lg' : 'xs'} justify="space-around">
      <Button
        {...link}
        icon="star-outline"
        label={t('common.nav.Featured')}
        onPress={() => open('Featured')}
      />
      <Button
        {...link}
        icon="layers-outline"
        label={t('common.nav.Inventory')}
        onPress={() => open('Inventory')}
      />
      <Button
        {...link}
        icon="cloud-upload-outline"
        label={t('products.import')}
        writes="owner"
        onPress={() => open('ImportSheet')}
      />
    </Row>
  );
}

function NoProducts({ onShowAll }: { onShowAll?(): void }): ReactElement {
  const { t } = useTranslation();
  return onShowAll ? (
    <EmptyState
      icon="search-outline"
      title={t('products.empty.none')}
      hint={t('products.empty.noneHint')}
      action={<Button kind="outline" label={t('products.empty.showAll')} onPress={onShowAll} />}
    />
  ) : (
    <EmptyState
      icon="cube-outline"
      tone="purple"
      title={t('products.empty.first')}
      hint={t('products.empty.firstHint')}
      action={<Button icon="add" label={t('products.editor.new')} writes="owner" onPress={addProduct} />}
    />
  );
}

export default function ProductsScreen(): ReactElement {
  const { t } = useTranslation();
  const { desktop } = useLayout();
  const filter = filterNamed(useParams<'Products'>().filter);
  const setParams = useSetParams<'Products'>();
  const { q, field: search } = useSearch();
  const products = useApiList(productApi.list, { query: { q, ...queryFor(filter) } }, { keepPrevious: true });
  const counts = useApi(productApi.counts, {}).data;
  const categories = useApi(categoryApi.list, {}).data?.items;
  const feature = useFeatureProducts();
  /** In the order chosen, which becomes their order on the shelf. Null while not selecting. */
  const [chosen, setChosen] = useState<string[] | null>(null);

  const setFilter = (next: Filter): void => setParams({ filter: next === 'all' ? undefined : next });
  function showAll(): void {
    search.onChange('');
    setFilter('all');
  }

  function row(product: Product): ReactElement {
    const selected = chosen?.includes(product.id) ?? false;
    const selectable = chosen !== null && (selected || canFeature(product));
    const flip = (): void =>
      setChosen(
        (ids) => (selected ? ids?.filter((id) => id !== product.id) : ids?.concat(product.id)) ?? null,
      );
    const control = selectable ? (
      <Checkbox label={t('products.select.one', { name: product.name })} value={selected} onChange={flip} />
    ) : (
      product.status !== 'archived' && <FeaturedToggle product={product} />
    );
    return (
      <ProductRow
        product={product}
        category={categories?.find((category) => category.id === product.categoryId)?.name}
        selected={selected}
        control={control}
        onPress={selectable ? flip : () => open('ProductEditor', { id: product.id })}
      />
    );
  }

  const options = FILTERS.map((value) => ({
    value,
    label:
      value === 'all' || value === 'featured' ? t(`products.filter.${value}`) : t(`products.status.${value}`),
    count: counts && countFor(value, counts),
  }));
  const toolbar = (
    <>
      <Row>
        <SearchField grow label={t('products.search')} {...search} />
        {chosen === null && Boolean(counts?.active) && (
          <Button
            kind="outline"
            label={t('products.select.start')}
            writes="owner"
            onPress={() => setChosen([])}
          />
        )}
        {desktop && <Shortcuts />}
      </Row>
      <Chips label={t('products.filters')} options={options} value={filter} onChange={setFilter} />
    </>
  );
  const selectionBar = chosen && (
    <>
      <Button kind="outline" label={t('common.cancel')} onPress={() => setChosen(null)} />
      <Button
        grow={!desktop}
        icon="star"
        label={t('products.select.feature', { count: chosen.length })}
        writes="owner"
        disabled={chosen.length === 0}
        onPress={() => {
          feature(chosen);
          setChosen(null);
        }}
      />
    </>
  );
  const listHeader = desktop ? products.items.length > 0 && <ColumnHeadings /> : <Shortcuts />;

  return (
    <Screen
      title={t('products.title')}
      subtitle={
        chosen ? t('products.select.hint') : counts && t('products.count', { count: countFor('all', counts) })
      }
      level="tab"
      icon="cube-outline"
      body="fill"
      actions={<HeaderActions />}
      toolbar={toolbar}
      footer={selectionBar}
    >
      <List
        key={`${filter} ${q}`}
        source={products}
        row={row}
        ListHeaderComponent={listHeader || null}
        empty={<NoProducts onShowAll={q || filter !== 'all' ? showAll : undefined} />}
      />
    </Screen>
  );
}
