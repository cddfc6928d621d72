import { orderFilter } from '@seller-console/domain/orders';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '@/components';
import { COUNTRIES, DateField, SelectField } from '@/components/fields';
import { NO_NARROWING, type Narrowing } from './useOrderView';

interface FilterSheetProps {
  current: Narrowing;
  onApply(narrowing: Narrowing): void;
  onClose(): void;
}

export function FilterSheet({ current, onApply, onClose }: FilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const [from, setFrom] = useState(current.from ?? '');
  const [to, setTo] = useState(current.to ?? '');
  const [country, setCountry] = useState(current.country ?? '');
  const [tried, setTried] = useState(false);

  const faultIn = (day: string) =>
    orderFilter.shape.from.safeParse(day || undefined).error?.issues[0]?.message;
  const fromFault = faultIn(from);
  const toFault = faultIn(to) ?? (to && to < from ? t('orders.filter.backwards') : undefined);

  function finish(narrowing: Narrowing): void {
    onApply(narrowing);
    onClose();
  }
  function apply(): void {
    if (fromFault || toFault) setTried(true);
    else finish({ from: from || undefined, to: to || undefined, country: country || undefined });
  }

  return (
    <Sheet
      visible
      title={t('orders.filter.title')}
      onClose={onClose}
      footer={
        <>
          <Button grow kind="outline" label={t('orders.filter.clear')} onPress={() => finish(NO_NARROWING)} />
          <Button grow label={t('orders.filter.apply')} onPress={apply} />
        </>
      }
    >
      <DateField
        label={t('orders.filter.from')}
        value={from}
        onChange={setFrom}
        error={tried ? fromFault : undefined}
      />
      <DateField
        label={t('orders.filter.to')}
        value={to}
        onChange={setTo}
        error={tried ? toFault : undefined}
      />
      <SelectField
        label={t('orders.filter.country')}
        options={[{ value: '', label: t('orders.filter.anyCountry') }, ...COUNTRIES]}
        value={country}
        onChange={setCountry}
      />
    </Sheet>
  );
}
