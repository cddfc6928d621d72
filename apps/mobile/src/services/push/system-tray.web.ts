import { absentTray } from './absent-tray';
import type { AlertTarget, SystemTray } from './types';

const shown = new Map<string, Notification>();
let open: ((target: AlertTarget) => void) | undefined;

const browserTray: SystemTray = {
  mayAskUnprompted: false,
  permission: async () => (Notification.permission === 'default' ? 'undecided' : Notification.permission),
  askPermission: async () => void (await Notification.requestPermission()),
  async show(key, { title, body, target }) {
    const notification = new Notification(title, { body, tag: key });
    shown.set(key, notification);
    notification.onclick = () => {
      window.focus();
      notification.close();
      open?.(target);
    };
  },
  onOpen(handler) {
    open = handler;
    return () => (open = undefined);
  },
  async clear() {
    shown.forEach((notification) => notification.close());
    shown.clear();
  },
};

// Safari on a phone has no Notification, and Chrome on Android has one that pages cannot construct.
export const systemTray: SystemTray =
  'Notification' in globalThis && !navigator.userAgent.includes('Android') ? browserTray : absentTray;
