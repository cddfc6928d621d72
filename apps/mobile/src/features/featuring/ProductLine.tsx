import type { Product } from '@seller-console/domain/products';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row, Text } from '@/components';
import { MediaImage } from '@/features/media';
import { useFormat } from '@/hooks/useFormat';

/** A picture and a name, over `children` or else the price and stock. */
export function ProductLine(props: { product: Product; place?: number; children?: ReactNode }): ReactElement {
  const { product, place, children } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const figures = { price: format.money(product.unitPrice), stock: format.number(product.stock) };
  return (
    <Row gap="md" grow>
      <MediaImage id={product.imageIds[0]} size={52} />
      <Column gap="none" grow>
        <Text variant="strong" numberOfLines={3}>
          {place === undefined ? product.name : `${place}. ${product.name}`}
        </Text>
        {children ?? <Text variant="caption">{t('featuring.priceAndStock', figures)}</Text>}
      </Column>
    </Row>
  );
}
