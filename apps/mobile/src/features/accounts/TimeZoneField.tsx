import { placeApi } from '@seller-console/domain/accounts';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column } from '@/components';
import { SelectField } from '@/components/fields';
import { useApi } from '@/hooks/useApi';

interface TimeZoneFieldProps {
  value: string;
  onChange(timeZone: string): void;
  error?: string;
  /** The zones of the chosen country, the main one first. */
  nearby: string[] | undefined;
}

const readable = (zone: string): string => zone.replaceAll('_', ' ');

export function TimeZoneField({ nearby, ...field }: TimeZoneFieldProps): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = field;
  const zones = useApi(placeApi.timeZones, {}).data?.items;
  const offsets = useMemo(() => new Map(zones?.map(({ name, offset }) => [name, offset])), [zones]);
  const options = useMemo(
    () =>
      [...new Set([value, ...(nearby ?? []), ...offsets.keys()])].filter(Boolean).map((zone) => {
        const [name, offset] = [readable(zone), offsets.get(zone)];
        return { value: zone, label: offset ? t('accounts.profile.zone', { name, offset }) : name };
      }),
    [value, nearby, offsets, t],
  );
  // Offered, never applied: the owner may well work far from where the business is registered.
  const suggestion = nearby?.some((zone) => offsets.get(zone) === offsets.get(value))
    ? undefined
    : nearby?.[0];
  return (
    <Column gap="none">
      <SelectField
        label={t('accounts.profile.timeZone')}
        hint={t('accounts.profile.timeZoneHint')}
        options={options}
        {...field}
      />
      {suggestion && (
        <Button
          kind="plain"
          icon="time-outline"
          label={t('accounts.profile.useZone', { name: readable(suggestion) })}
          onPress={() => onChange(suggestion)}
          style={{ alignSelf: 'flex-start' }}
        />
      )}
    </Column>
  );
}
