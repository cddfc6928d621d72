import { MAX_APPROVED_TOGETHER, returnApi, returnStatus } from '@seller-console/domain/returns';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Row, Screen } from '@/components';
import { Segments } from '@/components/choices';
import { SearchField } from '@/components/fields';
import { List } from '@/components/List';
import { FooterButton, HeaderButton } from '@/components/ScreenButtons';
import { useApi, useApiList } from '@/hooks/useApi';
import { useMinuteTick } from '@/hooks/useMinuteTick';
import { useSearch } from '@/hooks/useSearch';
import { open, useParams, useSetParams } from '@/services/navigation';
import { toast } from '@/services/toast';
import { ApproveSheet } from './ApproveSheet';
import { ReturnRow } from './ReturnRow';

const SEGMENTS = [...returnStatus.options, 'all'] as const;

export default function ReturnsScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useParams<'Returns'>();
  const setParams = useSetParams<'Returns'>();
  const segment = SEGMENTS.find((name) => name === params.status) ?? 'requested';
  const { q, field: search } = useSearch();
  const status = segment === 'all' ? undefined : segment;
  const list = useApiList(returnApi.list, { query: { status, q } }, { keepPrevious: q !== '' });
  const counts = useApi(returnApi.counts, {}).data;

  useMinuteTick();
  const [ticked, setTicked] = useState<string[] | null>(null);
  const [approving, setApproving] = useState(false);
  const waiting = list.items.filter((item) => item.status === 'requested').map((item) => item.id);
  // Only what is on show is approved: a search or a colleague's decision can take a ticked return away.
  const selected = waiting.filter((id) => ticked?.includes(id));
  const selecting = ticked !== null && segment === 'requested';

  function select(ids: string[]): void {
    if (ids.length > MAX_APPROVED_TOGETHER)
      toast.info(t('returns.list.limit', { count: MAX_APPROVED_TOGETHER }));
    setTicked(ids.slice(0, MAX_APPROVED_TOGETHER));
  }
  const selectionOf = (id: string) => ({
    selected: selected.includes(id),
    toggle: () =>
      select(selected.includes(id) ? selected.filter((other) => other !== id) : [...selected, id]),
  });

  const empty = q ? (
    <EmptyState
      icon="search-outline"
      title={t('common.noMatches')}
      hint={t('returns.list.noMatchesHint')}
      action={
        status && <Button label={t('returns.list.searchAll')} onPress={() => setParams({ status: 'all' })} />
      }
    />
  ) : (
    <EmptyState
      icon="arrow-undo-outline"
      tone="red"
      title={t(`returns.list.empty.${segment}`)}
      hint={t('returns.list.emptyHint')}
    />
  );

  return (
    <Screen
      title={t('returns.title')}
      subtitle={t('returns.subtitle')}
      level="section"
      icon="arrow-undo-outline"
      body="fill"
      actions={
        <HeaderButton
          icon="settings-outline"
          label={t('returns.settings.title')}
          onPress={() => open('RefundSettings')}
        />
      }
      overlap={
        <Segments
          label={t('returns.list.statuses')}
          options={SEGMENTS.map((value) => ({
            value,
            label: t(`returns.status.${value}`),
            count: value === 'all' ? undefined : counts?.[value],
          }))}
          value={segment}
          onChange={(next) => setParams({ status: next })}
        />
      }
      toolbar={
        <Row>
          <SearchField grow label={t('returns.list.search')} {...search} />
          {selecting && <Button kind="outline" label={t('common.cancel')} onPress={() => setTicked(null)} />}
          {!selecting && segment === 'requested' && waiting.length > 1 && (
            <Button
              kind="outline"
              writes="member"
              label={t('returns.list.select')}
              onPress={() => setTicked([])}
            />
          )}
        </Row>
      }
      footer={
        selecting && (
          <>
            <FooterButton
              kind="outline"
              label={t('returns.list.selectAll')}
              onPress={() => select(waiting)}
            />
            <FooterButton
              writes="member"
              icon="checkmark"
              label={t('returns.list.approveSelected', { count: selected.length })}
              disabled={selected.length === 0}
              onPress={() => setApproving(true)}
            />
          </>
        )
      }
    >
      <List
        key={segment}
        source={list}
        extraData={ticked}
        empty={empty}
        row={(item) => <ReturnRow item={item} selection={selecting ? selectionOf(item.id) : undefined} />}
      />
      <ApproveSheet
        ids={selected}
        visible={approving}
        onClose={() => setApproving(false)}
        onDecided={() => setTicked(null)}
      />
    </Screen>
  );
}
