import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Figure } from '@/components';
import { useFormat } from '@/hooks/useFormat';
import { useLayout } from '@/hooks/useLayout';

const LOOKS = {
  lifetimeSales: { icon: 'trending-up-outline', tone: 'purple' },
  earnings: { icon: 'trending-up-outline', tone: 'green' },
  paidOut: { icon: 'business-outline', tone: 'navy' },
  balance: { icon: 'wallet-outline', tone: 'orange' },
} as const;

interface BalanceFigureProps extends Pick<ComponentProps<typeof Figure>, 'style' | 'onPress'> {
  name: keyof typeof LOOKS;
  amount: string;
}

/** One of the sums that lead to the balance. A phone gives the icon's room to the amount. */
export function BalanceFigure({ name, amount, ...tile }: BalanceFigureProps): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormat();
  const { wide } = useLayout();
  return <Figure label={t(`payments.${name}`)} value={money(amount)} {...(wide && LOOKS[name])} {...tile} />;
}
