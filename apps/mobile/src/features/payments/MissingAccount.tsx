import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components';
import { PayoutAccountSheet } from '@/features/settings';
import { useIsOwner } from '@/hooks/usePermissions';
import { useSeller } from '@/services/session-store';

/** Asks for a payout account until there is one. */
export function MissingAccount(): ReactElement {
  const { t } = useTranslation();
  const owner = useIsOwner();
  const { payoutAccountRef } = useSeller();
  const [adding, setAdding] = useState(false);
  const add = (
    <Button
      label={t('payments.account.add')}
      aria-label={t('payments.account.addNamed')}
      writes="owner"
      onPress={() => setAdding(true)}
    />
  );
  return (
    <>
      {payoutAccountRef === null && (
        <Notice
          icon="card-outline"
          title={t('payments.account.none')}
          message={owner ? undefined : t('payments.account.ownerOnly')}
          action={owner && add}
        />
      )}
      {adding && <PayoutAccountSheet onClose={() => setAdding(false)} />}
    </>
  );
}
