import type { OrderLine } from '@seller-console/domain/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, ends, Row, Text } from '@/components';
import { MediaImage } from '@/features/media';
import { useFormat } from '@/hooks/useFormat';

const PICTURE = 48;
const styles = StyleSheet.create({
  facts: { minHeight: PICTURE, alignContent: 'center' },
  goods: { flexBasis: '55%' },
});

/** Goods are picked from this, so neither the name nor the SKU is ever cut short. */
export function LineRow({ line }: { line: OrderLine }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row gap="md" align="flex-start">
      <MediaImage id={line.imageId} size={PICTURE} />
      <Row grow align="flex-start" style={[ends.row, styles.facts]}>
        <Column gap="none" style={[ends.words, styles.goods]}>
          <Text variant="strong">{line.name}</Text>
          <Text variant="caption">{line.sku}</Text>
        </Column>
        <Column gap="none" align="flex-end" style={ends.figure}>
          <Text variant="strong" ink="navy">
            {format.money(line.lineTotal)}
          </Text>
          <Text variant="caption" ink="body" align="right">
            {t('orders.detail.each', { qty: format.number(line.qty), price: format.money(line.unitPrice) })}
          </Text>
        </Column>
      </Row>
    </Row>
  );
}
