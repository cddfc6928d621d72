import type { Screens } from '@/lib/routes';

declare module '@/lib/routes' {
  interface StackParams {
    Payments: undefined;
    Payout: { id: string };
    Statement: undefined;
    OverdueOrders: undefined;
  }
}

export const paymentsScreens: Screens = {
  Payments: { path: 'payments' },
  Payout: { path: 'payouts/:id', under: 'Payments' },
  Statement: { path: 'payments/statement', under: 'Payments' },
  OverdueOrders: { path: 'payments/overdue', under: 'Payments' },
};
