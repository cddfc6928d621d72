import { featuringApi } from '@seller-console/domain/featuring';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/hooks/useAction';
import { toast } from '@/services/toast';
import { IN_TURN, showRefusedEdit } from './refusals';

/** Features several products together, or none of them, and says which it was. */
export function useFeatureProducts(): (productIds: string[]) => void {
  const { t } = useTranslation();
  const { mutate } = useAction(featuringApi.edit, {
    ...IN_TURN,
    onError: showRefusedEdit,
    onSuccess(_shelf, { body }) {
      if (body.action === 'add') toast.success(t('featuring.added', { count: body.productIds.length }));
    },
  });
  return (productIds) => mutate({ body: { action: 'add', productIds } });
}
