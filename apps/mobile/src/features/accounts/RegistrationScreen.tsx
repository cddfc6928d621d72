import { zodResolver } from '@hookform/resolvers/zod';
import { sellerApi, sellerProfile, type SellerProfile } from '@seller-console/domain/accounts';
import { getCalendars } from 'expo-localization';
import { useEffect, useRef, type ReactElement } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Divider, Notice, Row, Text } from '@/components';
import { showRefusal } from '@/components/fields';
import { OfflineBanner } from '@/components/OfflineBanner';
import { useAction } from '@/hooks/useAction';
import { reloadAccount, signOut } from '@/services/session';
import { useSession } from '@/services/session-store';
import { Invitations } from './Invitations';
import { ProfileFields, useCountryFacts } from './ProfileFields';
import { WelcomeFrame } from './WelcomeFrame';

const BLANK = {
  businessName: '',
  country: '',
  currency: '',
  categoryFocusId: null,
  contactName: '',
  phone: '',
};

/** The currency follows the country until the seller chooses one. */
function useSuggestedCurrency({ control, getValues, setValue }: UseFormReturn<SellerProfile>): void {
  const suggestion = useCountryFacts(control)?.currency;
  const applied = useRef('');
  useEffect(() => {
    if (!suggestion || getValues('currency') !== applied.current) return;
    applied.current = suggestion;
    setValue('currency', suggestion, { shouldValidate: true });
  }, [suggestion, getValues, setValue]);
}

export default function RegistrationScreen(): ReactElement {
  const { t } = useTranslation();
  const email = useSession((session) => session.account?.email ?? '');
  const form = useForm<SellerProfile>({
    resolver: zodResolver(sellerProfile),
    defaultValues: { ...BLANK, timeZone: getCalendars()[0].timeZone ?? '' },
  });
  useSuggestedCurrency(form);
  const register = useAction(sellerApi.create, {
    onSuccess: reloadAccount,
    onError: (error) => showRefusal(form, error),
  });
  return (
    <WelcomeFrame title={t('accounts.registration.title')}>
      <Text ink="muted">{t('accounts.registration.intro')}</Text>
      <Invitations email={email} />
      <Divider />
      <ProfileFields control={form.control} />
      <OfflineBanner />
      {Object.keys(form.formState.errors).length > 0 && <Notice message={t('accounts.profile.faults')} />}
      <Button
        kind="accent"
        label={t('accounts.registration.submit')}
        writes="anyone"
        busy={register.isPending}
        onPress={form.handleSubmit((body) => register.mutate({ body }))}
      />
      <Row>
        <Text variant="caption" grow>
          {t('accounts.registration.signedInAs', { email })}
        </Text>
        <Button kind="plain" label={t('accounts.signOut')} onPress={signOut} />
      </Row>
    </WelcomeFrame>
  );
}
