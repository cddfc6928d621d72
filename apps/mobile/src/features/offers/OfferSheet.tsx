import { zodResolver } from '@hookform/resolvers/zod';
import { addDays, formatAmount, today, toMinor } from '@seller-console/domain';
import {
  discountedPrice,
  offerApi,
  offerFields,
  offerType,
  parseDiscount,
  type OfferFields,
} from '@seller-console/domain/offers';
import type { Product } from '@seller-console/domain/products';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Column, Fact, Row, Sheet } from '@/components';
import { Chips } from '@/components/choices';
import { AmountField, Bound, DateField, QuantityField, showRefusal } from '@/components/fields';
import { closeUnlessKept } from '@/components/sheet/closing';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { useSeller } from '@/services/session-store';
import { toast } from '@/services/toast';

const wholeDate = { minWidth: 150 };

const USUAL_DAYS = 30;
const resolver = zodResolver(offerFields);

export function OfferSheet({ product, onClose }: { product: Product; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { currency, timeZone } = useSeller();
  const startsAt = today(timeZone);
  const form = useForm<OfferFields>({
    resolver,
    defaultValues: {
      type: 'percent',
      value: '',
      minQty: product.moq,
      startsAt,
      endsAt: addDays(startsAt, USUAL_DAYS),
    },
  });
  const {
    control,
    formState: { isDirty },
  } = form;
  const [type, value] = useWatch({ control, name: ['type', 'value'] });
  const create = useAction(offerApi.create, {
    onError: (error) => showRefusal(form, error),
    onSuccess() {
      toast.success(t('offers.created'));
      onClose();
    },
  });

  /** Null until the discount is one that the server would take. Saving then gives the reason. */
  function priceWithOffer(): string | null {
    const listPrice = toMinor(product.unitPrice, currency);
    try {
      return formatAmount(
        discountedPrice(listPrice, parseDiscount(type, value, listPrice, currency)),
        currency,
      );
    } catch {
      return null;
    }
  }

  const offerPrice = priceWithOffer();
  const save = form.handleSubmit((body) => create.mutate({ params: { id: product.id }, body }));

  return (
    <Sheet
      visible
      title={t('offers.new')}
      onClose={() => closeUnlessKept(isDirty, onClose)}
      footer={<Button grow label={t('offers.save')} writes="owner" busy={create.isPending} onPress={save} />}
    >
      <Chips
        wrap
        label={t('offers.type')}
        options={offerType.options.map((option) => ({ value: option, label: t(`offers.types.${option}`) }))}
        value={type}
        onChange={(next) =>
          next !== type &&
          form.reset({ ...form.getValues(), type: next, value: '' }, { keepDefaultValues: true })
        }
      />
      <Row wrap gap="md" align="flex-start">
        <Bound control={control} name="value">
          {(field) => (
            <AmountField
              grow
              key={type}
              label={t(`offers.value.${type}`, { currency })}
              scale={type === 'percent' ? 2 : undefined}
              {...field}
            />
          )}
        </Bound>
        <Bound control={control} name="minQty">
          {(field) => <QuantityField grow label={t('offers.minQty')} {...field} />}
        </Bound>
      </Row>
      <Row wrap gap="md" align="flex-start">
        <Bound control={control} name="startsAt">
          {(field) => (
            <Column grow style={wholeDate}>
              <DateField label={t('offers.startsAt')} {...field} />
            </Column>
          )}
        </Bound>
        <Bound control={control} name="endsAt">
          {(field) => (
            <Column grow style={wholeDate}>
              <DateField label={t('offers.endsAt')} hint={t('offers.endsAtHint')} {...field} />
            </Column>
          )}
        </Bound>
      </Row>
      <Fact label={t('offers.listPrice')} value={format.money(product.unitPrice)} />
      <Fact
        total
        label={t('offers.offerPrice')}
        value={offerPrice === null ? '–' : format.money(offerPrice)}
      />
    </Sheet>
  );
}
