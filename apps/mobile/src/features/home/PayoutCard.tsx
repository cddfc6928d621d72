import type { NextPayout } from '@seller-console/domain/payments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Column, FittedAmount, Icon, IconTile, Pill, Row, Text } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { open } from '@/services/navigation';

export function PayoutCard({ payout }: { payout: NextPayout | null }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Card onPress={() => open('Payments')}>
      <Row gap="md">
        <IconTile name="wallet-outline" tone="green" size={46} />
        <Column gap="none" grow>
          <Text variant="label" ink="muted">
            {t('home.payout.next')}
          </Text>
          {payout ? (
            <>
              <FittedAmount variant="hero" ink="navy">
                {format.money(payout.amount)}
              </FittedAmount>
              <Row wrap>
                <Text variant="caption">{format.date(payout.date, 'dddd D MMM')}</Text>
                <Pill
                  tone={payout.estimated ? 'amber' : 'blue'}
                  label={t(payout.estimated ? 'home.payout.estimate' : 'home.payout.scheduled')}
                />
              </Row>
            </>
          ) : (
            <Text variant="caption">{t('home.payout.none')}</Text>
          )}
        </Column>
        <Icon name="chevron-forward" size={18} />
      </Row>
    </Card>
  );
}
