import type { InventoryItem } from '@seller-console/domain/inventory';
import { REORDER_WITHIN_DAYS } from '@seller-console/domain/inventory';
import { useTranslation } from 'react-i18next';
import type { Ink } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';

export const STOCK_FIGURES = ['inStock', 'needed', 'daysLeft', 'reorder'] as const;

export interface StockFigure {
  label: string;
  value: string;
  ink: Ink;
}

const DAYS_IN_A_YEAR = 365;

/** A product's four figures, each coloured when it calls for action. */
export function useStockFigures(item: InventoryItem): StockFigure[] {
  const { t } = useTranslation();
  const { number } = useFormat();
  const { stock, lowStock, demand, daysLeft, suggestedReorder, status } = item;
  const onSale = status === 'active' || status === 'paused';
  const none = { value: t('inventory.none'), ink: 'muted' } as const;
  const figures: Record<(typeof STOCK_FIGURES)[number], Omit<StockFigure, 'label'>> = {
    inStock: { value: number(stock), ink: !onSale || !lowStock ? 'navy' : stock === 0 ? 'red' : 'amber' },
    needed: demand === 0 ? none : { value: number(demand), ink: demand > stock ? 'red' : 'strong' },
    daysLeft:
      daysLeft === null
        ? none
        : {
            value: daysLeft > DAYS_IN_A_YEAR ? t('inventory.overAYear') : number(daysLeft),
            ink: daysLeft === 0 ? 'red' : daysLeft <= REORDER_WITHIN_DAYS ? 'amber' : 'strong',
          },
    reorder: suggestedReorder === 0 || !onSale ? none : { value: number(suggestedReorder), ink: 'strong' },
  };
  return STOCK_FIGURES.map((name) => ({ label: t(`inventory.${name}`), ...figures[name] }));
}
