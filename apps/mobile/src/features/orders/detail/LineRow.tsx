import type { OrderLine } from '@seller-console/domain/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row, Text } from '@/components';
import { MediaImage } from '@/features/media';
import { useFormat } from '@/hooks/useFormat';

export function LineRow({ line }: { line: OrderLine }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row gap="md">
      <MediaImage id={line.imageId} size={44} />
      <Column gap="none" grow>
        <Text variant="strong" numberOfLines={2}>
          {line.name}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {line.sku}
        </Text>
      </Column>
      <Column gap="none" align="flex-end">
        <Text variant="strong" ink="navy">
          {format.money(line.lineTotal)}
        </Text>
        <Text variant="caption" ink="body">
          {t('orders.detail.each', { qty: format.number(line.qty), price: format.money(line.unitPrice) })}
        </Text>
      </Column>
    </Row>
  );
}
