import { productApi, type Product, type ProductStatus } from '@seller-console/domain/products';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Column, Loaded, Row, SearchField, Sheet, Tappable, Text } from '@/components';
import { MediaImage } from '@/features/media';
import { useApiList } from '@/hooks/useApi';
import { useDebounced } from '@/hooks/useDebounced';
import { useFormat } from '@/hooks/useFormat';

interface PickerProps {
  visible: boolean;
  title: string;
  status?: ProductStatus;
  /** False offers only products that are not featured. */
  featured?: boolean;
  /** The caller closes the picker. */
  onPick(product: Product): void;
  onClose(): void;
}

function Matches({ status, featured, onPick }: PickerProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [search, setSearch] = useState('');
  const q = useDebounced(search.trim());
  const products = useApiList(
    productApi.list,
    { query: { q, status, featured, limit: 20 } },
    { keepPrevious: true },
  );
  const choice = (product: Product): ReactElement => (
    <Tappable key={product.id} onPress={() => onPick(product)}>
      <Row gap="md">
        <MediaImage id={product.imageIds[0]} size={48} />
        <Column gap="none" grow>
          <Text variant="strong" numberOfLines={2}>
            {product.name}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {product.sku} · {t('products.stock.enough', { units: format.number(product.stock) })}
          </Text>
        </Column>
        <Text variant="strong" ink="navy">
          {format.money(product.unitPrice)}
        </Text>
      </Row>
    </Tappable>
  );
  return (
    <>
      <SearchField label={t('products.search')} value={search} onChange={setSearch} />
      <Loaded query={products}>
        {() =>
          products.items.length > 0 ? (
            products.items.map(choice)
          ) : (
            <Text ink="muted">{t('common.noMatches')}</Text>
          )
        }
      </Loaded>
      {products.hasNextPage && (
        <Button
          kind="plain"
          label={t('products.showMore')}
          busy={products.isFetchingNextPage}
          onPress={() => products.fetchNextPage()}
        />
      )}
    </>
  );
}

export function ProductPicker(props: PickerProps): ReactElement {
  return (
    <Sheet visible={props.visible} title={props.title} onClose={props.onClose}>
      <Matches {...props} />
    </Sheet>
  );
}
