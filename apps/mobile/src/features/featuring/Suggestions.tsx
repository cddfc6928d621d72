import { featuringApi, SUGGESTION_DAYS, type Suggestion } from '@seller-console/domain/featuring';
import type { Product } from '@seller-console/domain/products';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, IconButton, Loaded, Row, Text } from '@/components';
import { useApi } from '@/hooks/useApi';
import { useFormat } from '@/hooks/useFormat';
import { ProductLine } from './ProductLine';

export function Suggestions({ onFeature }: { onFeature(product: Product): void }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useApi(featuringApi.suggestions, {});
  const row = ({ product, reason, units }: Suggestion, index: number): ReactElement => (
    <Fragment key={product.id}>
      {index > 0 && <Divider />}
      <Row>
        <ProductLine product={product}>
          <Text variant="tag" ink={reason === 'slow' ? 'purple' : 'green'}>
            {t(`featuring.suggestions.${reason}`)}
          </Text>
          <Text variant="caption">
            {t('featuring.suggestions.figures', {
              units: format.number(units),
              days: SUGGESTION_DAYS,
              stock: format.number(product.stock),
            })}
          </Text>
        </ProductLine>
        <IconButton
          kind="outline"
          icon="add"
          label={t('featuring.toggle', { name: product.name })}
          writes="owner"
          onPress={() => onFeature(product)}
        />
      </Row>
    </Fragment>
  );
  return (
    <Card title={t('featuring.suggestions.title')} icon="bulb-outline" tone="amber">
      <Loaded query={query}>
        {({ items }) =>
          items.length > 0 ? items.map(row) : <Text ink="muted">{t('featuring.suggestions.none')}</Text>
        }
      </Loaded>
    </Card>
  );
}
