import type { Screens } from '@/lib/routes';

declare module '@/lib/routes' {
  interface StackParams {
    Returns: { status?: string } | undefined;
    Return: { id: string };
    RefundSettings: undefined;
  }
}

export const returnsScreens: Screens = {
  Returns: { path: 'returns', load: () => import('./ReturnsScreen') },
  Return: { path: 'returns/:id', load: () => import('./ReturnScreen'), under: 'Returns' },
  RefundSettings: {
    path: 'settings/refunds',
    load: () => import('./RefundSettingsScreen'),
    under: 'Settings',
  },
};
