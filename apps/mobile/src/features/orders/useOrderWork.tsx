import { Refusal } from '@seller-console/domain';
import type { Shortage } from '@seller-console/domain/inventory';
import { orderApi, type Order } from '@seller-console/domain/orders';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AdjustStockSheet } from '@/features/inventory';
import { useAction } from '@/hooks/useAction';
import { open } from '@/services/navigation';
import { toast } from '@/services/toast';
import { BlockedSheet, type Blocked } from './BlockedSheet';
import { CancelSheet } from './CancelSheet';
import { ShipSheet } from './ShipSheet';

/** What a seller can do to one order, from a list or from its page. */
export interface OrderWork {
  /** Accepts the revision in hand, and no other. */
  accept(order: Order): Promise<void>;
  isAccepting(order: Order): boolean;
  /** Asks for the tracking number of each order in turn. */
  ship(...orders: Order[]): void;
  cancel(order: Order): void;
  adjustStock(productId: string): void;
  sheets: ReactElement;
}

interface Form {
  kind: 'ship' | 'cancel';
  order: Order;
  /** The orders whose turn comes after this one. */
  following: Order[];
  visible: boolean;
}

export function useOrderWork(): OrderWork {
  const { t } = useTranslation();
  // An accepted order stays here, so its button cannot be pressed again before the list has caught up.
  const [accepting, setAccepting] = useState<string[]>([]);
  const [blocked, setBlocked] = useState<Blocked>();
  const [adjusting, setAdjusting] = useState<string>();
  // A closed form stays mounted, so reopening it for the same order finds what was typed.
  const [form, setForm] = useState<Form>();
  const { mutateAsync: sendAccept } = useAction(orderApi.accept, { onError: undefined });

  function explain(order: Order, error: unknown): void {
    const refusal = error instanceof Refusal ? error : undefined;
    if (refusal?.code === 'insufficient_stock') {
      setBlocked({
        order,
        shortages: (refusal.details as { shortages: Shortage[] }).shortages,
        at: Date.now(),
      });
    } else {
      const action = { label: t('common.open'), onPress: () => open('Order', { id: order.id }) };
      toast.error(error, refusal?.code === 'order_changed' ? { action } : undefined);
    }
  }

  const isAccepting = (order: Order): boolean => accepting.includes(order.id);

  async function accept(order: Order): Promise<void> {
    if (isAccepting(order)) return;
    setAccepting((ids) => [...ids, order.id]);
    try {
      await sendAccept({ params: { id: order.id }, body: { revision: order.revision } }).finally(() =>
        setBlocked(undefined),
      );
      toast.success(t('orders.accept.done', { number: order.number }));
    } catch (error) {
      explain(order, error);
      setAccepting((ids) => ids.filter((id) => id !== order.id));
    }
  }

  const startForm = (kind: Form['kind'], [order, ...following]: Order[]): void =>
    setForm(order && { kind, order, following, visible: true });

  function finishForm({ id }: Order): void {
    setForm((last) => {
      // The answer can come after the seller has gone on to another order.
      if (last?.order.id !== id) return last;
      const [order, ...following] = last.following;
      return order && { ...last, order, following };
    });
  }

  const FormSheet = form?.kind === 'ship' ? ShipSheet : CancelSheet;
  const sheets = (
    <>
      {form && (
        <FormSheet
          key={[form.order.id, form.order.trackingNo, form.order.carrier].join()}
          order={form.order}
          following={form.following.length}
          visible={form.visible}
          onDone={() => finishForm(form.order)}
          onClose={() => setForm((last) => last && { ...last, visible: false })}
        />
      )}
      {blocked && (
        <BlockedSheet
          blocked={blocked}
          accepting={isAccepting(blocked.order)}
          onAccept={() => void accept(blocked.order)}
          onAdjust={setAdjusting}
          onClose={() => setBlocked(undefined)}
        />
      )}
      {adjusting && <AdjustStockSheet productId={adjusting} onClose={() => setAdjusting(undefined)} />}
    </>
  );

  return {
    accept,
    isAccepting,
    ship: (...orders) => startForm('ship', orders),
    cancel: (order) => startForm('cancel', [order]),
    adjustStock: setAdjusting,
    sheets,
  };
}
