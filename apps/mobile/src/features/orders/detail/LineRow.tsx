import type { OrderLine } from '@seller-console/domain/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Text } from '@/components';
import { PictureLine } from '@/features/media';
import { useFormat } from '@/hooks/useFormat';

export function LineRow({ line }: { line: OrderLine }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <PictureLine wrap style={{ rowGap: 0 }} imageId={line.imageId} title={line.name} caption={line.sku}>
      <Column gap="none" align="flex-end" style={{ marginLeft: 'auto' }}>
        <Text variant="strong" ink="navy">
          {format.money(line.lineTotal)}
        </Text>
        <Text variant="caption" ink="body">
          {t('orders.detail.each', { qty: format.number(line.qty), price: format.money(line.unitPrice) })}
        </Text>
      </Column>
    </PictureLine>
  );
}
