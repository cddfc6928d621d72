import type { Product, ProductFields } from '@seller-console/domain/products';

export type FormValues = Required<ProductFields>;
type FieldName = keyof FormValues;

export function blankValues(categoryId?: string | null): FormValues {
  const texts = { name: '', sku: '', description: '', unitPrice: '' };
  return { ...texts, categoryId: categoryId ?? '', imageIds: [], moq: 1, stock: 0, lowStockThreshold: 5 };
}

const FIELD_NAMES = Object.keys(blankValues()) as FieldName[];

function pick(values: FormValues, names: FieldName[]): Partial<FormValues> {
  return Object.fromEntries(names.map((name) => [name, values[name]]));
}

export function valuesOf(product: Product): FormValues {
  return pick(product, FIELD_NAMES) as FormValues;
}

/** The fields that the seller changed from `base`. */
export function editsIn(values: FormValues, base: FormValues): Partial<FormValues> {
  const changed = (name: FieldName): boolean => String(values[name]).trim() !== String(base[name]).trim();
  return pick(values, FIELD_NAMES.filter(changed));
}

/**
 * Brings in what changed on the server meanwhile, except in fields that are being edited. Those keep the base
 * that the seller saw, so a sale made while they typed a new stock is not undone by saving.
 */
export function catchUp(values: FormValues, base: FormValues, product: Product): Partial<FormValues> {
  const edits = editsIn(values, base);
  const moved = editsIn(valuesOf(product), base);
  return pick(
    product,
    FIELD_NAMES.filter((name) => name in moved && !(name in edits)),
  );
}
