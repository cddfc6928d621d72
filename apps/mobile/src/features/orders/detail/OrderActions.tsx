import { orderCanBe, type OrderStanding } from '@seller-console/domain/orders';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, confirm, IconButton } from '@/components';
import { FooterButton } from '@/components/ScreenButtons';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useLayout } from '@/hooks/useLayout';
import { useCanWrite } from '@/hooks/usePermissions';
import { printPage } from '@/services/documents';
import { useSeller } from '@/services/session-store';
import { toast } from '@/services/toast';
import { packingSlip } from '../printing';
import { useShortcuts } from '../useShortcuts';
import type { OrderWork } from '../useOrderWork';
import { lastAmendment } from './OrderBody';

/** The buttons and keys of the open order. Give it the order's id as its key. */
export function OrderActions({ order, work }: { order: OrderStanding; work: OrderWork }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { businessName } = useSeller();
  const { wide } = useLayout();
  const canWrite = useCanWrite('member');
  const [openedRevision] = useState(order.revision);

  /** A change can arrive an instant before the tap, so one made since the order was opened is put as a question. */
  async function acceptSeen(): Promise<void> {
    const question = {
      title: t('orders.accept.changedTitle'),
      message: lastAmendment(order) ?? '',
      confirmLabel: t('orders.accept.acceptChanged'),
    };
    if (order.revision === openedRevision || (await confirm(question))) await work.accept(order);
  }

  const accept = orderCanBe('accepted', order.status) ? acceptSeen : undefined;
  const ship = orderCanBe('shipped', order.status) ? () => work.ship(order) : undefined;
  const cancel = orderCanBe('cancelled', order.status) ? () => work.cancel(order) : undefined;
  const print = () => printPage(packingSlip(order, businessName, format)).catch(toast.error);
  useShortcuts({ p: print, ...(canWrite && { a: accept, s: ship, c: cancel }) });

  // Tight padding keeps three buttons on one line of a small phone.
  const step = { grow: !wide, writes: 'member', style: !wide && { paddingHorizontal: space.sm } } as const;
  const slip = {
    kind: 'outline',
    icon: 'print-outline',
    label: t('orders.print.slip'),
    onPress: print,
  } as const;
  return (
    <>
      {wide || !cancel ? <FooterButton {...slip} /> : <IconButton {...slip} />}
      {cancel && <Button {...step} kind="danger" label={t('orders.cancel.action')} onPress={cancel} />}
      {accept && (
        <Button
          {...step}
          icon="checkmark"
          label={t('orders.accept.action')}
          busy={work.isAccepting(order)}
          onPress={accept}
        />
      )}
      {ship && <Button {...step} label={t('orders.ship.action')} onPress={ship} />}
    </>
  );
}
