import type { StockPosition } from '@seller-console/domain/inventory';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Divider, Fact, Text } from '@/components';
import { radius, space } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useTheme } from '@/hooks/useTheme';
import { deltaOf, signed, type AdjustmentForm } from './adjustment';

interface PreviewProps extends Pick<AdjustmentForm, 'mode' | 'quantity'> {
  position: StockPosition;
  basis: StockPosition;
}

/** The sum that leads to the new stock, so that it can be checked before it is saved. */
export function AdjustmentPreview({ mode, quantity, position, basis }: PreviewProps): ReactElement {
  const { t } = useTranslation();
  const { number } = useFormat();
  const backgroundColor = useTheme().tones.navy.tint;
  const delta = deltaOf({ mode, quantity }, basis);
  const after = position.stock + delta;
  const meanwhile = position.stock - basis.stock;
  const ifTyped = (text: string): string => (Number.isNaN(quantity) ? t('inventory.none') : text);
  return (
    <Column
      gap="xs"
      aria-live="polite"
      style={{ backgroundColor, borderRadius: radius.tile, padding: space.md }}
    >
      {mode === 'count' ? (
        <>
          <Fact label={t('inventory.sheet.counted')} value={ifTyped(number(quantity))} />
          <Fact label={t('inventory.sheet.lessToShip')} value={signed(-basis.toShip, number)} />
          {meanwhile !== 0 && (
            <Fact label={t('inventory.sheet.meanwhile')} value={signed(meanwhile, number)} />
          )}
        </>
      ) : (
        <>
          <Fact label={t('inventory.sheet.now')} value={number(position.stock)} />
          <Fact label={t('inventory.sheet.change')} value={ifTyped(signed(delta, number))} />
        </>
      )}
      <Divider />
      <Fact
        total
        label={t('inventory.sheet.after')}
        value={ifTyped(number(after))}
        ink={after < 0 ? 'red' : undefined}
      />
      {mode === 'count' && Boolean(delta) && (
        <Text variant="caption" ink="body" align="right">
          {t(delta < 0 ? 'inventory.sheet.fewer' : 'inventory.sheet.more', {
            units: number(Math.abs(delta)),
          })}
        </Text>
      )}
    </Column>
  );
}
