import type { PaymentsSummary } from '@seller-console/domain/payments';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FittedAmount, Icon, Pill, Row, Tappable, Text } from '@/components';
import { radius, space } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useTheme } from '@/hooks/useTheme';
import { open } from '@/services/navigation';
import { useSeller } from '@/services/session-store';

export function NextPayoutCard({ summary }: { summary: PaymentsSummary }): ReactElement {
  const { nextPayout, balance } = summary;
  const { t } = useTranslation();
  const format = useFormat();
  const { payoutAccountRef: account } = useSeller();
  const payoutId = nextPayout?.payoutId;
  const hint = nextPayout
    ? nextPayout.estimated && t('payments.next.estimateHint')
    : t(balance.startsWith('-') ? 'payments.next.owing' : 'payments.next.noneHint');

  const card = (
    <LinearGradient
      colors={useTheme().heroGradient}
      start={[0, 0]}
      end={[1, 1]}
      style={{ borderRadius: radius.card, padding: space.lg, gap: space.xs }}
    >
      <Row>
        <Text variant="label" ink="onHeaderMuted" grow>
          {t('payments.next.title')}
        </Text>
        {nextPayout?.estimated && <Pill label={t('payments.next.estimate')} tone="amber" />}
        {payoutId && <Pill label={t('payments.status.scheduled')} tone="blue" />}
        {payoutId && <Icon name="chevron-forward" size={18} ink="onHeaderMuted" />}
      </Row>
      {nextPayout ? (
        <>
          <FittedAmount variant="display" ink="onHeader">
            {format.money(nextPayout.amount)}
          </FittedAmount>
          <Text variant="strong" ink="onHeader">
            {format.date(nextPayout.date, 'dddd D MMMM YYYY')}
          </Text>
        </>
      ) : (
        <Text variant="title" ink="onHeader">
          {t('payments.next.none')}
        </Text>
      )}
      {hint && (
        <Text variant="caption" ink="onHeaderMuted">
          {hint}
        </Text>
      )}
      {account !== null && (
        <Text variant="caption" ink="onHeaderMuted">
          {t('payments.next.account', { account })}
        </Text>
      )}
    </LinearGradient>
  );
  return payoutId ? <Tappable onPress={() => open('Payout', { id: payoutId })}>{card}</Tappable> : card;
}
