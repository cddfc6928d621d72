import type { InventoryItem } from '@seller-console/domain/inventory';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '@/components';

/** The one thing worth saying about a product's stock, if there is any. */
export function StockPill({ item }: { item: InventoryItem }): ReactElement | null {
  const { t } = useTranslation();
  const { status, stock, lowStock } = item;
  if (status === 'draft' || status === 'archived')
    return <Pill tone="grey" label={t(`inventory.status.${status}`)} />;
  if (stock === 0) return <Pill tone="red" label={t('inventory.out')} />;
  if (lowStock) return <Pill tone="amber" label={t('inventory.low')} />;
  return status === 'paused' ? <Pill tone="grey" label={t('inventory.status.paused')} /> : null;
}
