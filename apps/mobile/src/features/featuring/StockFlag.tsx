import type { Product } from '@seller-console/domain/products';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components';
import { useFormat } from '@/hooks/useFormat';

export function StockFlag({
  product,
}: {
  product: Pick<Product, 'stock' | 'lowStock'>;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (product.stock === 0) return <Pill tone="red" label={t('featuring.out')} />;
  if (!product.lowStock) return null;
  return <Pill tone="amber" label={t('featuring.low', { stock: format.number(product.stock) })} />;
}
