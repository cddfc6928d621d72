import { zodResolver } from '@hookform/resolvers/zod';
import { Refusal } from '@seller-console/domain';
import {
  inventoryApi,
  movementApi,
  type StockMovement,
  type StockPosition,
} from '@seller-console/domain/inventory';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/hooks/useAction';
import { useApi } from '@/hooks/useApi';
import { useFormat } from '@/hooks/useFormat';
import { messageOf } from '@/services/i18n';
import { toast } from '@/services/toast';
import { adjustmentForm, deltaOf, type AdjustmentForm } from './adjustment';

export interface Adjustment {
  form: UseFormReturn<AdjustmentForm>;
  position: UseQueryResult<StockPosition>;
  /** What a count is compared with. Unlike `position`, it stays still while orders come and go. */
  basis: StockPosition | undefined;
  saving: boolean;
  save(): Promise<void>;
}

const startCounting = (): { since: number } => ({ since: Date.now() });

export function useAdjustment(productId: string, onSaved: () => void): Adjustment {
  const { t } = useTranslation();
  const format = useFormat();
  const params = { id: productId };
  const position = useApi(inventoryApi.get, { params });
  const form = useForm<AdjustmentForm>({
    resolver: zodResolver(adjustmentForm),
    defaultValues: { mode: 'add', quantity: NaN, reason: 'restock', note: '' },
  });

  // The first answer since the counting began: a cached one may be from before the latest shipments.
  const [{ since, basis }, setCounting] = useState<{ since: number; basis?: StockPosition }>(startCounting);
  const { refetch } = position;
  useEffect(() => void refetch({ cancelRefetch: false }), [refetch, since]);
  if (!basis && position.data && position.dataUpdatedAt >= since)
    setCounting({ since, basis: position.data });

  function onError(error: Error): void {
    if (error instanceof Refusal && error.code === 'stock_adjusted') setCounting(startCounting());
    const aboutQuantity = error instanceof Refusal && (error.status === 400 || error.status === 409);
    form.setError(aboutQuantity ? 'quantity' : 'root', { message: messageOf(error) });
  }
  function onSuccess({ stockAfter }: StockMovement): void {
    toast.success(
      t('inventory.sheet.saved', { name: position.data?.name ?? '', stock: format.number(stockAfter) }),
    );
    onSaved();
  }
  const move = useAction(movementApi.create, { onError, onSuccess });
  const count = useAction(movementApi.count, { onError, onSuccess });
  const saving = move.isPending || count.isPending;

  const submit = form.handleSubmit(({ mode, quantity, ...cause }) => {
    if (!position.data || saving) return;
    if (mode !== 'count') {
      const delta = deltaOf({ mode, quantity }, position.data);
      if (position.data.stock + delta >= 0) return move.mutate({ params, body: { delta, ...cause } });
      const message = t('inventory.sheet.onlyLeft', { stock: format.number(position.data.stock) });
      return form.setError('quantity', { message });
    }
    if (!basis) return;
    const { onShelf, revision } = basis;
    count.mutate({ params, body: { counted: quantity, basis: { onShelf, revision }, ...cause } });
  });
  return { form, position, basis, saving, save: () => submit() };
}
