import { threadApi, type ThreadDetail, type ThreadOrder } from '@seller-console/domain/inbox';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Button, Column, LinkRow, Missing, ORDER_TONES, Pill, Row } from '@/components';
import { space } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles } from '@/hooks/useTheme';
import { useOnline } from '@/services/connectivity';
import { open } from '@/services/navigation';
import { UnsentBubble } from './Bubbles';
import { holdThread } from './cache';
import { MessageList } from './MessageList';
import { ReplyBox } from './ReplyBox';
import { useUnsentReplies } from './stores';
import { useTranscript } from './useTranscript';
import { WaitingPill } from './WaitingPill';

function OrderStrip({ order }: { order: ThreadOrder }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const tracking = order.trackingNo && t('inbox.tracking', { number: order.trackingNo });
  return (
    <Column style={useStyles().order}>
      <LinkRow
        icon="receipt-outline"
        tone={ORDER_TONES[order.status]}
        title={t('inbox.order', { number: order.number })}
        subtitle={[format.money(order.subtotal), tracking].filter(Boolean).join(' · ')}
        action={<Pill label={t(`orders.status.${order.status}`)} tone={ORDER_TONES[order.status]} />}
        onPress={() => open('Order', { id: order.id })}
      />
    </Column>
  );
}

/** Everything below a thread's heading. Give it the thread's id as its key. */
export function Conversation({ thread }: { thread: ThreadDetail }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const online = useOnline();
  const { messages, behind, error, retry, loadOlder } = useTranscript(thread);
  const markAnswered = useAction(threadApi.markAnswered, { onSuccess: holdThread });
  const replies = useUnsentReplies(thread.id);
  const upToSeq = messages?.at(-1)?.seq ?? 0;

  // The list opens at the first unread message, so it waits for that message if it can be had.
  const [opened, setOpened] = useState(false);
  if (!opened && messages && (!behind || !online || error)) setOpened(true);

  return (
    <Column gap="none" grow style={styles.page}>
      {thread.order && <OrderStrip order={thread.order} />}
      {opened && messages ? (
        <MessageList thread={thread} messages={messages} loadOlder={loadOlder} />
      ) : (
        <ScrollView tabIndex={0}>
          <Column style={styles.missing}>
            <Missing query={{ data: undefined, error, refetch: retry }} />
          </Column>
          {replies.map((reply) => (
            <UnsentBubble key={reply.clientId} reply={reply} />
          ))}
        </ScrollView>
      )}
      {thread.waitingSince && (
        <Row wrap gap="none" justify="space-between" style={styles.waiting}>
          <WaitingPill since={thread.waitingSince} />
          <Button
            kind="plain"
            label={t('inbox.noReplyNeeded')}
            writes="member"
            onPress={() => markAnswered.mutate({ params: { id: thread.id }, body: { upToSeq } })}
          />
        </Row>
      )}
      <ReplyBox thread={thread} upToSeq={upToSeq} />
    </Column>
  );
}

const useStyles = themedStyles((theme) => ({
  page: { backgroundColor: theme.page },
  order: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: theme.card,
    borderBottomWidth: 1,
    borderColor: theme.border,
  },
  missing: { padding: space.lg },
  waiting: { paddingLeft: space.lg, paddingRight: space.sm },
}));
