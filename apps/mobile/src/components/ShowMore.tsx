import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';

interface Paged {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage(): unknown;
}

/** Fetches the next page of a list that does not scroll by itself. */
export function ShowMore({ list }: { list: Paged }): ReactElement | null {
  const { t } = useTranslation();
  if (!list.hasNextPage) return null;
  return (
    <Button
      kind="plain"
      label={t('common.showMore')}
      busy={list.isFetchingNextPage}
      onPress={list.fetchNextPage}
    />
  );
}
