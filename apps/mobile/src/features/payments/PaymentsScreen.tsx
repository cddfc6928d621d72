import { OVERDUE_AFTER_DAYS, paymentApi, payoutApi } from '@seller-console/domain/payments';
import type { PaymentsSummary, Payout } from '@seller-console/domain/payments';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, EmptyState, LinkRow, Missing, Pill, Row, Screen } from '@/components';
import { SummaryAndList } from '@/components/SummaryAndList';
import { PayoutAccountSheet } from '@/features/settings';
import { useApi, useApiList } from '@/hooks/useApi';
import { useFormat } from '@/hooks/useFormat';
import { useLayout } from '@/hooks/useLayout';
import { open } from '@/services/navigation';
import { BalanceBridge } from './BalanceBridge';
import { BalanceFigure } from './BalanceFigure';
import { MissingAccount } from './MissingAccount';
import { MoneyRow } from './MoneyRow';
import { NextPayoutCard } from './NextPayoutCard';
import { PAYOUT_LOOKS } from './payout-looks';

const FIGURES = ['balance', 'earnings', 'paidOut'] as const;

function HeadFigures({ summary }: { summary: PaymentsSummary }): ReactElement {
  const { wide, desktop } = useLayout();
  return (
    <Row wrap align="stretch" gap={wide ? 'md' : 'sm'}>
      {FIGURES.slice(0, desktop ? 3 : 2).map((name) => (
        <BalanceFigure
          key={name}
          name={name}
          amount={summary[name]}
          style={desktop ? { flexBasis: 0, minWidth: 'auto' } : { minWidth: '48%' }}
        />
      ))}
    </Row>
  );
}

function OverdueLink(): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const { data } = useApi(paymentApi.overdue, { query: { limit: 1 } });
  if (!data?.count) return null;
  return (
    <Card>
      <LinkRow
        icon="hourglass-outline"
        tone="amber"
        title={t('payments.overdue.summary', { count: data.count, amount: format.money(data.heldUp) })}
        subtitle={t('payments.overdue.subtitle', { days: OVERDUE_AFTER_DAYS })}
        onPress={() => open('OverdueOrders')}
      />
    </Card>
  );
}

function PayoutRow({ payout }: { payout: Payout }): ReactElement {
  const { id, status, orderCount: count } = payout;
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <MoneyRow
      {...PAYOUT_LOOKS[status]}
      title={format.date(payout.scheduledFor)}
      detail={payout.failureReason ?? t('payments.orders', { count, formatted: format.number(count) })}
      amount={payout.amount}
      struck={status === 'failed' || status === 'withdrawn'}
      onPress={() => open('Payout', { id })}
    >
      <Pill label={t(`payments.status.${status}`)} tone={PAYOUT_LOOKS[status].tone} />
    </MoneyRow>
  );
}

export default function PaymentsScreen(): ReactElement {
  const { t } = useTranslation();
  const { wide } = useLayout();
  const query = useApi(paymentApi.summary, {});
  const payouts = useApiList(payoutApi.list, { query: { brief: true } });
  const [addingAccount, setAddingAccount] = useState(false);
  const summary = query.data;
  return (
    <Screen
      title={t('payments.title')}
      subtitle={wide ? t('payments.subtitle') : undefined}
      level="section"
      icon="wallet-outline"
      body={summary ? 'fill' : 'page'}
      overlap={summary && <HeadFigures summary={summary} />}
      actions={
        <Button
          kind="header"
          icon={wide ? 'document-text-outline' : undefined}
          label={t('payments.statement.title')}
          onPress={() => open('Statement')}
        />
      }
    >
      {summary ? (
        <SummaryAndList
          summary={
            <>
              <NextPayoutCard summary={summary} />
              <MissingAccount onAdd={() => setAddingAccount(true)} />
              <OverdueLink />
              <BalanceBridge summary={summary} />
            </>
          }
          listTitle={t('payments.history.title')}
          source={payouts}
          row={(payout) => <PayoutRow payout={payout} />}
          empty={
            <EmptyState
              icon="wallet-outline"
              title={t('payments.history.empty')}
              hint={t('payments.history.emptyHint')}
            />
          }
        />
      ) : (
        <Missing query={query} />
      )}
      {addingAccount && <PayoutAccountSheet onClose={() => setAddingAccount(false)} />}
    </Screen>
  );
}
