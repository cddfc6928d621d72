import type { InventoryItem } from '@seller-console/domain/inventory';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row, Text } from '@/components';
import { STOCK_FIGURES, useStockFigures } from './useStockFigures';

/** Equal columns, so that the figures line up from row to row. A long one takes the room that it needs. */
export function StockFigures({ item }: { item: InventoryItem }): ReactElement {
  return (
    <Row wrap gap="xs">
      {useStockFigures(item).map(({ label, value, ink }) => (
        <Column key={label} gap="none" accessible style={{ flexGrow: 1, minWidth: '22%' }}>
          <Text variant="caption">{label}</Text>
          <Text variant="heading" ink={ink}>
            {value}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

/** The figures as a table's cells. A screen reader hears each with its heading. */
export function StockCells({ item }: { item: InventoryItem }): ReactElement {
  const figures = useStockFigures(item);
  return (
    <Row
      grow
      accessible
      role="img"
      aria-label={figures.map(({ label, value }) => `${label} ${value}`).join(', ')}
    >
      {figures.map(({ label, value, ink }) => (
        <Text key={label} variant="heading" ink={ink} align="right" grow>
          {value}
        </Text>
      ))}
    </Row>
  );
}

export function StockHeadings(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row grow>
      {STOCK_FIGURES.map((name) => (
        <Text key={name} variant="label" ink="muted" align="right" grow>
          {t(`inventory.${name}`)}
        </Text>
      ))}
    </Row>
  );
}
