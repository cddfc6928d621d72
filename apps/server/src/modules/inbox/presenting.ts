import { foldCase } from '@seller-console/domain';
import type { Thread } from '@seller-console/domain/inbox';
import type { ThreadRow } from './tables';

const PREVIEW_LENGTH = 140;
const LEAD_IN = 20;

/** One line of a message: its start, or the part around `searchKey`. It never cuts a character in two. */
export function previewOf(body: string, searchKey = ''): string {
  const line = body.normalize('NFC').replace(/\s+/g, ' ').trim();
  const before = line.slice(0, Math.max(0, foldCase(line).indexOf(searchKey)));
  const start = Math.max(0, [...before].length - LEAD_IN);
  const characters = [...line];
  const end = start + PREVIEW_LENGTH;
  return `${start > 0 ? '…' : ''}${characters.slice(start, end).join('')}${end < characters.length ? '…' : ''}`;
}

export function presentThread(row: ThreadRow): Thread {
  return {
    id: row.id,
    sellerId: row.seller_id,
    buyerCompany: row.buyer_company,
    orderId: row.order_id,
    orderNumber: row.order_number?.toString() ?? null,
    kind: row.kind,
    unreadCount: row.unread_count,
    readSeq: row.read_seq,
    lastSeq: row.last_seq,
    lastAt: row.last_at,
    lastFrom: row.last_from,
    preview: row.preview,
    waitingSince: row.waiting_since,
    version: row.version,
  };
}
