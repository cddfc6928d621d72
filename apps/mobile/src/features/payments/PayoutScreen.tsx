import { payoutApi, type Payout, type PayoutLine } from '@seller-console/domain/payments';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, Missing, Notice, Pill, Screen, Text } from '@/components';
import { SummaryAndList } from '@/components/SummaryAndList';
import { useApi, useApiList } from '@/hooks/useApi';
import { useFormat } from '@/hooks/useFormat';
import { open, useParams } from '@/services/navigation';
import { MoneyRow } from './MoneyRow';
import { PAYOUT_LOOKS } from './payout-looks';
import { Step } from './Step';

function Outcome({ payout }: { payout: Payout }): ReactElement {
  const { status, failureReason, paidAt, scheduledFor } = payout;
  const { t } = useTranslation();
  const format = useFormat();
  if (status === 'scheduled' || status === 'paid') {
    const date = format.date(paidAt ?? scheduledFor, 'dddd D MMMM YYYY');
    return <Notice {...PAYOUT_LOOKS[status]} message={t(`payments.payout.${status}`, { date })} />;
  }
  return (
    <Notice
      {...PAYOUT_LOOKS[status]}
      title={t(`payments.payout.${status}`)}
      message={failureReason ?? undefined}
    >
      <Text variant="caption">{t(`payments.payout.${status}Hint`)}</Text>
    </Notice>
  );
}

function Totals({ payout }: { payout: Payout }): ReactElement {
  const { status, orderCount: count } = payout;
  const { t } = useTranslation();
  return (
    <Card
      title={t('payments.orders', { count, formatted: useFormat().number(count) })}
      icon="receipt-outline"
      action={<Pill label={t(`payments.status.${status}`)} tone={PAYOUT_LOOKS[status].tone} />}
    >
      <Step label={t('payments.payout.subtotal')} amount={payout.subtotal} />
      <Step label={t('payments.fees')} amount={payout.fees} less />
      <Step label={t('payments.refunds')} amount={payout.refunds} less />
      <Divider />
      <Step label={t('payments.payout.amount')} amount={payout.amount} total />
    </Card>
  );
}

function LineRow({ line }: { line: PayoutLine }): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const parts = [
    [t('payments.payout.subtotal'), line.subtotal],
    [t('payments.payout.fee'), line.fee],
    [t('payments.refunds'), line.refunds],
  ] as const;
  return (
    <MoneyRow
      icon="receipt-outline"
      tone="navy"
      title={t('payments.order', { number: line.orderNumber, buyer: line.buyerCompany })}
      detail={parts
        .filter(([, amount]) => Number(amount) > 0)
        .map(([label, amount]) => `${label} ${money(amount)}`)}
      amount={line.net}
      onPress={() => open('Order', { id: line.orderId })}
    >
      <Text variant="caption">{t('payments.payout.net')}</Text>
    </MoneyRow>
  );
}

export default function PayoutScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const params = { id: useParams<'Payout'>().id };
  const query = useApi(payoutApi.get, { params, query: { brief: true, limit: 1 } });
  const lines = useApiList(payoutApi.lines, { params });
  const items = useMemo(() => lines.items.map((line) => ({ ...line, id: line.orderId })), [lines.items]);
  const payout = query.data;
  return (
    <Screen
      title={t('payments.payout.title')}
      subtitle={payout && format.date(payout.scheduledFor)}
      body={payout ? 'fill' : 'page'}
    >
      {payout ? (
        <SummaryAndList
          summary={
            <>
              <Outcome payout={payout} />
              <Totals payout={payout} />
            </>
          }
          listTitle={t('payments.payout.lines')}
          source={{ ...lines, items }}
          row={(line) => <LineRow line={line} />}
          empty={<></>}
        />
      ) : (
        <Missing query={query} />
      )}
    </Screen>
  );
}
