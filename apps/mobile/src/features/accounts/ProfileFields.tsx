import { CURRENCY_CODES } from '@seller-console/domain';
import { placeApi, type CountryFacts, type SellerProfile } from '@seller-console/domain/accounts';
import { categoryApi } from '@seller-console/domain/products';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Bound, SelectField, TextField } from '@/components/fields';
import { useApi } from '@/hooks/useApi';
import { CountryField } from './CountryField';
import { TimeZoneField } from './TimeZoneField';

const CURRENCIES = CURRENCY_CODES.map((value) => ({ value, label: value }));

export function useCountryFacts(control: Control<SellerProfile>): CountryFacts | undefined {
  const code = useWatch({ control, name: 'country' });
  return useApi(placeApi.country, { params: { code } }, { enabled: code !== '' }).data;
}

/** The business's details, for Registration and Settings alike. */
export function ProfileFields(props: {
  control: Control<SellerProfile>;
  currencyFixed?: boolean;
}): ReactElement {
  const { control, currencyFixed } = props;
  const { t } = useTranslation();
  const nearby = useCountryFacts(control)?.timeZones;
  const categories = useApi(categoryApi.list, {}).data?.items ?? [];
  const focuses = [
    { value: null, label: t('accounts.profile.noFocus') },
    ...categories.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <>
      <Bound control={control} name="businessName">
        {(field) => (
          <TextField
            label={t('accounts.profile.businessName')}
            autoCapitalize="words"
            autoComplete="organization"
            {...field}
          />
        )}
      </Bound>
      <Bound control={control} name="country">
        {(field) => <CountryField {...field} />}
      </Bound>
      <Bound control={control} name="currency">
        {(field) => (
          <SelectField
            label={t('accounts.profile.currency')}
            hint={t(currencyFixed ? 'accounts.profile.currencyFixed' : 'accounts.profile.currencyHint')}
            options={CURRENCIES}
            disabled={currencyFixed}
            {...field}
          />
        )}
      </Bound>
      <Bound control={control} name="timeZone">
        {(field) => <TimeZoneField nearby={nearby} {...field} />}
      </Bound>
      <Bound control={control} name="categoryFocusId">
        {(field) => (
          <SelectField<string | null>
            label={t('accounts.profile.categoryFocus')}
            options={focuses}
            {...field}
          />
        )}
      </Bound>
      <Bound control={control} name="contactName">
        {(field) => (
          <TextField
            label={t('accounts.profile.contactName')}
            autoCapitalize="words"
            autoComplete="name"
            {...field}
          />
        )}
      </Bound>
      <Bound control={control} name="phone">
        {(field) => (
          <TextField label={t('accounts.profile.phone')} inputMode="tel" autoComplete="tel" {...field} />
        )}
      </Bound>
    </>
  );
}
