import { Refusal } from '@seller-console/domain';
import { productAllows, productApi, type Product } from '@seller-console/domain/products';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Notice, Screen } from '@/components';
import { showRefusal } from '@/components/fields';
import { FooterButton } from '@/components/ScreenButtons';
import { SideBySide } from '@/components/SideBySide';
import { useAction } from '@/hooks/useAction';
import { keyOf } from '@/hooks/useApi';
import { useLayout } from '@/hooks/useLayout';
import { useIsOwner } from '@/hooks/usePermissions';
import { useUnsavedChanges } from '@/hooks/useUnsavedChanges';
import { open, useSetParams } from '@/services/navigation';
import { queryClient } from '@/services/query-cache';
import { toast } from '@/services/toast';
import { DeleteButton } from './DeleteButton';
import { DetailsCard, PhotosCard, PricingCard } from './EditorCards';
import type { FormValues } from './product-form';
import { SellingCard } from './SellingCard';
import { useProductForm } from './useProductForm';

const STATUS_CHANGES = ['publish', 'pause', 'restore'] as const;

/** Without a product, it makes one. A change of status saves the form first. */
export function ProductEditor({ product }: { product?: Product }): ReactElement {
  const { t } = useTranslation();
  const { desktop } = useLayout();
  const setParams = useSetParams<'ProductEditor'>();
  const { form, unsaved, stockDelta, store } = useProductForm(product);
  const [uploading, setUploading] = useState(false);
  const leaveUnasked = useUnsavedChanges(unsaved || uploading);
  const fields = { control: form.control, readOnly: !useIsOwner() };

  const status = product?.status ?? 'draft';
  const change = STATUS_CHANGES.find((action) => productAllows(status, action)) ?? 'publish';
  const changeStatus = useAction(productApi[change], {
    onSuccess: (changed) => toast.success(t(`products.editor.now.${changed.status}`)),
    onError: (error) =>
      toast.error(error, {
        detail: error instanceof Refusal ? t(`products.editor.stays.${status}`) : undefined,
      }),
  });

  // A field at fault may be scrolled out of sight.
  const pointAtFaults = (): void => toast.error(t('products.editor.invalid'));

  async function save(values: FormValues, withStatus: boolean): Promise<void> {
    const stored = await store(values).catch((error: unknown) => {
      showRefusal(form, error);
      if (error instanceof Refusal && Object.keys(error.fields ?? {}).some((name) => name in values))
        pointAtFaults();
    });
    if (!stored) return;
    const params = { id: stored.id };
    if (!withStatus) toast.success(t(status === 'draft' ? 'products.editor.now.draft' : 'common.saved'));
    const latest = withStatus ? await changeStatus.mutateAsync({ params }).catch(() => stored) : stored;
    if (product) return;
    queryClient.setQueryData(keyOf(productApi.get, { params }), latest);
    setParams(params);
  }

  const submit = (withStatus: boolean) => ({
    writes: 'owner' as const,
    disabled: uploading || form.formState.isSubmitting || (!withStatus && product !== undefined && !unsaved),
    onPress: form.handleSubmit((values) => save(values, withStatus), pointAtFaults),
  });
  const saveButton = {
    label: t(status === 'draft' ? 'products.editor.saveDraft' : 'common.save'),
    ...submit(false),
  };
  const statusButton = { label: t(`products.editor.${change}`), ...submit(true) };
  const [lesser, main] = change === 'publish' ? [saveButton, statusButton] : [statusButton, saveButton];
  // Keyed, so that a button never changes its meaning while it has the focus.
  const footer = (
    <>
      <FooterButton key={lesser.label} kind="outline" {...lesser} />
      <FooterButton key={main.label} {...main} />
    </>
  );

  function leave(): void {
    leaveUnasked();
    open('Products');
  }

  return (
    <Screen
      title={product?.name ?? t('products.editor.new')}
      subtitle={product?.sku}
      actions={
        product && productAllows(status, 'archive') && <DeleteButton product={product} onRemoved={leave} />
      }
      footer={footer}
    >
      {fields.readOnly && <Notice tone="blue" message={t('products.editor.ownerOnly')} />}
      <SideBySide>
        <Column grow={desktop}>
          <DetailsCard {...fields} />
          <PricingCard {...fields} stockDelta={stockDelta} stockNow={product?.stock ?? 0} />
        </Column>
        <Column grow={desktop}>
          <PhotosCard control={form.control} onBusyChange={setUploading} />
          {product && <SellingCard product={product} />}
        </Column>
      </SideBySide>
    </Screen>
  );
}
