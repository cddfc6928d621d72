import type { Instant } from '@seller-console/domain';
import type { NotificationKind } from '@seller-console/domain/notifications';

declare module '../../platform/database/connection' {
  interface Tables {
    notifications: NotificationsTable;
  }
}

export interface NotificationsTable {
  seller_id: string;
  id: string;
  kind: NotificationKind;
  title: string;
  body: string;
  record_id: string;
  read: boolean;
  at: Instant;
}

export const NOTIFICATION = ['id', 'kind', 'title', 'body', 'record_id as recordId', 'read', 'at'] as const;
