import { localDate, today } from '@seller-console/domain';
import type { Thread } from '@seller-console/domain/inbox';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Card, Column, Pill, Row, Text } from '@/components';
import { space } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useSeller } from '@/services/session-store';
import { BuyerInitials } from './BuyerInitials';
import { useDrafts, useUnsentReplies } from './stores';
import { WaitingPill } from './WaitingPill';

interface Props {
  thread: Thread;
  selected: boolean;
  /** The preview is then the text that matched, from either side. */
  searching: boolean;
  onPress(): void;
}

export function ThreadRow({ thread, selected, searching, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { timeZone } = useSeller();
  const { id, kind, unreadCount, lastAt, orderNumber, waitingSince } = thread;
  const draft = useDrafts(({ drafts }) => (selected ? undefined : drafts[id]?.trim()));
  const unsent = useUnsentReplies(id);
  const failed = unsent.some(({ failure }) => failure);

  const [day, now] = [localDate(lastAt, timeZone), today(timeZone)];
  const thisYear = day.slice(0, 4) === now.slice(0, 4);
  const when = day === now ? format.time(lastAt) : format.date(lastAt, thisYear ? 'D MMM' : undefined);

  function preview(): string {
    if (searching) return thread.preview;
    if (draft) return t('inbox.draft', { text: draft });
    const own = unsent.at(-1)?.body ?? (thread.lastFrom === 'seller' && thread.preview);
    return own ? t('inbox.fromYou', { text: own }) : thread.preview;
  }

  return (
    <Card onPress={onPress} selected={selected} style={{ padding: space.md }}>
      <Row gap="md" align="flex-start">
        <BuyerInitials name={thread.buyerCompany} />
        <Column gap="xxs" grow>
          <Row>
            <Text variant="strong" numberOfLines={1} grow>
              {thread.buyerCompany}
            </Text>
            <Text variant="caption" ink={unreadCount > 0 ? 'orange' : 'muted'}>
              {when}
            </Text>
          </Row>
          <Row>
            <Text ink={unreadCount > 0 ? 'strong' : 'muted'} numberOfLines={1} grow>
              {preview()}
            </Text>
            {unreadCount > 0 && (
              <Column role="img" aria-label={t('inbox.unread', { count: unreadCount })}>
                <Badge count={unreadCount} />
              </Column>
            )}
          </Row>
          <Row gap="xs" wrap>
            {kind === 'enquiry' && <Pill tone="purple" label={t('inbox.kinds.enquiry')} />}
            {orderNumber && <Pill tone="blue" label={t('inbox.order', { number: orderNumber })} />}
            {unsent.length > 0 ? (
              <Pill
                tone={failed ? 'red' : 'amber'}
                label={t(failed ? 'inbox.delivery.failed' : 'inbox.delivery.queued')}
              />
            ) : (
              waitingSince && <WaitingPill since={waitingSince} />
            )}
          </Row>
        </Column>
      </Row>
    </Card>
  );
}
