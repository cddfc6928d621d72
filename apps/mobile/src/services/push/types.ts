import type { NotificationKind } from '@seller-console/domain/notifications';

export type PushPermission = 'granted' | 'denied' | 'undecided' | 'unavailable';

/** What tapping an alert opens: one record or, for a group of alerts, the list of their kind. */
export interface AlertTarget {
  kind: NotificationKind;
  recordId?: string;
  notificationId?: string;
}

export interface Alert {
  title: string;
  body: string;
  /** How many notifications it stands for. */
  count: number;
  target: AlertTarget;
}

/** The phone's or the browser's own notifications. */
export interface SystemTray {
  /** A browser asks only in answer to a click. */
  mayAskUnprompted: boolean;
  permission(): Promise<PushPermission>;
  askPermission(): Promise<void>;
  /** Replaces an earlier alert with the same `key`. */
  show(key: string, alert: Alert): Promise<void>;
  onOpen(handler: (target: AlertTarget) => void): () => void;
  clear(): Promise<void>;
}
