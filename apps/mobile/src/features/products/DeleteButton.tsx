import { productApi, type Product } from '@seller-console/domain/products';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm, IconButton } from '@/components';
import { useAction } from '@/hooks/useAction';
import { toast } from '@/services/toast';

export function DeleteButton({ product, onRemoved }: { product: Product; onRemoved(): void }): ReactElement {
  const { t } = useTranslation();
  const { id, name } = product;
  const label = t('products.remove.action');
  const remove = useAction(productApi.remove, {
    onSuccess({ deleted }) {
      if (deleted) toast.success(t('products.remove.deleted', { name }));
      else
        toast.success(t('products.remove.archived', { name }), { detail: t('products.remove.archivedWhy') });
      onRemoved();
    },
  });

  async function ask(): Promise<void> {
    const question = { title: t('products.remove.title', { name }), message: t('products.remove.message') };
    if (await confirm({ ...question, confirmLabel: label, danger: true })) remove.mutate({ params: { id } });
  }

  return (
    <IconButton
      kind="header"
      icon="trash-outline"
      label={label}
      writes="owner"
      disabled={remove.isPending}
      onPress={ask}
    />
  );
}
