import { OVERDUE_AFTER_DAYS as days, paymentApi } from '@seller-console/domain/payments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Notice, Pill, Screen } from '@/components';
import { List } from '@/components/List';
import { space } from '@/constants/theme';
import { useApiList } from '@/hooks/useApi';
import { useFormat } from '@/hooks/useFormat';
import { open } from '@/services/navigation';
import { MoneyRow } from './MoneyRow';

export default function OverdueOrdersScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const orders = useApiList(paymentApi.overdue, {});
  const totals = orders.data?.pages[0];
  const notice = totals?.count ? (
    <Notice
      icon="hourglass-outline"
      title={t('payments.overdue.summary', { count: totals.count, amount: format.money(totals.heldUp) })}
      message={t('payments.overdue.hint')}
    />
  ) : null;
  return (
    <Screen
      title={t('payments.overdue.title')}
      subtitle={t('payments.overdue.subtitle', { days })}
      body="fill"
    >
      <List
        source={orders}
        ListHeaderComponent={notice}
        ListHeaderComponentStyle={{ paddingTop: space.xs, paddingBottom: space.md }}
        row={(order) => (
          <MoneyRow
            icon="cube-outline"
            tone="amber"
            title={t('payments.order', { number: order.number, buyer: order.buyerCompany })}
            detail={t('payments.overdue.shipped', {
              date: format.date(order.shippedAt),
              trackingNo: order.trackingNo,
            })}
            amount={order.payoutAmount}
            onPress={() => open('Order', { id: order.id })}
          >
            <Pill label={t('common.days', { count: order.daysSinceShipped })} tone="amber" />
          </MoneyRow>
        )}
        empty={
          <EmptyState
            icon="checkmark-circle-outline"
            tone="green"
            title={t('payments.overdue.empty')}
            hint={t('payments.overdue.emptyHint', { days })}
          />
        }
      />
    </Screen>
  );
}
