import { MAX_PAGE } from '@seller-console/domain';
import { productApi } from '@seller-console/domain/products';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FooterButton } from '@/components/ScreenButtons';
import { useFeatureProducts } from '@/features/featuring';
import { useTask } from '@/hooks/useTask';
import { api } from '@/services/api';
import { refreshTopics } from '@/services/query-cache';
import { toast } from '@/services/toast';

interface SelectionProps {
  chosen: string[];
  /** Null ends the selecting. */
  onChoose(ids: string[] | null): void;
}

export function FeatureButtons({ chosen, onChoose }: SelectionProps): ReactElement {
  const { t } = useTranslation();
  const feature = useFeatureProducts();
  return (
    <FooterButton
      icon="star"
      label={t('products.select.feature', { count: chosen.length })}
      writes="owner"
      disabled={chosen.length === 0}
      onPress={() => {
        feature(chosen);
        onChoose(null);
      }}
    />
  );
}

async function draftsMatching(q: string): Promise<string[]> {
  const ids: string[] = [];
  let cursor: string | undefined;
  do {
    const page = await api(productApi.list, { query: { q, status: 'draft', cursor, limit: MAX_PAGE } });
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return ids;
}

/** Publishes one draft after another. A failure stops it, and those that are left stay selected. */
export function PublishButtons(props: SelectionProps & { q: string; onPublished(): void }): ReactElement {
  const { chosen, onChoose, q, onPublished } = props;
  const { t } = useTranslation();
  const [done, setDone] = useState<number>();
  const selectAll = useTask(async () => onChoose(await draftsMatching(q)));
  const stopped = useRef(false);
  useEffect(() => {
    stopped.current = false;
    return () => void (stopped.current = true);
  }, []);

  async function publish(): Promise<void> {
    let count = 0;
    const published = (): string => t('products.select.published', { count });
    try {
      for (const id of chosen) {
        if (stopped.current) break;
        setDone(count);
        await api(productApi.publish, { params: { id } });
        count++;
      }
      toast.success(published());
      if (!stopped.current) onPublished();
    } catch (error) {
      toast.error(error, { detail: count > 0 ? published() : undefined });
      if (!stopped.current) onChoose(chosen.slice(count));
    }
    setDone(undefined);
    void refreshTopics(productApi.publish.topics);
  }

  const busy = done !== undefined;
  const total = chosen.length;
  return (
    <>
      <FooterButton
        kind="outline"
        writes="owner"
        label={t('products.select.all')}
        busy={selectAll.busy}
        disabled={busy}
        onPress={selectAll.start}
      />
      <FooterButton
        writes="owner"
        label={
          busy
            ? t('products.select.progress', { done, total })
            : t('products.select.publish', { count: total })
        }
        busy={busy}
        disabled={total === 0}
        onPress={publish}
      />
    </>
  );
}
