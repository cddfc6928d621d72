import { categoryApi, productApi, type Product } from '@seller-console/domain/products';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row, Screen } from '@/components';
import { Checkbox, Chips } from '@/components/choices';
import { SearchField } from '@/components/fields';
import { List } from '@/components/List';
import { FeaturedToggle } from '@/features/featuring';
import { useApi, useApiList } from '@/hooks/useApi';
import { useFormat } from '@/hooks/useFormat';
import { useLayout } from '@/hooks/useLayout';
import { useSearch } from '@/hooks/useSearch';
import { open, useParams, useSetParams } from '@/services/navigation';
import { countFor, filterNamed, FILTERS, queryFor, type Filter } from './filters';
import { HeaderActions, NoProducts, Shortcuts } from './ProductLinks';
import { ColumnHeadings, ProductRow } from './ProductRow';
import { FeatureButtons, PublishButtons } from './SelectionButtons';

export default function ProductsScreen(): ReactElement {
  const { t } = useTranslation();
  const { number } = useFormat();
  const { desktop } = useLayout();
  const filter = filterNamed(useParams<'Products'>().filter);
  const setParams = useSetParams<'Products'>();
  const { q, field: search } = useSearch();
  const products = useApiList(
    productApi.list,
    { query: { q, ...queryFor(filter) } },
    { keepPrevious: q !== '' },
  );
  const counts = useApi(productApi.counts, {}).data;
  const total = counts ? countFor('all', counts) : 0;
  const categories = useApi(categoryApi.list, {}).data?.items;
  // Drafts are selected to be published, and any other list to be featured.
  const publishing = filter === 'draft';
  /** In the order chosen, which becomes their order on the shelf. Null while not selecting. */
  const [chosen, setChosen] = useState<string[] | null>(null);
  const [chosenToPublish, setChosenToPublish] = useState(publishing);
  if (chosenToPublish !== publishing) {
    setChosenToPublish(publishing);
    setChosen(null);
  }

  const setFilter = (next: Filter): void => setParams({ filter: next === 'all' ? undefined : next });
  function showAll(): void {
    search.onChange('');
    setFilter('all');
  }

  function endPublishing(): void {
    if (chosen?.length === counts?.draft) setFilter('active');
    setChosen(null);
  }

  function row(product: Product): ReactElement {
    const selected = chosen?.includes(product.id) ?? false;
    const qualifies = publishing
      ? product.status === 'draft'
      : product.status === 'active' && !product.featured;
    const selectable = chosen !== null && (selected || qualifies);
    const flip = (): void =>
      setChosen(
        (ids) => (selected ? ids?.filter((id) => id !== product.id) : ids?.concat(product.id)) ?? null,
      );
    const control = selectable ? (
      <Checkbox label={t('products.select.one', { name: product.name })} value={selected} onChange={flip} />
    ) : (
      product.status === 'active' && <FeaturedToggle product={product} />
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
        <SearchField grow label={t('products.search')} placeholder={t('products.searchBy')} {...search} />
        {chosen && <Button kind="outline" label={t('common.cancel')} onPress={() => setChosen(null)} />}
        {!chosen && Boolean(publishing ? counts?.draft : counts?.active) && (
          <Button
            kind="outline"
            label={t('products.select.start')}
            writes="owner"
            onPress={() => setChosen([])}
          />
        )}
      </Row>
      <Chips label={t('products.filters')} options={options} value={filter} onChange={setFilter} />
    </>
  );
  const selectionBar =
    chosen &&
    (publishing ? (
      <PublishButtons chosen={chosen} onChoose={setChosen} q={q} onPublished={endPublishing} />
    ) : (
      <FeatureButtons chosen={chosen} onChoose={setChosen} />
    ));
  const listHeader = desktop ? products.items.length > 0 && <ColumnHeadings /> : <Shortcuts />;

  return (
    <Screen
      title={t('products.title')}
      subtitle={
        chosen
          ? t(publishing ? 'products.select.publishHint' : 'products.select.hint')
          : counts && t('products.count', { count: total, shown: number(total) })
      }
      level="tab"
      icon="bag-handle-outline"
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
