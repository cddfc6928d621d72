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
  Payments: { path: 'payments', load: () => import('./PaymentsScreen') },
  Payout: { path: 'payouts/:id', load: () => import('./PayoutScreen'), under: 'Payments' },
  Statement: { path: 'payments/statement', load: () => import('./StatementScreen'), under: 'Payments' },
  OverdueOrders: { path: 'payments/overdue', load: () => import('./OverdueOrdersScreen'), under: 'Payments' },
};
