import { teamApi } from '@seller-console/domain/accounts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, LinkRow, Notice, Text } from '@/components';
import { useAction } from '@/hooks/useAction';
import { useApi } from '@/hooks/useApi';
import { reloadAccount } from '@/services/session';
import { AddressProofSheet } from './AddressProofSheet';

/** The other way in: joining a business rather than registering one. */
export function Invitations({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const standing = useApi(teamApi.standing, {}).data;
  const accept = useAction(teamApi.accept, { onSuccess: reloadAccount });
  const [proving, setProving] = useState(false);
  return (
    <>
      {standing?.invitations.map(({ id, businessName: name }) => (
        <Notice
          key={id}
          tone="green"
          icon="people-outline"
          title={t('accounts.registration.invited', { name })}
          action={
            <Button
              label={t('accounts.registration.join')}
              aria-label={t('accounts.registration.joinNamed', { name })}
              writes="anyone"
              busy={accept.isPending}
              onPress={() => accept.mutate({ params: { id } })}
            />
          }
        />
      ))}
      {standing?.addressProved === false && (
        <LinkRow
          icon="people-outline"
          tone="green"
          title={t('accounts.registration.expectingInvitation')}
          subtitle={t('accounts.proof.title')}
          onPress={() => setProving(true)}
        />
      )}
      {standing?.addressProved && standing.invitations.length === 0 && (
        <Text variant="caption">{t('accounts.registration.noInvitation', { email })}</Text>
      )}
      {proving && <AddressProofSheet email={email} onClose={() => setProving(false)} />}
    </>
  );
}
