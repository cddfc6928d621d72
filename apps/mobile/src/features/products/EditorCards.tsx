import { categoryApi, MAX_PRODUCT_IMAGES } from '@seller-console/domain/products';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Card, Row } from '@/components';
import { AmountField, Bound, QuantityField, SelectField, TextField } from '@/components/fields';
import { PhotoField } from '@/features/media';
import { useApi } from '@/hooks/useApi';
import { useFormat } from '@/hooks/useFormat';
import { useSeller } from '@/services/session-store';
import type { FormValues } from './product-form';

interface CardProps {
  control: Control<FormValues>;
  readOnly: boolean;
}

export function DetailsCard({ control, readOnly }: CardProps): ReactElement {
  const { t } = useTranslation();
  const categories = useApi(categoryApi.list, {}).data?.items ?? [];
  const options = categories.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <Card title={t('products.editor.details')} icon="pricetag-outline" tone="purple">
      <Bound control={control} name="name">
        {(field) => <TextField label={t('products.editor.name')} readOnly={readOnly} {...field} />}
      </Bound>
      <Row wrap gap="md" align="flex-start">
        <Bound control={control} name="sku">
          {(field) => (
            <TextField
              grow
              label={t('products.editor.sku')}
              autoCapitalize="none"
              autoCorrect={false}
              readOnly={readOnly}
              {...field}
            />
          )}
        </Bound>
        <Bound control={control} name="categoryId">
          {(field) => (
            <SelectField
              grow
              label={t('products.editor.category')}
              options={options}
              disabled={readOnly}
              {...field}
            />
          )}
        </Bound>
      </Row>
      <Bound control={control} name="description">
        {(field) => (
          <TextField multiline label={t('products.editor.description')} readOnly={readOnly} {...field} />
        )}
      </Bound>
    </Card>
  );
}

export function PricingCard({
  control,
  readOnly,
  stockDelta,
  stockNow,
}: CardProps & { stockDelta: number; stockNow: number }): ReactElement {
  const { t } = useTranslation();
  const { currency } = useSeller();
  const { number } = useFormat();
  // The stock may have moved since the typing began, so the result can differ from what was typed.
  const figures = { units: number(Math.abs(stockDelta)), stock: number(stockNow + stockDelta) };
  const stockHint =
    stockDelta === 0
      ? undefined
      : t(stockDelta > 0 ? 'products.editor.stockAdds' : 'products.editor.stockRemoves', figures);
  const quantity = (name: 'moq' | 'stock' | 'lowStockThreshold', hint?: string): ReactElement => (
    <Bound control={control} name={name}>
      {(field) => (
        <QuantityField grow label={t(`products.editor.${name}`)} hint={hint} readOnly={readOnly} {...field} />
      )}
    </Bound>
  );
  return (
    <Card title={t('products.editor.pricing')} icon="cash-outline" tone="blue">
      <Row wrap gap="md" align="flex-start">
        <Bound control={control} name="unitPrice">
          {(field) => (
            <AmountField
              grow
              label={t('products.editor.unitPrice', { currency })}
              readOnly={readOnly}
              {...field}
            />
          )}
        </Bound>
        {quantity('moq')}
      </Row>
      <Row wrap gap="md" align="flex-start">
        {quantity('stock', stockHint)}
        {quantity('lowStockThreshold')}
      </Row>
    </Card>
  );
}

export function PhotosCard(
  props: Pick<CardProps, 'control'> & { onBusyChange(uploading: boolean): void },
): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Bound control={props.control} name="imageIds">
        {(field) => (
          <PhotoField
            label={t('products.editor.photos')}
            hint={t('products.editor.photosHint')}
            max={MAX_PRODUCT_IMAGES}
            writes="owner"
            onBusyChange={props.onBusyChange}
            {...field}
          />
        )}
      </Bound>
    </Card>
  );
}
