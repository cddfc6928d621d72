import type { Screens } from '@/lib/routes';

declare module '@/lib/routes' {
  interface TabParams {
    Inbox: { filter?: string; id?: string } | undefined;
  }
  interface StackParams {
    Thread: { id: string };
  }
}

export const inboxScreens: Screens = {
  Inbox: { path: 'inbox' },
  Thread: { path: 'inbox/:id', under: 'Inbox' },
};
