import type { HomeProduct } from '@seller-console/domain/home';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Card, FittedAmount, LinkRow, Tappable, Text } from '@/components';
import { space } from '@/constants/theme';
/* eslint-disable no-restricted-imports -- An area's index would bring its editors into the first download. */
import { StockFlag } from '@/features/featuring/StockFlag';
import { MediaImage } from '@/features/media/MediaImage';
/* eslint-enable no-restricted-imports */
import { useFormat } from '@/hooks/useFormat';
import { useLayout } from '@/hooks/useLayout';
import { open } from '@/services/navigation';
import { HeadingLink } from './HeadingLink';

const PICTURE = { phone: 100, desktop: 144 };

function ShelfItem({ product }: { product: HomeProduct }): ReactElement {
  const format = useFormat();
  const width = PICTURE[useLayout().desktop ? 'desktop' : 'phone'];
  return (
    <Tappable onPress={() => open('ProductEditor', { id: product.id })} style={{ width, gap: space.xs }}>
      <MediaImage id={product.imageIds[0]} size={width} />
      <Text variant="caption" ink="body" numberOfLines={2} style={{ marginBottom: 'auto' }}>
        {product.name}
      </Text>
      <FittedAmount variant="label" ink="navy">
        {format.money(product.unitPrice)}
      </FittedAmount>
      <View style={{ position: 'absolute', top: space.xs, left: space.xs, maxWidth: width - space.sm }}>
        <StockFlag product={product} />
      </View>
    </Tappable>
  );
}

export function FeaturedShelf({ products }: { products: HomeProduct[] }): ReactElement {
  const { t } = useTranslation();
  // A mouse needs the scroll bar; a finger does not.
  const { wide } = useLayout();
  const manage = (): void => open('Featured');
  return (
    <Card
      title={t('home.featured.title')}
      action={
        <HeadingLink
          label={t('home.featured.manage')}
          name={t('home.featured.manageNamed')}
          onPress={manage}
        />
      }
    >
      {products.length === 0 ? (
        <LinkRow
          icon="star-outline"
          tone="amber"
          title={t('home.featured.none')}
          subtitle={t('home.featured.noneHint')}
          onPress={manage}
        />
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={wide}
          style={{ marginHorizontal: -space.lg }}
          contentContainerStyle={{ gap: space.md, paddingHorizontal: space.lg }}
        >
          {products.map((product) => (
            <ShelfItem key={product.id} product={product} />
          ))}
        </ScrollView>
      )}
    </Card>
  );
}
