import { threadApi, type Thread } from '@seller-console/domain/inbox';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components';
import { useAction } from '@/hooks/useAction';
import { holdThread } from './cache';

/** Leaves the thread as it marks it, since a thread on screen is being read. */
export function MarkUnreadButton({
  thread,
  kind,
  onMarked,
}: {
  thread: Thread;
  kind: 'header' | 'plain';
  onMarked(): void;
}): ReactElement {
  const { t } = useTranslation();
  const markUnread = useAction(threadApi.markUnread, {
    onSuccess(marked) {
      onMarked();
      holdThread(marked);
    },
  });
  return (
    <IconButton
      kind={kind}
      icon="mail-unread-outline"
      label={t('inbox.markUnread')}
      writes="anyone"
      disabled={thread.lastSeq === 0}
      onPress={() => markUnread.mutate({ params: { id: thread.id } })}
    />
  );
}
