import { addDays, today, type LocalDate } from '@seller-console/domain';
import type { QueuedReply } from '@seller-console/domain/inbox';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Column, Icon, Row, Text } from '@/components';
import { radius, space } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { themedStyles } from '@/hooks/useTheme';
import { messageOf } from '@/services/i18n';
import { useSeller } from '@/services/session-store';
import { retryReply, takeBackReply, useSending } from './outbox';
import type { TranscriptRow } from './transcript-rows';

const DELIVERY_ICONS = {
  queued: 'time-outline',
  sending: 'arrow-up',
  sent: 'checkmark',
  failed: 'alert-circle',
} as const;

function Delivery({ state }: { state: keyof typeof DELIVERY_ICONS }): ReactElement {
  const { t } = useTranslation();
  const ink = state === 'failed' ? 'red' : state === 'queued' ? 'amber' : 'muted';
  return (
    <Row gap="xxs">
      <Icon name={DELIVERY_ICONS[state]} size={14} ink={ink} />
      <Text variant="caption" ink={ink}>
        {t(`inbox.delivery.${state}`)}
      </Text>
    </Row>
  );
}

function Bubble({ own, body, children }: { own: boolean; body: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="xxs" align={own ? 'flex-end' : 'flex-start'} style={styles.row}>
      <View style={[styles.bubble, own ? styles.own : styles.theirs]}>
        <Text selectable ink={own ? 'onPrimary' : 'strong'}>
          {body}
        </Text>
      </View>
      {children}
    </Column>
  );
}

function Separator({ label, accent }: { label: string; accent?: boolean }): ReactElement {
  const styles = useStyles();
  const rule = <View style={[styles.rule, accent && styles.accentRule]} />;
  return (
    <Row gap="md" style={styles.separator}>
      {rule}
      <Text variant="tag" ink={accent ? 'orange' : 'muted'}>
        {label}
      </Text>
      {rule}
    </Row>
  );
}

function DaySeparator({ day }: { day: LocalDate }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const now = today(useSeller().timeZone);
  const near = { [now]: t('inbox.today'), [addDays(now, -1)]: t('inbox.yesterday') };
  return <Separator label={near[day] ?? format.date(day, 'ddd D MMM YYYY')} />;
}

export function UnsentBubble({ reply }: { reply: QueuedReply }): ReactElement {
  const { t } = useTranslation();
  const sending = useSending(({ clientId }) => clientId === reply.clientId);
  return (
    <Bubble own body={reply.body}>
      <Delivery state={reply.failure ? 'failed' : sending ? 'sending' : 'queued'} />
      {reply.failure && (
        <>
          <Text variant="caption" ink="red" align="right">
            {messageOf(reply.failure)}
          </Text>
          <Row>
            <Button kind="plain" label={t('inbox.edit')} onPress={() => takeBackReply(reply)} />
            <Button kind="plain" label={t('common.retry')} onPress={() => retryReply(reply)} />
          </Row>
        </>
      )}
    </Bubble>
  );
}

export function TranscriptEntry({ row }: { row: TranscriptRow }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  if ('reply' in row) return <UnsentBubble reply={row.reply} />;
  const { from, body, at } = row.message;
  return (
    <View>
      {row.startsDay && <DaySeparator day={row.startsDay} />}
      {row.firstUnread && <Separator accent label={t('inbox.firstUnread')} />}
      <Bubble own={from === 'seller'} body={body}>
        <Row>
          <Text variant="caption">{format.time(at)}</Text>
          {from === 'seller' && <Delivery state="sent" />}
        </Row>
      </Bubble>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  row: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  bubble: {
    maxWidth: '85%',
    borderRadius: radius.card,
    borderWidth: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  own: { backgroundColor: theme.primary, borderColor: theme.primary, borderBottomRightRadius: space.xs },
  theirs: { backgroundColor: theme.card, borderColor: theme.border, borderBottomLeftRadius: space.xs },
  separator: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  rule: { flex: 1, height: 1, backgroundColor: theme.border },
  accentRule: { backgroundColor: theme.accent },
}));
