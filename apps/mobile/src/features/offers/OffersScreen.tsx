import { offerApi } from '@seller-console/domain/offers';
import { productApi } from '@seller-console/domain/products';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '@/components';
import { List } from '@/components/List';
import { FooterButton } from '@/components/ScreenButtons';
import { useApi, useApiList } from '@/hooks/useApi';
import { useFormat } from '@/hooks/useFormat';
import { useLayout } from '@/hooks/useLayout';
import { useParams } from '@/services/navigation';
import { OfferCard } from './OfferCard';
import { OfferSheet } from './OfferSheet';

export default function OffersScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { wide } = useLayout();
  const params = { id: useParams<'Offers'>().productId };
  const product = useApi(productApi.get, { params }).data;
  const offers = useApiList(offerApi.list, { params });
  const [creating, setCreating] = useState(false);
  const add = product && product.status !== 'archived' && (
    <FooterButton
      kind={wide ? 'accent' : 'primary'}
      icon="add"
      label={t('offers.new')}
      writes="owner"
      onPress={() => setCreating(true)}
    />
  );
  return (
    <Screen
      title={t('offers.title')}
      subtitle={product && `${format.money(product.unitPrice)} · ${product.name}`}
      body="fill"
      actions={wide && add}
      footer={!wide && add}
    >
      <List
        source={offers}
        row={(offer) => <OfferCard offer={offer} />}
        empty={
          <EmptyState
            icon="pricetags-outline"
            tone="orange"
            title={t('offers.empty')}
            hint={t('offers.emptyHint')}
          />
        }
      />
      {creating && product && <OfferSheet product={product} onClose={() => setCreating(false)} />}
    </Screen>
  );
}
