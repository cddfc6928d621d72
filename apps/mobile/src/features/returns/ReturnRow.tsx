import { isWaiting, type ReturnSummary } from '@seller-console/domain/returns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Checkbox, Divider, Icon, Row, Text } from '@/components';
import { space } from '@/constants/theme';
import { PictureLine } from '@/features/media';
import { useFormat } from '@/hooks/useFormat';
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
  const age = isWaiting(item.status)
    ? t('returns.list.waiting', { time: format.since(item.createdAt) })
    : format.date(item.createdAt);
  return (
    <Row gap="xs">
      {selection && (
        <Checkbox
          label={t('returns.list.selectOne', { number: item.number })}
          value={selection.selected}
          onChange={selection.toggle}
        />
      )}
      <Card
        style={compact}
        selected={selection?.selected}
        onPress={selection?.toggle ?? (() => open('Return', { id: item.id }))}
      >
        <Row>
          <Text variant="heading">{item.number}</Text>
          <Text variant="caption" numberOfLines={1} grow>
            {age}
          </Text>
          <ReturnPill status={item.status} />
        </Row>
        <PictureLine
          imageId={item.photoIds[0] ?? item.productImageId}
          title={t('returns.goods', { qty: format.number(item.qty), name: item.productName })}
          caption={item.reason}
        >
          <Text variant="heading" ink="navy">
            {format.money(item.value)}
          </Text>
        </PictureLine>
        <Divider />
        <Row>
          <Icon name="business-outline" size={16} />
          <Text variant="caption" numberOfLines={1} grow>
            {item.buyerCompany}
          </Text>
          <Text variant="label" ink={item.nextStep === 'none' ? 'muted' : 'link'}>
            {item.nextStep === 'none'
              ? t('returns.orderNamed', { number: item.orderNumber })
              : t(`returns.step.${item.nextStep}`)}
          </Text>
        </Row>
      </Card>
    </Row>
  );
}
