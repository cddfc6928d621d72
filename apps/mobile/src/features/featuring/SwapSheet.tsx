import { MAX_FEATURED } from '@seller-console/domain/featuring';
import { productApi, type Product } from '@seller-console/domain/products';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, Loaded, Row, Sheet, Tappable } from '@/components';
import { useApi } from '@/hooks/useApi';
import { useCanWrite } from '@/hooks/usePermissions';
import { ProductLine } from './ProductLine';
import { StockFlag } from './StockFlag';

interface SwapSheetProps {
  newcomerId: string;
  shelf: Product[];
  onSwap(leaving: Product, newcomer: Product): void;
  onClose(): void;
}

export function SwapSheet({ newcomerId, shelf, onSwap, onClose }: SwapSheetProps): ReactElement {
  const { t } = useTranslation();
  const canSwap = useCanWrite('owner');
  const query = useApi(productApi.get, { params: { id: newcomerId } });
  return (
    <Sheet
      visible
      title={t('featuring.swap.title', { max: MAX_FEATURED })}
      subtitle={query.data && t('featuring.swap.subtitle', { name: query.data.name })}
      onClose={onClose}
    >
      <Loaded query={query}>
        {(newcomer) =>
          shelf.map((product, position) => (
            <Tappable
              key={product.id}
              aria-label={t('featuring.swap.out', { name: product.name })}
              disabled={!canSwap}
              onPress={() => onSwap(product, newcomer)}
            >
              <Row>
                <ProductLine product={product} place={position + 1} />
                <StockFlag product={product} />
                <Icon name="swap-horizontal" />
              </Row>
            </Tappable>
          ))
        }
      </Loaded>
    </Sheet>
  );
}
