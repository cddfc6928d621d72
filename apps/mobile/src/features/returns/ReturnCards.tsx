import { toMinor } from '@seller-console/domain';
import type { ReturnDetail } from '@seller-console/domain/returns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Divider, Fact, LinkRow, Row, Text } from '@/components';
import { MessageBuyerButton } from '@/features/inbox';
import { MediaImage, PhotoStrip } from '@/features/media';
import { useFormat } from '@/hooks/useFormat';
import { open } from '@/services/navigation';
import { CapBreakdown, PayoutEffect } from './RefundFigures';
import { RefundLine } from './ReturnLines';

interface CardProps {
  item: ReturnDetail;
}

export function GoodsCard({ item }: CardProps): ReactElement {
  const { t } = useTranslation();
  const { money, number } = useFormat();
  const units = { qty: number(item.qty), lineQty: number(item.lineQty), price: money(item.unitPrice) };
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <MediaImage id={item.productImageId} size={56} />
        <Column gap="none" grow>
          <Text variant="heading">{item.productName}</Text>
          <Text variant="caption">{item.sku}</Text>
          <Row wrap justify="space-between">
            <Text>{t('returns.detail.units', units)}</Text>
            <Text variant="title" ink="navy">
              {money(item.value)}
            </Text>
          </Row>
        </Column>
      </Row>
      <Divider />
      <Column gap="xxs">
        <Text variant="caption">{t('returns.detail.reason')}</Text>
        <Text ink="strong" selectable>
          {item.reason}
        </Text>
      </Column>
      <PhotoStrip ids={item.photoIds} />
    </Card>
  );
}

export function OrderCard({ item }: CardProps): ReactElement {
  const { t } = useTranslation();
  const { date } = useFormat();
  return (
    <Card>
      <LinkRow
        icon="receipt-outline"
        tone="orange"
        title={t('returns.orderNamed', { number: item.orderNumber })}
        subtitle={item.buyerCompany}
        onPress={() => open('Order', { id: item.orderId })}
      />
      <Column gap="sm">
        <Fact label={t('returns.detail.delivered')} value={date(item.deliveredAt)} />
        <Fact label={t('returns.detail.asked')} value={date(item.createdAt)} />
        <Fact label={t('returns.detail.window')} value={date(item.windowEndsOn)} />
      </Column>
      <MessageBuyerButton orderId={item.orderId} />
    </Card>
  );
}

/** Until a refund is paid, it also shows what the largest one would do. */
export function MoneyCard({ item }: CardProps): ReactElement | null {
  const { t } = useTranslation();
  const refundable = toMinor(item.maxRefund, item.currency) > 0;
  const refunded = item.refunds.length > 0;
  if (item.status === 'ended' && !refunded) return null;
  return (
    <Card
      title={t(refunded ? 'returns.detail.refunds' : 'returns.detail.money')}
      icon="cash-outline"
      tone="green"
    >
      {item.refunds.map((refund) => (
        <RefundLine key={refund.id} refund={refund} />
      ))}
      {refunded && item.status !== 'ended' && <Divider />}
      {item.status !== 'ended' && <CapBreakdown item={item} />}
      {refundable && item.status !== 'refunded' && (
        <>
          <PayoutEffect item={item} amount={item.maxRefund} />
          <Text variant="caption">{t('returns.detail.assumesMax')}</Text>
        </>
      )}
    </Card>
  );
}

export function ConditionCard({ item }: CardProps): ReactElement | null {
  const { t } = useTranslation();
  if (item.receivedAt === null) return null;
  return (
    <Card title={t('returns.detail.condition')} icon="cube-outline" tone="purple">
      <Text>
        {item.restocked
          ? t('returns.detail.restocked', { count: item.qty })
          : t('returns.detail.notRestocked')}
      </Text>
      <PhotoStrip ids={item.conditionPhotoIds} />
    </Card>
  );
}
