import type { PayoutStatus } from '@seller-console/domain/payments';
import type { IconName } from '@/components';
import type { ToneName } from '@/constants/theme';

export const PAYOUT_LOOKS: Record<PayoutStatus, { icon: IconName; tone: ToneName }> = {
  scheduled: { icon: 'time-outline', tone: 'blue' },
  paid: { icon: 'checkmark-circle-outline', tone: 'green' },
  failed: { icon: 'alert-circle-outline', tone: 'red' },
  withdrawn: { icon: 'remove-circle-outline', tone: 'grey' },
};
