import { applyShelfEdit, featuringApi } from '@seller-console/domain/featuring';
import type { FeaturedProduct, ShelfEdit } from '@seller-console/domain/featuring';
import type { Product } from '@seller-console/domain/products';
import { useState } from 'react';
import { useAction } from '@/hooks/useAction';
import { keyOf, useApi } from '@/hooks/useApi';
import { haptics } from '@/services/haptics';
import { queryClient } from '@/services/query-cache';
import { IN_TURN, showRefusedEdit } from './refusals';

export type ShelfProduct = Product & Partial<Pick<FeaturedProduct, 'endsOn'>>;

interface PendingEdit {
  body: ShelfEdit;
  newcomer?: ShelfProduct;
}

export interface Shelf {
  /** Undefined until it has loaded. */
  data: ShelfProduct[] | undefined;
  error: Error | null;
  refetch(): unknown;
  /** `newcomer` is the product that the edit brings onto the shelf. Resolves to whether it was stored. */
  edit(body: ShelfEdit, newcomer?: ShelfProduct): Promise<boolean>;
}

function withEdits(stored: ShelfProduct[], pending: PendingEdit[]): ShelfProduct[] {
  const known = [...stored, ...pending.flatMap(({ newcomer }) => newcomer ?? [])];
  const order = pending.reduce(
    (ids, { body }) => applyShelfEdit(ids, body),
    stored.map(({ id }) => id),
  );
  return order.flatMap((id) => known.find((product) => product.id === id) ?? []);
}

/** The server's shelf with this device's unanswered edits laid over it, so a refused one simply falls away. */
export function useShelf(): Shelf {
  const { data, error, refetch } = useApi(featuringApi.list, {});
  const [pending, setPending] = useState<PendingEdit[]>([]);
  const { mutateAsync } = useAction(featuringApi.edit, {
    ...IN_TURN,
    onError: showRefusedEdit,
    onSuccess: (shelf) => void queryClient.setQueryData(keyOf(featuringApi.list), shelf),
  });

  async function edit(body: ShelfEdit, newcomer?: ShelfProduct): Promise<boolean> {
    const entry = { body, newcomer };
    haptics.tick();
    setPending((edits) => [...edits, entry]);
    const stored = await mutateAsync({ body }).then(Boolean, () => false);
    setPending((edits) => edits.filter((other) => other !== entry));
    return stored;
  }

  return { data: data && withEdits(data.items, pending), error, refetch, edit };
}
