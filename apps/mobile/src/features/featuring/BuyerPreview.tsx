import { featuringApi } from '@seller-console/domain/featuring';
import type { CatalogueItem } from '@seller-console/domain/products';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, Loaded, Pill, Row, Text } from '@/components';
import { space } from '@/constants/theme';
import { MediaImage } from '@/features/media';
import { useApi } from '@/hooks/useApi';
import { useFormat } from '@/hooks/useFormat';
import { useSeller } from '@/services/session-store';

const NARROWEST_ITEM = 108;

function PreviewItem({ item, width }: { item: CatalogueItem; width: number }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const bulk = item.offers.find((offer) => offer.minQty > item.moq);
  return (
    <Column gap="xxs" align="flex-start" style={{ width }}>
      <MediaImage id={item.imageIds[0]} size={width} />
      <Text variant="caption" ink="body" numberOfLines={2}>
        {item.name}
      </Text>
      <Row wrap gap="none" style={{ columnGap: space.xs, maxWidth: width }}>
        <Text variant="strong" ink={item.offerPrice ? 'orange' : 'navy'}>
          {format.money(item.offerPrice ?? item.unitPrice)}
        </Text>
        {item.offerPrice && (
          <Text variant="caption" style={{ textDecorationLine: 'line-through' }}>
            {format.money(item.unitPrice)}
          </Text>
        )}
      </Row>
      <Text variant="caption">{t('featuring.preview.minimum', { moq: format.number(item.moq) })}</Text>
      {bulk?.unitPrice && (
        <Text variant="tag" ink="green">
          {t('featuring.preview.band', {
            price: format.money(bulk.unitPrice),
            minQty: format.number(bulk.minQty),
          })}
        </Text>
      )}
      {item.stock === 0 && <Pill tone="red" label={t('featuring.out')} />}
    </Column>
  );
}

function PreviewGrid({ items }: { items: CatalogueItem[] }): ReactElement {
  const [room, setRoom] = useState(NARROWEST_ITEM);
  const columns = Math.max(1, Math.floor((room + space.md) / (NARROWEST_ITEM + space.md)));
  const width = Math.floor((room + space.md) / columns - space.md - 1);
  return (
    <Row
      wrap
      gap="md"
      align="flex-start"
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width || room)}
    >
      {items.map((item) => (
        <PreviewItem key={item.id} item={item} width={width} />
      ))}
    </Row>
  );
}

export function BuyerPreview(): ReactElement {
  const { t } = useTranslation();
  const query = useApi(featuringApi.preview, {});
  const nothing = t(useSeller().status === 'active' ? 'featuring.preview.none' : 'featuring.preview.hidden');
  return (
    <Card title={t('featuring.preview.title')} icon="storefront-outline" tone="blue">
      <Loaded query={query}>
        {({ items }) =>
          items.length > 0 ? <PreviewGrid items={items} /> : <Text ink="muted">{nothing}</Text>
        }
      </Loaded>
    </Card>
  );
}
