import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Loaded, Notice, Sheet } from '@/components';
import { closeUnlessKept } from '@/components/sheet/closing';
import { AdjustmentFields } from './AdjustmentFields';
import { useAdjustment } from './useAdjustment';

function OpenSheet({ productId, onClose }: { productId: string; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const adjustment = useAdjustment(productId, onClose);
  const { form, position, basis, saving, save } = adjustment;
  const failure = form.formState.errors.root?.message;
  const counting = useWatch({ control: form.control, name: 'mode' }) === 'count';

  function close(): Promise<void> {
    const { quantity, note } = form.getValues();
    return closeUnlessKept(!Number.isNaN(quantity) || note !== '', onClose);
  }
  const ready = counting ? basis : position.data;
  const footer = (
    <Button grow label={t('common.save')} writes="owner" busy={saving} disabled={!ready} onPress={save} />
  );
  return (
    <Sheet visible title={t('inventory.sheet.title')} onClose={() => void close()} footer={footer}>
      <Loaded query={position}>
        {(data) => <AdjustmentFields adjustment={adjustment} position={data} />}
      </Loaded>
      {failure !== undefined && <Notice tone="red" icon="alert-circle-outline" message={failure} />}
    </Sheet>
  );
}

/** Adds to, takes from or counts one product's stock. It is closed while `productId` is null. */
export function AdjustStockSheet({
  productId,
  onClose,
}: {
  productId: string | null;
  onClose(): void;
}): ReactElement | null {
  return productId === null ? null : <OpenSheet key={productId} productId={productId} onClose={onClose} />;
}
