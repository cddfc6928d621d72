import type { Shortage } from '@seller-console/domain/inventory';
import type { Order } from '@seller-console/domain/orders';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, ends, Row, Text } from '@/components';
import { MessageBuyerButton } from '@/features/inbox';
import { useFormat } from '@/hooks/useFormat';

const SHOWN_AT_FIRST = 8;
/** Keeps the draft within a message's length. */
const MOST_IN_DRAFT = 20;

interface ShortagesProps {
  order: Order;
  shortages: Shortage[];
  onAdjust(productId: string): void;
}

/** The products that block an accept, with the two ways out: more stock, or fewer units. */
export function Shortages({ order, shortages, onAdjust }: ShortagesProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [showingAll, setShowingAll] = useState(false);
  const shown = showingAll ? shortages : shortages.slice(0, SHOWN_AT_FIRST);
  const figures = ({ name, needed, available }: Shortage) => ({
    name,
    needed: format.number(needed),
    available: format.number(available),
  });
  const drafted = shortages
    .slice(0, MOST_IN_DRAFT)
    .map((shortage) => t('orders.shortage.draftLine', figures(shortage)));
  const list = [...drafted, ...(shortages.length > MOST_IN_DRAFT ? ['…'] : [])].join('\n');

  return (
    <Column>
      {shown.map((shortage) => (
        <Row key={shortage.productId} style={ends.spacedRow}>
          <Column gap="none" style={ends.words}>
            <Text variant="strong">{shortage.name}</Text>
            <Text ink="red">{t('orders.shortage.figures', figures(shortage))}</Text>
          </Column>
          <Button
            kind="outline"
            writes="owner"
            label={t('orders.shortage.adjust')}
            aria-label={t('orders.shortage.adjustNamed', { name: shortage.name })}
            onPress={() => onAdjust(shortage.productId)}
          />
        </Row>
      ))}
      {shown.length < shortages.length && (
        <Button
          kind="plain"
          label={t('orders.shortage.showAll', { shown: format.number(shortages.length) })}
          onPress={() => setShowingAll(true)}
        />
      )}
      <MessageBuyerButton
        orderId={order.id}
        draft={t('orders.shortage.draft', { number: order.number, list })}
      />
    </Column>
  );
}
