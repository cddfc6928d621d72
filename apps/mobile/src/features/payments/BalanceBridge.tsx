import type { PaymentsSummary } from '@seller-console/domain/payments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider } from '@/components';
import { Step } from './Step';

export function BalanceBridge({ summary }: { summary: PaymentsSummary }): ReactElement {
  const { t } = useTranslation();
  const step = (name: Exclude<keyof PaymentsSummary, 'nextPayout'>) => ({
    label: t(`payments.${name}`),
    amount: summary[name],
  });
  return (
    <Card title={t('payments.bridge')} icon="calculator-outline" tone="purple">
      <Step {...step('lifetimeSales')} />
      <Step {...step('undelivered')} less />
      <Step {...step('fees')} less />
      <Step {...step('refunds')} less />
      <Divider />
      <Step {...step('earnings')} total />
      <Step {...step('paidOut')} less />
      <Divider />
      <Step {...step('balance')} total />
    </Card>
  );
}
