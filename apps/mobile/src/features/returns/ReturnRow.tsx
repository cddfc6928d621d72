import { isWaiting, type ReturnSummary } from '@seller-console/domain/returns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Divider, ends, Row, Text } from '@/components';
import { Checkbox } from '@/components/choices';
import { space } from '@/constants/theme';
import { PictureLine } from '@/features/media';
import { useFormat } from '@/hooks/useFormat';
import { useLayout } from '@/hooks/useLayout';
import { open } from '@/services/navigation';
import { ReturnPill } from './ReturnLines';

interface ReturnRowProps {
  item: ReturnSummary;
  /** Given while the list is choosing returns to approve together. */
  selection?: { selected: boolean; toggle(): void };
}

const compact = { flex: 1, padding: space.md, gap: space.sm };

export function ReturnRow({ item, selection }: ReturnRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { desktop } = useLayout();
  const { number, status, nextStep, buyerCompany } = item;
  const age = isWaiting(status)
    ? t('returns.list.waiting', { time: format.since(item.createdAt) })
    : format.date(item.createdAt);
  const goods = (
    <PictureLine
      imageId={item.photoIds[0] ?? item.productImageId}
      title={t('returns.goods', { qty: format.number(item.qty), name: item.productName })}
      caption={item.reason}
      style={desktop && { flex: 5 }}
    />
  );
  const value = (
    <Text variant="heading" ink="navy" style={ends.figure}>
      {format.money(item.value)}
    </Text>
  );
  const step = (
    <Text variant="label" ink={nextStep === 'none' ? 'muted' : 'link'} style={ends.figure}>
      {nextStep === 'none'
        ? t('returns.orderNamed', { number: item.orderNumber })
        : t(`returns.step.${nextStep}`)}
    </Text>
  );
  const name = (
    <>
      <Text variant="heading">{number}</Text>
      <ReturnPill status={status} />
    </>
  );
  const buyer = (
    <>
      <Text variant="caption" ink="body" numberOfLines={1}>
        {buyerCompany}
      </Text>
      <Text variant="caption">{age}</Text>
    </>
  );
  const facts = desktop ? (
    <Row gap="lg">
      <Column gap="none" style={{ flex: 3 }}>
        <Row style={ends.row}>{name}</Row>
        {buyer}
      </Column>
      {goods}
      <Column gap="xxs" style={{ minWidth: 148 }}>
        {value}
        {step}
      </Column>
    </Row>
  ) : (
    <>
      <Row style={ends.row}>
        {name}
        {value}
      </Row>
      {goods}
      <Divider />
      <Row style={ends.row}>
        <Column gap="none" style={ends.words}>
          {buyer}
        </Column>
        {step}
      </Row>
    </>
  );
  return (
    <Row gap="xs">
      {selection && (
        <Checkbox
          label={t('returns.list.selectOne', { number })}
          value={selection.selected}
          onChange={selection.toggle}
        />
      )}
      <Card
        style={compact}
        selected={selection?.selected}
        onPress={selection?.toggle ?? (() => open('Return', { id: item.id }))}
      >
        {facts}
      </Card>
    </Row>
  );
}
