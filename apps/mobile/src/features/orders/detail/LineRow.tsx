import type { OrderLine } from '@seller-console/domain/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, ends, Row, Text } from '@/components';
import { MediaImage } from '@/features/media';
import { useFormat } from '@/hooks/useFormat';

const styles = StyleSheet.create({ name: { flexBasis: '55%' }, sku: { flexBasis: 'auto' } });

/** Goods are picked from this, so neither the name nor the SKU is ever cut short. */
export function LineRow({ line }: { line: OrderLine }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row gap="md">
      <MediaImage id={line.imageId} size={48} />
      <Column gap="none" grow>
        <Row align="flex-start" style={ends.row}>
          <Text variant="strong" style={[ends.words, styles.name]}>
            {line.name}
          </Text>
          <Text variant="strong" ink="navy" style={ends.figure}>
            {format.money(line.lineTotal)}
          </Text>
        </Row>
        <Row align="flex-start" style={ends.row}>
          <Text variant="caption" style={[ends.words, styles.sku]}>
            {line.sku}
          </Text>
          <Text variant="caption" ink="body" align="right" style={ends.figure}>
            {t('orders.detail.each', { qty: format.number(line.qty), price: format.money(line.unitPrice) })}
          </Text>
        </Row>
      </Column>
    </Row>
  );
}
