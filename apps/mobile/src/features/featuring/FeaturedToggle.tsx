import { featuringApi, type ShelfEdit } from '@seller-console/domain/featuring';
import type { Product } from '@seller-console/domain/products';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components';
import { useAction } from '@/hooks/useAction';
import { haptics } from '@/services/haptics';
import { refreshTopics } from '@/services/query-cache';
import { IN_TURN, showRefusedEdit } from './refusals';

/** A star that changes at once, and changes back if the server refuses. */
export function FeaturedToggle(props: { product: Pick<Product, 'id' | 'name' | 'featured'> }): ReactElement {
  const { id, name } = props.product;
  const { t } = useTranslation();
  const edit = useAction(featuringApi.edit, { ...IN_TURN, onError: showRefusedEdit });
  // It names its product because a list reuses a row for another one.
  const [wish, setWish] = useState<{ id: string; featured: boolean } | null>(null);
  const featured = wish?.id === id ? wish.featured : props.product.featured;

  async function toggle(): Promise<void> {
    const next = { id, featured: !featured };
    const body: ShelfEdit = featured
      ? { action: 'remove', productId: id }
      : { action: 'add', productIds: [id] };
    haptics.tick();
    setWish(next);
    await edit.mutateAsync({ body }).then(
      () => refreshTopics(['products']),
      () => undefined,
    );
    setWish((latest) => (latest === next ? null : latest));
  }

  return (
    <IconButton
      role="switch"
      aria-checked={featured}
      label={t('featuring.toggle', { name })}
      icon={featured ? 'star' : 'star-outline'}
      ink={featured ? 'orange' : 'muted'}
      writes="owner"
      onPress={toggle}
    />
  );
}
