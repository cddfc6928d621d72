import type { Product } from '@seller-console/domain/products';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Column, Row, Tappable, Text } from '@/components';
import { size, space } from '@/constants/theme';
import { MediaImage, PictureLine } from '@/features/media';
import { useFormat } from '@/hooks/useFormat';
import { useLayout } from '@/hooks/useLayout';
import { themedStyles } from '@/hooks/useTheme';
import { StatusPill, StockLevel } from './ProductPills';

interface RowProps {
  product: Product;
  category?: string;
  selected: boolean;
  onPress(): void;
  /** The featured toggle or a checkbox. */
  control: ReactNode;
}

function StackedFacts({ product }: RowProps): ReactElement {
  return (
    <Row gap="md">
      <MediaImage id={product.imageIds[0]} size={72} />
      <Column gap="xxs" grow>
        <Text variant="strong" numberOfLines={2}>
          {product.name}
        </Text>
        <Row>
          <Text variant="caption" numberOfLines={1} style={useStyles().shrinks}>
            {product.sku}
          </Text>
          <View>
            <StatusPill status={product.status} />
          </View>
        </Row>
        <Row wrap style={{ rowGap: 0 }}>
          <Text variant="heading" ink="navy">
            {useFormat().money(product.unitPrice)}
          </Text>
          <StockLevel product={product} />
        </Row>
      </Column>
    </Row>
  );
}

function TableFacts({ product, category }: RowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  return (
    <Row gap="lg">
      <PictureLine
        imageId={product.imageIds[0]}
        title={product.name}
        caption={product.sku}
        style={styles.product}
      />
      <Text ink="purple" numberOfLines={2} style={styles.category}>
        {category}
      </Text>
      <Column gap="none" align="flex-end" style={styles.price}>
        <Text variant="strong" ink="navy">
          {format.money(product.unitPrice)}
        </Text>
        <Text variant="caption">{t('products.minimum', { units: format.number(product.moq) })}</Text>
      </Column>
      <Row justify="flex-end" style={styles.stock}>
        <StockLevel product={product} />
      </Row>
      <Row style={styles.status}>
        <StatusPill status={product.status} />
      </Row>
    </Row>
  );
}

const COLUMNS = ['product', 'category', 'price', 'stock', 'status'] as const;

export function ColumnHeadings(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row aria-hidden gap="lg" style={styles.headings}>
      {COLUMNS.map((column) => (
        <Text
          key={column}
          variant="label"
          ink="muted"
          align={column === 'price' || column === 'stock' ? 'right' : undefined}
          style={styles[column]}
        >
          {t(`products.columns.${column}`)}
        </Text>
      ))}
    </Row>
  );
}

export function ProductRow(props: RowProps): ReactElement {
  const styles = useStyles();
  const Facts = useLayout().desktop ? TableFacts : StackedFacts;
  return (
    <Card selected={props.selected} style={styles.card}>
      <Tappable onPress={props.onPress} style={styles.facts}>
        <Facts {...props} />
      </Tappable>
      <View style={styles.control}>{props.control}</View>
    </Card>
  );
}

const CONTROL_WIDTH = size.touch + space.xs;

const useStyles = themedStyles(() => ({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0, gap: 0 },
  facts: { flex: 1, minWidth: 0, paddingVertical: 10, paddingLeft: space.md },
  control: { width: CONTROL_WIDTH, paddingRight: space.xs },
  shrinks: { flexShrink: 1 },

  headings: { paddingLeft: space.md, paddingRight: CONTROL_WIDTH, paddingBottom: space.sm },
  product: { flex: 6, minWidth: 0 },
  category: { flex: 2 },
  price: { flex: 2, minWidth: 96 },
  stock: { flex: 2, minWidth: 112 },
  status: { width: 88, paddingLeft: space.md },
}));
