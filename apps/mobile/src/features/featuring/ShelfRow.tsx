import type { FeatureResult } from '@seller-console/domain/featuring';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, IconButton, Row } from '@/components';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { ProductLine } from './ProductLine';
import { ResultFigures } from './ResultFigures';
import { StockFlag } from './StockFlag';
import type { ShelfProduct } from './useShelf';

/** What a row can ask the screen to open for its product. */
export type RowTask = 'end' | 'restock' | 'replace';

interface ShelfRowProps {
  product: ShelfProduct;
  position: number;
  last: boolean;
  /** There is room for the controls beside the name. */
  roomy: boolean;
  result: FeatureResult | undefined;
  handle: ReactNode;
  onMove(position: number): void;
  onRemove(): void;
  onTask(task: RowTask): void;
}

export function ShelfRow(props: ShelfRowProps): ReactElement {
  const { product, position, last, roomy, result, handle, onMove, onRemove, onTask } = props;
  const { name, endsOn } = product;
  const { t } = useTranslation();
  const format = useFormat();
  const ending = endsOn ? t('featuring.end.until', { date: format.date(endsOn) }) : t('featuring.end.none');
  const controls = (
    <Row gap="none" justify="space-between">
      <Button
        kind="plain"
        icon="calendar-outline"
        label={ending}
        aria-label={t('featuring.end.edit', { state: ending, name })}
        writes="owner"
        onPress={() => onTask('end')}
        style={{ flexShrink: 1 }}
      />
      <Row gap="none">
        <IconButton
          icon="arrow-up"
          label={t('featuring.moveUp', { name })}
          writes="owner"
          disabled={position === 0}
          onPress={() => onMove(position - 1)}
        />
        <IconButton
          icon="arrow-down"
          label={t('featuring.moveDown', { name })}
          writes="owner"
          disabled={last}
          onPress={() => onMove(position + 1)}
        />
      </Row>
    </Row>
  );

  return (
    <Card
      style={{
        padding: space.md,
        paddingBottom: roomy && !product.lowStock ? space.md : space.xxs,
        gap: space.sm,
      }}
    >
      <Row>
        {handle}
        <ProductLine product={product} place={position + 1} />
        {roomy && controls}
        <IconButton icon="close" label={t('featuring.remove', { name })} writes="owner" onPress={onRemove} />
      </Row>
      <Column gap="none">
        {result && <ResultFigures result={result} />}
        {product.lowStock && (
          <Row wrap gap="xs">
            <StockFlag product={product} />
            {(['restock', 'replace'] as const).map((task) => (
              <Button
                key={task}
                kind="plain"
                label={t(`featuring.${task}`)}
                aria-label={t(`featuring.${task}Named`, { name })}
                writes="owner"
                onPress={() => onTask(task)}
              />
            ))}
          </Row>
        )}
        {!roomy && controls}
      </Column>
    </Card>
  );
}
