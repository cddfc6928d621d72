import { adjustmentReason, type StockPosition } from '@seller-console/domain/inventory';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Column, ends, Row, Text } from '@/components';
import { Chips, Segments } from '@/components/choices';
import { Bound, Field, QuantityField, TextField } from '@/components/fields';
import { useFormat } from '@/hooks/useFormat';
import { adjustmentMode, type AdjustmentMode } from './adjustment';
import { AdjustmentPreview } from './AdjustmentPreview';
import { StockPill } from './StockPill';
import type { Adjustment } from './useAdjustment';

export function AdjustmentFields({
  adjustment,
  position,
}: {
  adjustment: Adjustment;
  position: StockPosition;
}): ReactElement {
  const { t } = useTranslation();
  const { number } = useFormat();
  const { form, basis = position, save } = adjustment;
  const { control } = form;
  const [mode, quantity] = useWatch({ control, name: ['mode', 'quantity'] });

  function chooseMode(next: AdjustmentMode): void {
    form.setValue('mode', next);
    form.setValue('reason', next === 'add' ? 'restock' : 'correction');
    form.clearErrors();
  }
  const shelf = { onShelf: number(basis.onShelf), toShip: number(basis.toShip) };
  const { suggestedReorder } = position;
  const hints = {
    add:
      suggestedReorder > 0 ? t('inventory.sheet.suggested', { units: number(suggestedReorder) }) : undefined,
    remove: undefined,
    count: t(basis.toShip > 0 ? 'inventory.sheet.expectedWithOrders' : 'inventory.sheet.expected', shelf),
  };
  const modes = adjustmentMode.options.map((value) => ({
    value,
    label: t(`inventory.sheet.modes.${value}`),
  }));
  const reasons = adjustmentReason.options.map((value) => ({
    value,
    label: t(`inventory.reasons.${value}`),
  }));

  return (
    <>
      <Column gap="xxs">
        <Text variant="strong">{position.name}</Text>
        <Row style={ends.row}>
          <Text variant="caption" style={ends.words}>
            {position.sku}
          </Text>
          <StockPill item={position} />
        </Row>
      </Column>
      <Segments label={t('inventory.sheet.mode')} options={modes} value={mode} onChange={chooseMode} />
      <Bound control={control} name="quantity">
        {(field) => (
          <QuantityField
            // Mounted anew, so that the focus returns here after a choice of mode.
            key={mode}
            label={t(`inventory.sheet.quantity.${mode}`)}
            hint={hints[mode]}
            autoFocus
            onSubmitEditing={() => void save()}
            {...field}
          />
        )}
      </Bound>
      <AdjustmentPreview mode={mode} quantity={quantity} position={position} basis={basis} />
      <Bound control={control} name="reason">
        {({ value, onChange }) => (
          <Field label={t('inventory.sheet.reason')}>
            <Chips
              wrap
              label={t('inventory.sheet.reason')}
              options={reasons}
              value={value}
              onChange={onChange}
            />
          </Field>
        )}
      </Bound>
      <Bound control={control} name="note">
        {(field) => (
          <TextField label={t('inventory.sheet.note')} onSubmitEditing={() => void save()} {...field} />
        )}
      </Bound>
    </>
  );
}
