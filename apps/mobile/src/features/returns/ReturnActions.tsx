import { statusAfter, type ReturnDetail } from '@seller-console/domain/returns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FooterButton } from '@/components/ScreenButtons';

export type ReturnAction = 'approve' | 'end' | 'receive' | 'refund';

/** What the return allows, with its next step last. */
export function actionsOf(item: ReturnDetail): ReturnAction[] {
  const allowed: Record<ReturnAction, boolean> = {
    end: item.canEnd,
    refund: item.canRefund,
    receive: statusAfter('received', item) !== null,
    approve: statusAfter('approved', item) !== null,
  };
  return (Object.keys(allowed) as ReturnAction[]).filter((action) => allowed[action]);
}

export function ReturnActions({
  item,
  onAction,
}: {
  item: ReturnDetail;
  onAction(action: ReturnAction): void;
}): ReactElement {
  const { t } = useTranslation();
  const { nextStep, status } = item;
  const retrying = item.refunds.at(-1)?.status === 'failed';
  const labelOf = (action: ReturnAction): string =>
    action === 'refund' && (retrying || status === 'refunded')
      ? t(`returns.refund.${retrying ? 'retry' : 'more'}`)
      : t(`returns.${action}.action`);
  const isNext = (action: ReturnAction): boolean => action === nextStep || action === 'approve';
  return (
    <>
      {actionsOf(item).map((action) => (
        <FooterButton
          key={action}
          writes="member"
          kind={action === 'end' ? 'danger' : isNext(action) ? 'primary' : 'outline'}
          label={labelOf(action)}
          onPress={() => onAction(action)}
        />
      ))}
    </>
  );
}
