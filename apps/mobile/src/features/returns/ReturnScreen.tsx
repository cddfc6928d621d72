import { returnApi, type ReturnDetail } from '@seller-console/domain/returns';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Missing, Row, Screen } from '@/components';
import { useApi } from '@/hooks/useApi';
import { useLayout } from '@/hooks/useLayout';
import { useParams } from '@/services/navigation';
import { ApproveSheet } from './ApproveSheet';
import { EndSheet } from './EndSheet';
import { HistoryCards } from './HistoryCards';
import { NextStepCard } from './NextStep';
import { ReceiveSheet } from './ReceiveSheet';
import { RefundSheet } from './RefundSheet';
import { actionsOf, ReturnActions, type ReturnAction } from './ReturnActions';
import { ConditionCard, GoodsCard, MoneyCard, OrderCard } from './ReturnCards';
import { ReturnTimeline } from './ReturnTimeline';

function ReturnView({ item }: { item: ReturnDetail }): ReactElement {
  const { t } = useTranslation();
  const { desktop } = useLayout();
  const [action, setAction] = useState<ReturnAction | null>(null);
  const close = (): void => setAction(null);

  const request = (
    <>
      <GoodsCard item={item} />
      <ConditionCard item={item} />
      <MoneyCard item={item} />
    </>
  );
  const background = (
    <>
      <OrderCard item={item} />
      <HistoryCards history={item.history} />
    </>
  );
  const timeline = <ReturnTimeline entries={item.timeline} />;
  return (
    <Screen
      title={t('returns.named', { number: item.number })}
      subtitle={item.buyerCompany}
      overlap={<NextStepCard item={item} />}
      footer={actionsOf(item).length > 0 && <ReturnActions item={item} onAction={setAction} />}
    >
      {desktop ? (
        <Row gap="md" align="flex-start">
          <Column grow style={{ flex: 3 }}>
            {request}
            {timeline}
          </Column>
          <Column grow style={{ flex: 2 }}>
            {background}
          </Column>
        </Row>
      ) : (
        <>
          {request}
          {background}
          {timeline}
        </>
      )}
      <ApproveSheet
        ids={[item.id]}
        subtitle={item.buyerCompany}
        visible={action === 'approve'}
        onClose={close}
      />
      <EndSheet item={item} visible={action === 'end'} onClose={close} />
      <ReceiveSheet item={item} visible={action === 'receive'} onClose={close} />
      {action === 'refund' && <RefundSheet item={item} onClose={close} />}
    </Screen>
  );
}

export default function ReturnScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useParams<'Return'>();
  const query = useApi(returnApi.get, { params: { id } });
  // Keyed, so that nothing typed for one return is sent for another.
  if (query.data) return <ReturnView key={id} item={query.data} />;
  return (
    <Screen title={t('returns.loadingTitle')}>
      <Missing query={query} />
    </Screen>
  );
}
