import type { Instant } from '@seller-console/domain';
import type { Sender, ThreadKind } from '@seller-console/domain/inbox';
import type { Generated, Selectable } from 'kysely';

declare module '../../platform/database/connection' {
  interface Tables {
    threads: ThreadsTable;
    messages: MessagesTable;
    saved_replies: { seller_id: string; id: string; title: string; body: string };
  }
}

export interface ThreadsTable {
  seller_id: string;
  id: string;
  buyer_company: string;
  kind: ThreadKind;
  started_by: Sender;
  order_id: string | null;
  order_number: number | null;
  search_key: string;
  last_seq: Generated<number>;
  last_at: Generated<Instant>;
  last_from: Sender | null;
  preview: Generated<string>;
  read_seq: Generated<number>;
  unread_count: Generated<number>;
  /** The buyer's messages up to here have had a reply, or need none. */
  answered_seq: Generated<number>;
  waiting_since: Instant | null;
  version: Generated<number>;
}
export type ThreadRow = Selectable<ThreadsTable>;

export interface MessagesTable {
  seller_id: string;
  thread_id: string;
  seq: number;
  id: string;
  sender: Sender;
  body: string;
  search_key: string;
  client_id: string | null;
  at: Instant;
}

export const MESSAGE = [
  'id',
  'thread_id as threadId',
  'seq',
  'sender as from',
  'body',
  'client_id as clientId',
  'at',
] as const;
