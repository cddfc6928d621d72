import { zodResolver } from '@hookform/resolvers/zod';
import { sellerApi, sellerProfile, type SellerProfile } from '@seller-console/domain/accounts';
import { productApi } from '@seller-console/domain/products';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, Screen } from '@/components';
import { showRefusal } from '@/components/fields';
import { FooterButton } from '@/components/ScreenButtons';
import { ProfileFields } from '@/features/accounts';
import { useAction } from '@/hooks/useAction';
import { useApi } from '@/hooks/useApi';
import { useUnsavedChanges } from '@/hooks/useUnsavedChanges';
import { reloadAccount } from '@/services/session';
import { useSeller } from '@/services/session-store';
import { toast } from '@/services/toast';

export default function BusinessProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useForm<SellerProfile>({
    resolver: zodResolver(sellerProfile),
    values: useSeller(),
    resetOptions: { keepDirtyValues: true },
  });
  const { isDirty, dirtyFields } = form.formState;
  useUnsavedChanges(isDirty);
  const counts = useApi(productApi.counts, {}).data;
  const save = useAction(sellerApi.update, {
    onError: (error) => showRefusal(form, error),
    async onSuccess(seller) {
      form.reset(seller, { keepDirtyValues: false });
      toast.success(t('settings.profile.saved'));
      await reloadAccount();
    },
  });
  // Only what was edited is sent, so a change made on another device meanwhile is not undone.
  const submit = form.handleSubmit((profile) =>
    save.mutate({
      body: Object.fromEntries(Object.entries(profile).filter(([name]) => name in dirtyFields)),
    }),
  );
  return (
    <Screen
      title={t('settings.profile.title')}
      body="form"
      footer={
        <FooterButton
          label={t('common.save')}
          writes="owner"
          disabled={!isDirty}
          busy={save.isPending}
          onPress={submit}
        />
      }
    >
      <Card>
        <ProfileFields control={form.control} currencyFixed={Object.values(counts ?? {}).some(Boolean)} />
      </Card>
    </Screen>
  );
}
