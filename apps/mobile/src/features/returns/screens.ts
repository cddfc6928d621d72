import type { Screens } from '@/lib/routes';

declare module '@/lib/routes' {
  interface StackParams {
    Returns: { status?: string } | undefined;
    Return: { id: string };
    RefundSettings: undefined;
  }
}

export const returnsScreens: Screens = {
  Returns: { path: 'returns' },
  Return: { path: 'returns/:id', under: 'Returns' },
  RefundSettings: {
    path: 'settings/refunds',
    under: 'Settings',
  },
};
