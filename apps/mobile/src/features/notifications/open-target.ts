import type { NotificationKind } from '@seller-console/domain/notifications';
import { open } from '@/services/navigation';
import type { AlertTarget } from '@/services/push';

const OPENERS: Record<NotificationKind, { one(id: string): void; many(): void }> = {
  message: { one: (id) => open('Thread', { id }), many: () => open('Inbox', { filter: 'unread' }) },
  order: { one: (id) => open('Order', { id }), many: () => open('Orders', { status: 'placed' }) },
  low_stock: {
    one: (productId) => open('Movements', { productId }),
    many: () => open('Inventory', { filter: 'low' }),
  },
  return: { one: (id) => open('Return', { id }), many: () => open('Returns') },
  payout: { one: (id) => open('Payout', { id }), many: () => open('Payments') },
};

export function openTarget({ kind, recordId }: AlertTarget): void {
  if (recordId) OPENERS[kind].one(recordId);
  else OPENERS[kind].many();
}
