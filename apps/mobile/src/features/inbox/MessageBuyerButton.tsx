import { threadApi } from '@seller-console/domain/inbox';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components';
import { useAction } from '@/hooks/useAction';
import { open } from '@/services/navigation';
import { addToDraft } from './stores';

interface Props {
  orderId: string;
  /** Ready text for the reply box. The seller still sends it. */
  draft?: string;
}

export function MessageBuyerButton({ orderId, draft }: Props): ReactElement {
  const { t } = useTranslation();
  const openThread = useAction(threadApi.openForOrder, {
    onSuccess({ id }) {
      if (draft) addToDraft(id, draft);
      open('Thread', { id });
    },
  });
  return (
    <Button
      kind="outline"
      icon="chatbubble-outline"
      label={t('inbox.messageBuyer')}
      writes="member"
      busy={openThread.isPending}
      onPress={() => openThread.mutate({ body: { orderId } })}
    />
  );
}
