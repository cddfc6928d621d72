import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, LinkRow } from '@/components';
import { open } from '@/services/navigation';
import { useSeller } from '@/services/session-store';

export function OwnerLinks({ onPayoutAccount }: { onPayoutAccount(): void }): ReactElement {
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
