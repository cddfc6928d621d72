import { productApi } from '@seller-console/domain/products';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Missing, Screen } from '@/components';
import { useApi } from '@/hooks/useApi';
import { useParams } from '@/services/navigation';
import { ProductEditor } from './ProductEditor';

export default function ProductEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useParams<'ProductEditor'>();
  const product = useApi(productApi.get, { params: { id } }, { enabled: id !== 'new' });
  if (id === 'new' || product.data) return <ProductEditor key={id} product={product.data} />;
  return (
    <Screen title={t('products.editor.title')}>
      <Missing query={product} />
    </Screen>
  );
}
