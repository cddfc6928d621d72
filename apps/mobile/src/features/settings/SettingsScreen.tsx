import { teamApi } from '@seller-console/domain/accounts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, LinkRow, Notice, Pill, Screen, Text } from '@/components';
import { SideBySide } from '@/components/SideBySide';
import { AddressProofSheet } from '@/features/accounts';
import { NotificationSettings } from '@/features/notifications';
import { useApi } from '@/hooks/useApi';
import { useLayout } from '@/hooks/useLayout';
import { useIsOwner } from '@/hooks/usePermissions';
import { useSession } from '@/services/session-store';
import { BusinessCard } from './BusinessCard';
import { OwnerLinks } from './OwnerLinks';
import { PayoutAccountSheet } from './PayoutAccountSheet';
import { SignOutButton } from './SignOutButton';

export default function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { desktop } = useLayout();
  const owner = useIsOwner();
  const email = useSession((session) => session.account?.email ?? '');
  const standing = useApi(teamApi.standing, {}).data;
  const [sheet, setSheet] = useState<'payout' | 'proof'>();
  const close = (): void => setSheet(undefined);
  return (
    <Screen
      title={t('common.nav.Settings')}
      subtitle={t('settings.subtitle')}
      icon="settings-outline"
      level="section"
      body={desktop ? 'page' : 'form'}
    >
      <SideBySide>
        <Column grow={desktop}>
          <BusinessCard />
          {owner ? (
            <OwnerLinks onPayoutAccount={() => setSheet('payout')} />
          ) : (
            <Notice tone="blue" message={t('settings.ownerOnly')} />
          )}
        </Column>
        <Column grow={desktop}>
          <NotificationSettings />
          <Card
            title={t('settings.account')}
            action={<Pill label={t(owner ? 'settings.role.owner' : 'settings.role.staff')} tone="navy" />}
          >
            <Text selectable>{email}</Text>
            {standing?.addressProved === false && (
              <LinkRow
                icon="mail-unread-outline"
                tone="amber"
                title={t('accounts.proof.title')}
                subtitle={t('settings.proofHint')}
                onPress={() => setSheet('proof')}
              />
            )}
            <SignOutButton />
          </Card>
        </Column>
      </SideBySide>
      {sheet === 'payout' && <PayoutAccountSheet onClose={close} />}
      {sheet === 'proof' && <AddressProofSheet email={email} onClose={close} />}
    </Screen>
  );
}
