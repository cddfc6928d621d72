import { countryName } from '@seller-console/domain';
import type { ListedOrder } from '@seller-console/domain/orders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Column, Divider, ORDER_TONES, Pill, Row, Tappable, Text } from '@/components';
import { Checkbox } from '@/components/choices';
import { space } from '@/constants/theme';
import { MediaImage } from '@/features/media';
import { useFormat } from '@/hooks/useFormat';
import { toast } from '@/services/toast';
import { useCounted } from '../useCounted';
import type { OrderWork } from '../useOrderWork';
import type { Selection } from './useSelection';

interface OrderCardProps {
  order: ListedOrder;
  work: OrderWork;
  /** Absent where orders cannot be selected. */
  selection?: Selection;
  isOpen: boolean;
  onOpen(): void;
}

/** An order that the buyer changed is opened first, since a card does not show its quantities. */
function NextStep({ order, work, onOpen }: OrderCardProps): ReactElement {
  const { t } = useTranslation();
  const { number } = order;
  if (order.status === 'processing') {
    return (
      <Button
        kind="outline"
        writes="member"
        label={t('orders.ship.short')}
        aria-label={t('orders.ship.named', { number })}
        onPress={() => work.ship(order)}
      />
    );
  }
  if (order.revision > 1) {
    return (
      <Button
        kind="outline"
        label={t('orders.review')}
        aria-label={t('orders.reviewOrder', { number })}
        onPress={onOpen}
      />
    );
  }
  return (
    <Button
      kind={order.shortProducts > 0 ? 'outline' : 'primary'}
      writes="member"
      label={t('orders.accept.action')}
      aria-label={t('orders.accept.named', { number })}
      busy={work.isAccepting(order)}
      onPress={() => work.accept(order)}
    />
  );
}

export function OrderCard(props: OrderCardProps): ReactElement {
  const { order, selection, isOpen, onOpen } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const counted = useCounted();
  const { number, status, firstItemName: name } = order;
  const placed = status === 'placed';
  const changed = placed && order.revision > 1;
  // A batch accepts without showing quantities, so a changed order joins it only while it is open.
  const toggle = (wanted: boolean): void =>
    wanted && changed && !isOpen
      ? toast.info(t('orders.selection.changed', { count: 1 }))
      : selection?.toggle(order);
  const toDo = placed || status === 'processing';
  const when = toDo
    ? t(placed ? 'orders.waiting' : 'orders.placedAgo', { time: format.since(order.placedAt) })
    : format.dateTime(order.placedAt);
  const size = [order.lineCount > 1 && counted('lines', order.lineCount), counted('units', order.units)];

  return (
    <Card selected={isOpen} style={styles.card}>
      <Tappable onPress={onOpen} style={styles.summary}>
        <MediaImage id={order.firstItemImageId} size={56} />
        <Column gap="none" grow>
          <Row justify="space-between" wrap style={{ rowGap: 0 }}>
            <Text variant="heading">{t('orders.number', { number })}</Text>
            <Text variant="heading" ink="navy">
              {format.money(order.subtotal)}
            </Text>
          </Row>
          <Text numberOfLines={1}>{`${order.buyerCompany} · ${countryName(order.buyerCountry)}`}</Text>
          <Text variant="caption" numberOfLines={1}>
            {[...size, name].filter(Boolean).join(' · ')}
          </Text>
        </Column>
      </Tappable>
      <Divider />
      <Row gap="xs" style={[styles.foot, selection && styles.footWithBox]}>
        {selection && (
          <Checkbox
            label={t('orders.select', { number })}
            value={selection.has(order.id)}
            onChange={toggle}
          />
        )}
        <Row wrap grow style={{ rowGap: 0 }}>
          {!selection && <Pill label={t(`orders.status.${status}`)} tone={ORDER_TONES[status]} />}
          <Text variant="caption">{when}</Text>
          {order.shortProducts > 0 && (
            <Pill label={t('orders.short')} tone="red" icon="alert-circle-outline" />
          )}
          {changed && <Pill label={t('orders.changed')} tone="amber" />}
        </Row>
        {toDo && <NextStep {...props} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },

  foot: { paddingVertical: 6, paddingLeft: space.md, paddingRight: space.sm },
  footWithBox: { paddingLeft: space.xs },
});
