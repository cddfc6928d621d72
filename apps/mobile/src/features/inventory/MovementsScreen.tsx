import {
  inventoryApi,
  movementApi,
  SALES_WINDOW_DAYS,
  type StockPosition,
} from '@seller-console/domain/inventory';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Divider, EmptyState, IconButton, Missing, Row, Screen, Text } from '@/components';
import { FooterButton } from '@/components/ScreenButtons';
import { SummaryAndList } from '@/components/SummaryAndList';
import { MediaImage } from '@/features/media';
import { useApi, useApiList } from '@/hooks/useApi';
import { useFormat } from '@/hooks/useFormat';
import { open, useParams } from '@/services/navigation';
import { AdjustStockSheet } from './AdjustStockSheet';
import { MovementRow } from './MovementRow';
import { StockFigures } from './StockFigures';
import { StockPill } from './StockPill';

function Summary({ position }: { position: StockPosition }): ReactElement {
  const { t } = useTranslation();
  const { number } = useFormat();
  const { lowStockThreshold, recentlySold, demand, toShip, onShelf } = position;
  return (
    <Card>
      <Row gap="md">
        <MediaImage id={position.imageId} size={56} />
        <Column gap="xxs" grow>
          <Text variant="heading">{position.name}</Text>
          <Row wrap>
            <Text variant="caption" numberOfLines={1}>
              {position.sku}
            </Text>
            <StockPill item={position} />
          </Row>
        </Column>
      </Row>
      <Divider />
      <StockFigures item={position} />
      <Column gap="xxs">
        <Text variant="caption">
          {t('inventory.history.threshold', {
            units: number(lowStockThreshold),
            sold: number(recentlySold),
            days: SALES_WINDOW_DAYS,
          })}
        </Text>
        {demand > 0 && (
          <Text variant="caption">{t('inventory.history.demand', { units: number(demand) })}</Text>
        )}
        {toShip > 0 && (
          <Text variant="caption">
            {t('inventory.history.shelf', { onShelf: number(onShelf), toShip: number(toShip) })}
          </Text>
        )}
      </Column>
    </Card>
  );
}

export default function MovementsScreen(): ReactElement {
  const { t } = useTranslation();
  const { productId } = useParams<'Movements'>();
  const params = { id: productId };
  const query = useApi(inventoryApi.get, { params });
  const position = query.data;
  const movements = useApiList(movementApi.list, { params });
  const [adjusting, setAdjusting] = useState(false);
  return (
    <Screen
      body={position ? 'fill' : 'page'}
      title={t('inventory.history.title')}
      subtitle={position?.name}
      actions={
        <IconButton
          kind="header"
          icon="create-outline"
          label={t('inventory.history.edit')}
          onPress={() => open('ProductEditor', params)}
        />
      }
      footer={
        position && (
          <FooterButton
            label={t('inventory.sheet.title')}
            writes="owner"
            onPress={() => setAdjusting(true)}
          />
        )
      }
    >
      {position ? (
        <SummaryAndList
          source={movements}
          listTitle={t('inventory.history.movements')}
          summary={<Summary position={position} />}
          row={(movement) => <MovementRow movement={movement} />}
          empty={<EmptyState icon="time-outline" title={t('inventory.history.empty')} />}
        />
      ) : (
        <Missing query={query} />
      )}
      <AdjustStockSheet productId={adjusting ? productId : null} onClose={() => setAdjusting(false)} />
    </Screen>
  );
}
