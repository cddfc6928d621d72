import { Refusal } from '@seller-console/domain';
import type { ShelfEdit } from '@seller-console/domain/featuring';
import { t } from 'i18next';
import { open } from '@/services/navigation';
import { toast } from '@/services/toast';

/** One device's edits reach the server in the order in which they were made. */
export const IN_TURN = { scope: { id: 'shelf' } };

/** Shows the server's message, and offers a swap to a single product that found the shelf full. */
export function showRefusedEdit(error: Error, { body }: { body: ShelfEdit }): void {
  const full = error instanceof Refusal && error.code === 'shelf_full';
  const add = full && body.action === 'add' && body.productIds.length === 1 && body.productIds[0];
  const action = add
    ? { label: t('featuring.swap.action'), onPress: () => open('Featured', { add }) }
    : undefined;
  toast.error(error, { action });
}
