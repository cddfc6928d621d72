import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components';
import { useIsOwner } from '@/hooks/usePermissions';
import { useSeller } from '@/services/session-store';

/** Asks for a payout account until there is one. */
export function MissingAccount({ onAdd }: { onAdd(): void }): ReactElement | null {
  const { t } = useTranslation();
  const owner = useIsOwner();
  if (useSeller().payoutAccountRef !== null) return null;
  const add = (
    <Button
      label={t('payments.account.add')}
      aria-label={t('payments.account.addNamed')}
      writes="owner"
      onPress={onAdd}
    />
  );
  return (
    <Notice
      icon="card-outline"
      title={t('payments.account.none')}
      message={owner ? undefined : t('payments.account.ownerOnly')}
      action={owner && add}
    />
  );
}
