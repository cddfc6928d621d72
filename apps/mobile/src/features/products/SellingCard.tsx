import type { Product } from '@seller-console/domain/products';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Divider, IconTile, LinkRow, Row, Text } from '@/components';
import { FeaturedToggle } from '@/features/featuring';
import { open } from '@/services/navigation';
import { StatusPill } from './ProductPills';

/** What takes effect at once, with no save. */
export function SellingCard({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation();
  const productId = product.id;
  return (
    <Card>
      <Row>
        <StatusPill status={product.status} />
        <Text variant="caption" grow>
          {t(`products.editor.statusHint.${product.status}`)}
        </Text>
      </Row>
      <Divider />
      {product.status === 'active' && (
        <Row gap="md">
          <IconTile name="star-outline" tone="amber" />
          <Column gap="none" grow>
            <Text variant="strong">{t('products.editor.featured')}</Text>
            <Text variant="caption">{t('products.editor.featuredHint')}</Text>
          </Column>
          <FeaturedToggle product={product} />
        </Row>
      )}
      <LinkRow
        icon="pricetags-outline"
        tone="orange"
        title={t('offers.title')}
        subtitle={t('products.editor.offersHint')}
        onPress={() => open('Offers', { productId })}
      />
      <LinkRow
        icon="layers-outline"
        tone="blue"
        title={t('products.editor.history')}
        subtitle={t('products.editor.historyHint')}
        onPress={() => open('Movements', { productId })}
      />
    </Card>
  );
}
