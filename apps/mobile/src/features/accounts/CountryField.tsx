import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Text } from '@/components';
import { COUNTRIES, SelectField } from '@/components/fields';
import { locateCountry } from '@/services/location';

interface CountryFieldProps {
  value: string;
  onChange(country: string): void;
  error?: string;
}

export function CountryField({ value, onChange, error }: CountryFieldProps): ReactElement {
  const { t } = useTranslation();
  const [search, setSearch] = useState<'running' | 'denied' | 'unknown'>();
  const choices = useRef(0);
  const choose = (country: string): void => {
    choices.current += 1;
    setSearch(undefined);
    onChange(country);
  };
  const locate = async (): Promise<void> => {
    setSearch('running');
    const before = choices.current;
    const fix = await locateCountry();
    // A country chosen by hand meanwhile stands.
    if (choices.current !== before) return;
    if ('country' in fix) choose(fix.country);
    else setSearch(fix.problem);
  };
  return (
    <Column gap="none">
      <SelectField
        label={t('accounts.profile.country')}
        options={COUNTRIES}
        value={value}
        onChange={choose}
        error={error}
      />
      <Button
        kind="plain"
        icon="locate-outline"
        label={t('accounts.profile.locate')}
        busy={search === 'running'}
        onPress={locate}
        style={{ alignSelf: 'flex-start' }}
      />
      {search && search !== 'running' && (
        <Text variant="caption" ink="amber" role="status">
          {t(`accounts.profile.${search}`)}
        </Text>
      )}
    </Column>
  );
}
