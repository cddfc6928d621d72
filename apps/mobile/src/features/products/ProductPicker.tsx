import { productApi, type Product, type ProductStatus } from '@seller-console/domain/products';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Loaded, Sheet, Tappable, Text } from '@/components';
import { SearchField } from '@/components/fields';
import { ShowMore } from '@/components/ShowMore';
import { PictureLine } from '@/features/media';
import { useApiList } from '@/hooks/useApi';
import { useFormat } from '@/hooks/useFormat';
import { useLayout } from '@/hooks/useLayout';
import { useSearch } from '@/hooks/useSearch';
import { StockLevel } from './ProductPills';

interface PickerProps {
  visible: boolean;
  title: string;
  status?: ProductStatus;
  /** False offers only products that are not featured. */
  featured?: boolean;
  /** Shown when there is nothing to pick. */
  none: string;
  /** The caller closes the picker. */
  onPick(product: Product): void;
  onClose(): void;
}

function Matches({ status, featured, none, onPick }: PickerProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { desktop } = useLayout();
  const { q, field: search } = useSearch();
  const products = useApiList(
    productApi.list,
    { query: { q, status, featured, limit: 20 } },
    { keepPrevious: q !== '' },
  );
  const choice = (product: Product): ReactElement => (
    <Tappable key={product.id} onPress={() => onPick(product)}>
      <PictureLine imageId={product.imageIds[0]} title={product.name} caption={product.sku}>
        <Column gap="none" align="flex-end">
          <Text variant="strong" ink="navy">
            {format.money(product.unitPrice)}
          </Text>
          <StockLevel product={product} />
        </Column>
      </PictureLine>
    </Tappable>
  );
  return (
    <>
      <SearchField label={t('products.search')} autoFocus={desktop} {...search} />
      <Loaded query={products}>
        {() =>
          products.items.length > 0 ? (
            products.items.map(choice)
          ) : (
            <Text ink="muted">{q ? t('common.noMatches') : none}</Text>
          )
        }
      </Loaded>
      <ShowMore list={products} />
    </>
  );
}

export function ProductPicker(props: PickerProps): ReactElement {
  return (
    <Sheet steady visible={props.visible} title={props.title} onClose={props.onClose}>
      <Matches {...props} />
    </Sheet>
  );
}
