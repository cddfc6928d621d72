import { countryName } from '@seller-console/domain';
import { teamApi } from '@seller-console/domain/accounts';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  Column,
  confirm,
  Divider,
  IconTile,
  LinkRow,
  Notice,
  Pill,
  Row,
  Screen,
  Text,
} from '@/components';
import { SideBySide } from '@/components/SideBySide';
import { AddressProofSheet } from '@/features/accounts';
import { countUnsentReplies } from '@/features/inbox';
import { NotificationSettings } from '@/features/notifications';
import { useApi } from '@/hooks/useApi';
import { useLayout } from '@/hooks/useLayout';
import { useIsOwner } from '@/hooks/usePermissions';
import { open } from '@/services/navigation';
import { signOut } from '@/services/session';
import { useSeller, useSession } from '@/services/session-store';
import { PayoutAccountSheet } from './PayoutAccountSheet';

const STATUS_TONES = { pending_review: 'amber', active: 'green', suspended: 'red' } as const;

function BusinessCard(): ReactElement {
  const { t } = useTranslation();
  const { businessName, country, currency, timeZone, status } = useSeller();
  return (
    <Card>
      <Row gap="md">
        <IconTile name="storefront-outline" tone="orange" size={56} />
        <Column gap="xxs" align="flex-start" grow>
          <Text variant="title" numberOfLines={2}>
            {businessName}
          </Text>
          <Text variant="caption">
            {[countryName(country), currency, timeZone.replaceAll('_', ' ')].join(' · ')}
          </Text>
          <Pill label={t(`settings.status.${status}`)} tone={STATUS_TONES[status]} />
        </Column>
      </Row>
    </Card>
  );
}

function OwnerLinks({ onPayoutAccount }: { onPayoutAccount(): void }): ReactElement {
  const { t } = useTranslation();
  const { payoutAccountRef } = useSeller();
  return (
    <Card title={t('settings.business')}>
      <LinkRow
        icon="business-outline"
        tone="blue"
        title={t('settings.profile.title')}
        subtitle={t('settings.profile.hint')}
        onPress={() => open('BusinessProfile')}
      />
      <Divider />
      <LinkRow
        icon="card-outline"
        tone="green"
        title={t('settings.payout.title')}
        subtitle={payoutAccountRef ?? t('settings.payout.none')}
        onPress={onPayoutAccount}
      />
      <Divider />
      <LinkRow
        icon="arrow-undo-outline"
        tone="red"
        title={t('settings.refunds.title')}
        subtitle={t('settings.refunds.hint')}
        onPress={() => open('RefundSettings')}
      />
      <Divider />
      <LinkRow
        icon="people-outline"
        tone="purple"
        title={t('settings.team.title')}
        subtitle={t('settings.team.hint')}
        onPress={() => open('Team')}
      />
    </Card>
  );
}

function SignOutButton(): ReactElement {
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
