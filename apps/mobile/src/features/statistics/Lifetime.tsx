import type { Statistics } from '@seller-console/domain/statistics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Fact, Row } from '@/components';
import { BalanceFigure } from '@/features/payments';
import { useFormat } from '@/hooks/useFormat';
import { useLayout } from '@/hooks/useLayout';
import { open } from '@/services/navigation';

const FIGURES = ['lifetimeSales', 'paidOut', 'balance'] as const;

export function Lifetime({ stats }: { stats: Statistics }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  if (!useLayout().wide) {
    return (
      <Card onPress={() => open('Payments')}>
        {FIGURES.map((name) => (
          <Fact
            key={name}
            label={t(`payments.${name}`)}
            value={format.money(stats[name])}
            total={name === 'balance'}
          />
        ))}
      </Card>
    );
  }
  return (
    <Row wrap gap="md" align="stretch">
      {FIGURES.map((name) => (
        <BalanceFigure key={name} name={name} amount={stats[name]} onPress={() => open('Payments')} />
      ))}
    </Row>
  );
}
