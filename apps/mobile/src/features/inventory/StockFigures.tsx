import type { InventoryItem } from '@seller-console/domain/inventory';
import type { ReactElement } from 'react';
import { Column, Row, Text } from '@/components';
import { useStockFigures } from './useStockFigures';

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
