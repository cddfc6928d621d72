import { zodResolver } from '@hookform/resolvers/zod';
import { movementApi } from '@seller-console/domain/inventory';
import { productApi, productFields, type Product } from '@seller-console/domain/products';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/hooks/useAction';
import { useSeller } from '@/services/session-store';
import { blankValues, catchUp, editsIn, valuesOf, type FormValues } from './product-form';

export interface ProductForm {
  form: UseFormReturn<FormValues>;
  unsaved: boolean;
  /** What saving would add to the stock of an existing product. */
  stockDelta: number;
  /** Creates the product or sends what changed. Throws if refused. */
  store(values: FormValues): Promise<Product>;
}

const resolver = zodResolver(productFields.required());
const reportedByCaller = { onError: () => undefined };

export function useProductForm(product: Product | undefined): ProductForm {
  const { t } = useTranslation();
  const { categoryFocusId } = useSeller();
  const [base, setBase] = useState(() => (product ? valuesOf(product) : blankValues(categoryFocusId)));
  const form = useForm<FormValues>({ resolver, defaultValues: base });
  const typed = useWatch({ control: form.control }) as FormValues;
  const create = useAction(productApi.create, reportedByCaller);
  const update = useAction(productApi.update, reportedByCaller);
  const move = useAction(movementApi.create, reportedByCaller);

  function follow(latest: Product, from: FormValues): FormValues {
    const news = catchUp(form.getValues(), from, latest);
    for (const [name, value] of Object.entries(news)) form.setValue(name as keyof FormValues, value);
    const next = { ...from, ...news };
    setBase(next);
    return next;
  }

  const onServerChange = useEffectEvent((latest: Product) => void follow(latest, base));
  useEffect(() => product && onServerChange(product), [product]);

  async function store(values: FormValues): Promise<Product> {
    if (!product) return create.mutateAsync({ body: values });
    const params = { id: product.id };
    const { stock = base.stock, ...body } = editsIn(values, base);
    let [stored, agreed] = [product, base];
    if (Object.keys(body).length > 0) {
      stored = await update.mutateAsync({ params, body });
      agreed = follow(stored, { ...base, ...body });
    }
    if (stock !== base.stock) {
      const delta = stock - base.stock;
      const reason = delta > 0 ? 'restock' : 'correction';
      const movement = await move.mutateAsync({
        params,
        body: { delta, reason, note: t('products.editor.stockNote') },
      });
      stored = { ...stored, stock: movement.stockAfter };
      follow(stored, { ...agreed, stock });
    }
    return stored;
  }

  const unsaved = Object.keys(editsIn(typed, base)).length > 0;
  return { form, unsaved, stockDelta: (product && typed.stock - base.stock) || 0, store };
}
