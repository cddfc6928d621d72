import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, confirm } from '@/components';
import { countUnsentReplies } from '@/features/inbox';
import { signOut } from '@/services/session';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const leave = async (): Promise<void> => {
    const count = countUnsentReplies();
    const warning = {
      title: t('settings.unsent.title'),
      message: t('settings.unsent.message', { count }),
      confirmLabel: t('settings.unsent.confirm'),
      cancelLabel: t('settings.unsent.stay'),
      danger: true,
    };
    if (count === 0 || (await confirm(warning))) await signOut();
  };
  return <Button kind="danger" icon="log-out-outline" label={t('accounts.signOut')} onPress={leave} />;
}
