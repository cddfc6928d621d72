import type { InventoryItem } from '@seller-console/domain/inventory';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Column, Divider, Row, Tappable, Text } from '@/components';
import { space } from '@/constants/theme';
import { MediaImage } from '@/features/media';
import { useLayout } from '@/hooks/useLayout';
import { themedStyles } from '@/hooks/useTheme';
import { open } from '@/services/navigation';
import { StockFigures } from './StockFigures';
import { StockPill } from './StockPill';

interface RowProps {
  item: InventoryItem;
  onAdjust(productId: string): void;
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
            <Text variant="strong" numberOfLines={2}>
              {item.name}
            </Text>
            <Row wrap style={styles.tags}>
              <Text variant="caption" numberOfLines={1}>
                {item.sku}
              </Text>
              <StockPill item={item} />
            </Row>
          </Column>
        </Tappable>
        {desktop && (
          <Column grow>
            <StockFigures item={item} />
          </Column>
        )}
        <Button
          kind="outline"
          writes="owner"
          label={t('inventory.adjust')}
          aria-label={t('inventory.adjustProduct', { name: item.name })}
          onPress={() => onAdjust(item.id)}
          style={!desktop && styles.narrow}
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
  tags: { rowGap: space.xxs },
}));
