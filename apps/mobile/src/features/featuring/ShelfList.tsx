import { featuringApi, MAX_FEATURED } from '@seller-console/domain/featuring';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, useWindowDimensions, type ViewStyle } from 'react-native';
import { Button, Column, EmptyState, Text } from '@/components';
import { ProgressBar } from '@/components/ProgressBar';
import { size, space } from '@/constants/theme';
import { useApi } from '@/hooks/useApi';
import { useCanWrite } from '@/hooks/usePermissions';
import { toast } from '@/services/toast';
import { ShelfRow, type RowTask } from './ShelfRow';
import { SortableList } from './SortableList';
import type { Shelf, ShelfProduct } from './useShelf';

const unseen = { position: 'absolute', width: 1, height: 1, overflow: 'hidden' } as const;

interface ShelfListProps {
  products: ShelfProduct[];
  edit: Shelf['edit'];
  onAdd(): void;
  onTask(task: RowTask, product: ShelfProduct): void;
  style: ViewStyle;
}

export function ShelfList({ products, edit, onAdd, onTask, style }: ShelfListProps): ReactElement {
  const { t } = useTranslation();
  const results = useApi(featuringApi.results, {}).data?.items;
  const sortable = useCanWrite('owner');
  const roomy = useWindowDimensions().width >= size.page;
  const [announcement, setAnnouncement] = useState('');

  function move({ id, name }: ShelfProduct, position: number): void {
    void edit({ action: 'move', productId: id, position });
    const message = t('featuring.moved', { name, place: position + 1, total: products.length });
    // A browser reads the status text, and a phone the announcement.
    setAnnouncement(message);
    AccessibilityInfo.announceForAccessibility(message);
  }

  function remove(product: ShelfProduct, position: number): void {
    void edit({ action: 'remove', productId: product.id });
    const undo = (): void => void edit({ action: 'add', productIds: [product.id], position }, product);
    toast.info(t('featuring.removed', { name: product.name }), {
      action: { label: t('common.undo'), onPress: undo },
    });
  }

  if (products.length === 0) {
    const add = <Button icon="add" label={t('featuring.pick')} writes="owner" onPress={onAdd} />;
    return (
      <EmptyState
        icon="star-outline"
        tone="amber"
        title={t('featuring.empty')}
        hint={t('featuring.emptyHint')}
        action={add}
      />
    );
  }
  const used = t('featuring.used', { used: products.length, max: MAX_FEATURED });
  return (
    <SortableList
      items={products}
      sortable={sortable}
      onMove={move}
      style={style}
      header={
        <Column gap="sm" style={{ marginBottom: space.md }}>
          <ProgressBar label={used} share={products.length / MAX_FEATURED} />
          <Text variant="caption">{t('featuring.orderHint')}</Text>
          <Text role="status" style={unseen}>
            {announcement}
          </Text>
        </Column>
      }
      footer={<Text variant="caption">{t('featuring.results.caveat')}</Text>}
      row={(product, position, handle) => (
        <ShelfRow
          {...{ product, position, handle, roomy }}
          last={position === products.length - 1}
          result={results?.find(({ productId }) => productId === product.id)}
          onMove={(to) => move(product, to)}
          onRemove={() => remove(product, position)}
          onTask={(task) => onTask(task, product)}
        />
      )}
    />
  );
}
