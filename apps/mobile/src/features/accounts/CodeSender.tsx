import { authApi, CODE_MINUTES } from '@seller-console/domain/accounts';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Text } from '@/components';
import { useAction } from '@/hooks/useAction';
import { toast } from '@/services/toast';

interface CodeSenderProps {
  email: string;
  alreadySent?: boolean;
  /** Where the code is typed. */
  children: ReactNode;
}

export function CodeSender({ email, alreadySent = false, children }: CodeSenderProps): ReactElement {
  const { t } = useTranslation();
  const [sent, setSent] = useState(alreadySent);
  const send = useAction(authApi.code, {
    onSuccess: () => (sent ? toast.info(t('accounts.code.sentAgain')) : setSent(true)),
  });
  const sendButton = (
    <Button
      kind="outline"
      icon="mail-outline"
      label={t(sent ? 'accounts.code.again' : 'accounts.code.send')}
      writes="anyone"
      busy={send.isPending}
      onPress={() => send.mutate({ body: { email } })}
    />
  );
  return (
    <>
      {sent ? (
        <Text role="status">{t('accounts.code.sent', { email, minutes: CODE_MINUTES })}</Text>
      ) : (
        sendButton
      )}
      {children}
      {sent && sendButton}
    </>
  );
}
