import type { Product, ProductStatus } from '@seller-console/domain/products';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill, Text } from '@/components';
import type { ToneName } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';

const STATUS_TONES: Record<ProductStatus, ToneName> = {
  draft: 'blue',
  active: 'green',
  paused: 'amber',
  archived: 'grey',
};

export function StatusPill({ status }: { status: ProductStatus }): ReactElement {
  const { t } = useTranslation();
  return <Pill label={t(`products.status.${status}`)} tone={STATUS_TONES[status]} />;
}

export function StockLevel({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation();
  const units = useFormat().number(product.stock);
  if (product.stock === 0) return <Pill label={t('products.stock.out')} tone="red" />;
  if (product.lowStock)
    return <Pill label={t('products.stock.low', { units })} tone="amber" icon="warning-outline" />;
  return (
    <Text variant="caption" ink="body">
      {t('products.stock.enough', { units })}
    </Text>
  );
}
