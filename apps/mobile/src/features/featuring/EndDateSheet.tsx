import { addDays, today, type LocalDate } from '@seller-console/domain';
import { featuringApi } from '@seller-console/domain/featuring';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet } from '@/components';
import { Chips } from '@/components/choices';
import { DateField } from '@/components/fields';
import { useAction } from '@/hooks/useAction';
import { messageOf } from '@/services/i18n';
import { useSeller } from '@/services/session-store';
import type { ShelfProduct } from './useShelf';

const PRESET_DAYS = [7, 14, 30];

export function EndDateSheet({ product, onClose }: { product: ShelfProduct; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const start = today(useSeller().timeZone);
  const [endsOn, setEndsOn] = useState(product.endsOn ?? '');
  const [error, setError] = useState<string>();
  const { mutate, isPending } = useAction(featuringApi.setEnd, {
    onSuccess: onClose,
    onError: (failure) => setError(messageOf(failure)),
  });
  const save = (date: LocalDate | null): void =>
    mutate({ params: { id: product.id }, body: { endsOn: date } });
  const choose = (date: LocalDate): void => {
    setEndsOn(date);
    setError(undefined);
  };
  const presets = PRESET_DAYS.map((count) => ({
    value: addDays(start, count),
    label: t('featuring.end.inDays', { count }),
  }));
  return (
    <Sheet
      visible
      title={t('featuring.end.title')}
      subtitle={product.name}
      onClose={onClose}
      footer={
        <>
          {product.endsOn && (
            <Button
              kind="outline"
              grow
              label={t('featuring.end.clear')}
              writes="owner"
              onPress={() => save(null)}
            />
          )}
          <Button
            grow
            label={t('common.save')}
            writes="owner"
            busy={isPending}
            onPress={() => (endsOn ? save(endsOn) : setError(t('featuring.end.missing')))}
          />
        </>
      }
    >
      <Chips wrap label={t('featuring.end.presets')} options={presets} value={endsOn} onChange={choose} />
      <DateField
        label={t('featuring.end.label')}
        hint={t('featuring.end.hint')}
        error={error}
        value={endsOn}
        onChange={choose}
      />
    </Sheet>
  );
}
