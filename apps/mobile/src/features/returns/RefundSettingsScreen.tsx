import { zodResolver } from '@hookform/resolvers/zod';
import { currencyScale, formatAmount, scaleDecimal, WHOLE } from '@seller-console/domain';
import {
  refundCap,
  refundSettingsApi,
  refundSettingsFields,
  type RefundSettings,
} from '@seller-console/domain/returns';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { Card, Missing, Notice, Screen } from '@/components';
import { Toggle } from '@/components/choices';
import { AmountField, Bound, QuantityField, showRefusal } from '@/components/fields';
import { FooterButton } from '@/components/ScreenButtons';
import { useAction } from '@/hooks/useAction';
import { useApi } from '@/hooks/useApi';
import { useFormat } from '@/hooks/useFormat';
import { useUnsavedChanges } from '@/hooks/useUnsavedChanges';
import { useIsOwner } from '@/hooks/usePermissions';
import { useSeller } from '@/services/session-store';
import { toast } from '@/services/toast';

/** The percentage is checked on saving, and only while the fee is on. */
const settingsForm = refundSettingsFields.extend({ chargesFee: z.boolean(), restockingFeePct: z.string() });

function toForm(settings: RefundSettings): z.input<typeof settingsForm> {
  const { returnWindowDays, requireReturnBeforeRefund, restockingFeePct } = settings;
  const chargesFee = restockingFeePct !== '0';
  return {
    returnWindowDays,
    requireReturnBeforeRefund,
    chargesFee,
    restockingFeePct: chargesFee ? restockingFeePct : '',
  };
}

function feeRateOf(percent: string): number | null {
  const rate = scaleDecimal(percent, 2);
  return rate !== null && rate > 0 && rate <= WHOLE ? rate : null;
}

function SettingsForm({ settings }: { settings: RefundSettings }): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { currency } = useSeller();
  const owner = useIsOwner();
  const form = useForm({
    resolver: zodResolver(settingsForm),
    values: toForm(settings),
    resetOptions: { keepDirtyValues: true },
  });
  useUnsavedChanges(form.formState.isDirty);
  const update = useAction(refundSettingsApi.update, {
    onSuccess(saved) {
      form.reset(toForm(saved), { keepDirtyValues: false });
      toast.success(t('common.saved'));
    },
    onError: (error) => showRefusal(form, error),
  });
  const save = form.handleSubmit(({ chargesFee, ...fields }) => {
    if (chargesFee && feeRateOf(fields.restockingFeePct) === null) {
      return form.setError('restockingFeePct', { message: t('returns.settings.percentRange') });
    }
    update.mutate({ body: { ...fields, restockingFeePct: chargesFee ? fields.restockingFeePct : '0' } });
  });

  function example(percent: string): string {
    const goods = { value: 100 * 10 ** currencyScale(currency), earlier: 0 };
    const { max } = refundCap(goods, goods, feeRateOf(percent) ?? 0);
    return t('returns.settings.example', { value: money('100'), max: money(formatAmount(max, currency)) });
  }

  const footer = (
    <FooterButton
      writes="owner"
      label={t('common.save')}
      disabled={!form.formState.isDirty}
      busy={update.isPending}
      onPress={save}
    />
  );
  return (
    <Screen title={t('returns.settings.title')} body="form" footer={footer}>
      {!owner && <Notice message={t('returns.settings.ownerOnly')} />}
      <Card title={t('returns.settings.returns')} icon="arrow-undo-outline" tone="red">
        <Bound control={form.control} name="returnWindowDays">
          {(field) => (
            <QuantityField
              label={t('returns.settings.window')}
              hint={t('returns.settings.windowHint')}
              readOnly={!owner}
              {...field}
            />
          )}
        </Bound>
      </Card>
      <Card title={t('returns.settings.refunds')} icon="cash-outline" tone="green">
        <Bound control={form.control} name="requireReturnBeforeRefund">
          {(field) => (
            <Toggle
              writes="owner"
              label={t('returns.settings.requireReturn')}
              hint={t('returns.settings.requireReturnHint')}
              {...field}
            />
          )}
        </Bound>
        <Bound control={form.control} name="chargesFee">
          {(field) => (
            <Toggle
              writes="owner"
              label={t('returns.settings.fee')}
              hint={t('returns.settings.feeHint')}
              {...field}
            />
          )}
        </Bound>
        {form.watch('chargesFee') && (
          <Bound control={form.control} name="restockingFeePct">
            {(field) => (
              <AmountField
                scale={2}
                label={t('returns.settings.percent')}
                hint={example(field.value)}
                readOnly={!owner}
                {...field}
              />
            )}
          </Bound>
        )}
      </Card>
    </Screen>
  );
}

export default function RefundSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const settings = useApi(refundSettingsApi.get, {});
  if (settings.data) return <SettingsForm settings={settings.data} />;
  return (
    <Screen title={t('returns.settings.title')} body="form">
      <Missing query={settings} />
    </Screen>
  );
}
