import { threadApi, threadFilter } from '@seller-console/domain/inbox';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, EmptyState, Screen } from '@/components';
import { Segments } from '@/components/choices';
import { SearchField } from '@/components/fields';
import { List } from '@/components/List';
import { SplitView } from '@/components/SplitView';
import { space } from '@/constants/theme';
import { useApi, useApiList } from '@/hooks/useApi';
import { useLayout } from '@/hooks/useLayout';
import { useSearch } from '@/hooks/useSearch';
import { open, useParams, useSetParams } from '@/services/navigation';
import { ThreadPane } from './ThreadPane';
import { ThreadRow } from './ThreadRow';

export default function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const { desktop } = useLayout();
  const params = useParams<'Inbox'>();
  const setParams = useSetParams<'Inbox'>();
  const filter = threadFilter.catch('all').parse(params.filter);
  const { q, field: search } = useSearch();
  const threads = useApiList(threadApi.list, { query: { filter, q } }, { keepPrevious: q !== '' });
  const counts = useApi(threadApi.counts, {}).data;

  const countOf = { all: 0, unread: counts?.unread, needs_reply: counts?.needsReply, enquiries: 0 };
  const filters = threadFilter.options.map((value) => ({
    value,
    label: t(`inbox.filters.${value}`),
    count: countOf[value] || undefined,
  }));
  const searchField = <SearchField label={t('inbox.search')} {...search} />;
  const list = (
    <List
      source={threads}
      flush={desktop}
      row={(thread) => (
        <ThreadRow
          thread={thread}
          selected={desktop && thread.id === params.id}
          searching={q !== ''}
          onPress={() => (desktop ? setParams({ id: thread.id }) : open('Thread', { id: thread.id }))}
        />
      )}
      empty={
        q ? (
          <EmptyState
            icon="search-outline"
            title={t('common.noMatches')}
            hint={t('inbox.empty.searchHint')}
          />
        ) : (
          <EmptyState
            icon="chatbubbles-outline"
            tone="green"
            title={t(`inbox.empty.${filter}`)}
            hint={t('inbox.empty.hint')}
          />
        )
      }
    />
  );

  return (
    <Screen
      title={t('inbox.title')}
      subtitle={t('inbox.subtitle')}
      level="tab"
      icon="chatbubbles-outline"
      body="fill"
      overlap={
        <Segments
          label={t('inbox.show')}
          options={filters}
          value={filter}
          onChange={(chosen) => setParams({ filter: chosen })}
        />
      }
      toolbar={!desktop && searchField}
    >
      {desktop ? (
        <SplitView
          list={
            <Column gap="none" grow style={{ paddingTop: space.md }}>
              {searchField}
              {list}
            </Column>
          }
          detail={<ThreadPane id={params.id} onClose={() => setParams({ id: undefined })} />}
        />
      ) : (
        list
      )}
    </Screen>
  );
}
