import type { Refund, ReturnRequest, ReturnStatus } from '@seller-console/domain/returns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, LinkRow, Pill, Row, Text } from '@/components';
import type { ToneName } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';

const RETURN_TONES: Record<ReturnStatus, ToneName> = {
  requested: 'blue',
  approved: 'orange',
  received: 'purple',
  refunded: 'green',
  ended: 'red',
};
export const REFUND_TONES: Record<Refund['status'], ToneName> = {
  pending: 'amber',
  succeeded: 'green',
  failed: 'red',
};

export function ReturnPill({ status }: { status: ReturnStatus }): ReactElement {
  const { t } = useTranslation();
  return <Pill label={t(`returns.status.${status}`)} tone={RETURN_TONES[status]} />;
}

export function ReturnLink({ item, onPress }: { item: ReturnRequest; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <LinkRow
      title={t('returns.goods', { qty: format.number(item.qty), name: item.productName })}
      titleLines={2}
      subtitle={`${item.number} · ${format.date(item.createdAt)}`}
      action={<ReturnPill status={item.status} />}
      onPress={onPress}
    />
  );
}

export function RefundLine({ refund }: { refund: Refund }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row>
      <Column gap="none" grow>
        <Text>{t('returns.refund.line', { amount: format.money(refund.amount) })}</Text>
        <Text variant="caption" selectable>
          {[format.dateTime(refund.createdAt), refund.error ?? refund.providerRef]
            .filter(Boolean)
            .join(' · ')}
        </Text>
      </Column>
      <Pill label={t(`returns.refund.status.${refund.status}`)} tone={REFUND_TONES[refund.status]} />
    </Row>
  );
}
