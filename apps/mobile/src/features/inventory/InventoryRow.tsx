import type { InventoryItem } from '@seller-console/domain/inventory';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, Divider, Row, Tappable, Text } from '@/components';
import { space } from '@/constants/theme';
import { MediaImage } from '@/features/media';
import { useLayout } from '@/hooks/useLayout';
import { themedStyles } from '@/hooks/useTheme';
import { open } from '@/services/navigation';
import { StockCells, StockFigures, StockHeadings } from './StockFigures';
import { StockPill } from './StockPill';

interface RowProps {
  item: InventoryItem;
  onAdjust(productId: string): void;
}

const ACTION = { width: 88, marginLeft: space.xl };

export function InventoryHeadings(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row aria-hidden gap="md" style={useStyles().headings}>
      <Text variant="label" ink="muted" grow>
        {t('products.columns.product')}
      </Text>
      <StockHeadings />
    </Row>
  );
}

export const InventoryRow = memo(function InventoryRow({ item, onAdjust }: RowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { desktop } = useLayout();
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <Tappable onPress={() => open('Movements', { productId: item.id })} style={styles.product}>
          <MediaImage id={item.imageId} size={48} />
          <Column gap="xxs" grow>
            <Text variant="strong" numberOfLines={3}>
              {item.name}
            </Text>
            <Row wrap style={{ rowGap: space.xxs }}>
              <Text variant="caption" numberOfLines={1}>
                {item.sku}
              </Text>
              <StockPill item={item} />
            </Row>
          </Column>
        </Tappable>
        {desktop && <StockCells item={item} />}
        <Button
          kind="outline"
          writes="owner"
          label={t('inventory.adjust')}
          aria-label={t('inventory.adjustProduct', { name: item.name })}
          onPress={() => onAdjust(item.id)}
          style={desktop ? styles.action : styles.narrow}
        />
      </Row>
      {!desktop && <Divider />}
      {!desktop && <StockFigures item={item} />}
    </Card>
  );
});

const useStyles = themedStyles(() => ({
  card: { padding: space.md, gap: space.sm },
  product: { flex: 1, minWidth: 0, flexDirection: 'row', alignItems: 'center', gap: space.md },
  narrow: { paddingHorizontal: space.sm },
  action: ACTION,
  headings: {
    paddingLeft: space.md,
    paddingRight: 2 * space.md + ACTION.marginLeft + ACTION.width,
    paddingBottom: space.sm,
  },
}));
