import { MAX_FEATURED } from '@seller-console/domain/featuring';
import type { Product } from '@seller-console/domain/products';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Column, Loaded, Row, Screen } from '@/components';
import { Segments } from '@/components/choices';
import { HeaderButton } from '@/components/ScreenButtons';
import { space } from '@/constants/theme';
import { AdjustStockSheet } from '@/features/inventory';
import { ProductPicker } from '@/features/products';
import { useLayout } from '@/hooks/useLayout';
import { useParams, useSetParams } from '@/services/navigation';
import { toast } from '@/services/toast';
import { BuyerPreview } from './BuyerPreview';
import { EndDateSheet } from './EndDateSheet';
import { ShelfList } from './ShelfList';
import type { RowTask } from './ShelfRow';
import { Suggestions } from './Suggestions';
import { SwapSheet } from './SwapSheet';
import { useShelf, type ShelfProduct } from './useShelf';

const VIEWS = ['shelf', 'preview', 'suggestions'] as const;

type Task = { kind: 'add' } | { kind: RowTask; product: ShelfProduct };

export default function FeaturedScreen(): ReactElement {
  const { t } = useTranslation();
  const { desktop, gutter } = useLayout();
  const shelf = useShelf();
  const { add: newcomerId } = useParams<'Featured'>();
  const setParams = useSetParams<'Featured'>();
  const [view, setView] = useState<(typeof VIEWS)[number]>('shelf');
  const [task, setTask] = useState<Task | null>(null);
  const close = (): void => setTask(null);
  const endSwap = (): void => setParams({ add: undefined });

  async function bringIn(product: Product, leaving?: Product): Promise<void> {
    close();
    if (!leaving && shelf.data?.length === MAX_FEATURED) return setParams({ add: product.id });
    endSwap();
    const stored = await shelf.edit(
      leaving
        ? { action: 'swap', productId: leaving.id, replacementId: product.id }
        : { action: 'add', productIds: [product.id] },
      product,
    );
    if (stored) toast.success(t('featuring.nowFeatured', { name: product.name }));
  }

  const add = {
    icon: 'add',
    label: t('featuring.add'),
    writes: 'owner',
    onPress: () => setTask({ kind: 'add' }),
  } as const;
  const padding = { paddingHorizontal: gutter, paddingTop: space.md, paddingBottom: space.xl };
  // A desktop always shows the shelf, and one of the other two beside it.
  const chosen = desktop && view === 'shelf' ? 'preview' : view;
  const views = VIEWS.slice(desktop ? 1 : 0).map((value) => ({
    value,
    label: t(`featuring.views.${value}`),
  }));
  const tabs = (
    <Segments label={t('featuring.views.label')} options={views} value={chosen} onChange={setView} />
  );
  return (
    <Screen
      title={t('featuring.title')}
      subtitle={shelf.data && t('featuring.used', { used: shelf.data.length, max: MAX_FEATURED })}
      level="section"
      icon="star-outline"
      body="fill"
      actions={<HeaderButton kind="accent" {...add} />}
      overlap={!desktop && tabs}
    >
      <Row gap="none" align="stretch" grow>
        {(desktop || view === 'shelf') && (
          <Column style={[{ flex: 3 }, !shelf.data && padding]}>
            <Loaded query={shelf}>
              {(products) => (
                <ShelfList
                  products={products}
                  edit={shelf.edit}
                  onAdd={add.onPress}
                  onTask={(kind, product) => setTask({ kind, product })}
                  style={{ ...padding, paddingRight: desktop ? space.md : gutter }}
                />
              )}
            </Loaded>
          </Column>
        )}
        {chosen !== 'shelf' && (
          <ScrollView
            tabIndex={0}
            style={{ flex: 2 }}
            contentContainerStyle={[padding, { gap: space.md }, desktop && { paddingLeft: space.xs }]}
          >
            {desktop && tabs}
            {chosen === 'preview' && <BuyerPreview />}
            {chosen === 'suggestions' && <Suggestions onFeature={(product) => void bringIn(product)} />}
          </ScrollView>
        )}
      </Row>
      <ProductPicker
        visible={task?.kind === 'add' || task?.kind === 'replace'}
        title={
          task?.kind === 'replace'
            ? t('featuring.replaceNamed', { name: task.product.name })
            : t('featuring.pick')
        }
        status="active"
        featured={false}
        none={t('featuring.noneToPick')}
        onPick={(product) => void bringIn(product, task?.kind === 'replace' ? task.product : undefined)}
        onClose={close}
      />
      {task?.kind === 'restock' && <AdjustStockSheet productId={task.product.id} onClose={close} />}
      {task?.kind === 'end' && <EndDateSheet product={task.product} onClose={close} />}
      {newcomerId && shelf.data && (
        <SwapSheet
          newcomerId={newcomerId}
          shelf={shelf.data}
          onSwap={(leaving, newcomer) => void bringIn(newcomer, leaving)}
          onClose={endSwap}
        />
      )}
    </Screen>
  );
}
