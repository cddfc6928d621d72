import type { Home } from '@seller-console/domain/home';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Figure, Row } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { open } from '@/services/navigation';

const TILES = [
  {
    count: 'ordersWaiting',
    icon: 'receipt-outline',
    tone: 'orange',
    onPress: () => open('Orders', { status: 'placed' }),
  },
  {
    count: 'returnsWaiting',
    icon: 'arrow-undo-outline',
    tone: 'red',
    onPress: () => open('Returns', { status: 'requested' }),
  },
  {
    count: 'lowStock',
    icon: 'layers-outline',
    tone: 'amber',
    onPress: () => open('Inventory', { filter: 'low' }),
  },
  {
    count: 'unreadMessages',
    icon: 'chatbubbles-outline',
    tone: 'green',
    onPress: () => open('Inbox', { filter: 'unread' }),
  },
] as const;

export function WorkTiles({ home, perRow }: { home: Home; perRow: 2 | 4 }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row wrap gap="md" align="stretch">
      {TILES.map(({ count, tone, ...tile }) => (
        <Figure
          key={count}
          {...tile}
          tone={home[count] > 0 ? tone : 'grey'}
          value={format.number(home[count])}
          label={t(`home.tiles.${count}`)}
          style={{ flexBasis: `${80 / perRow}%` }}
        />
      ))}
    </Row>
  );
}
