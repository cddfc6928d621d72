import { conflict, foldCase, type Instant } from '@seller-console/domain';
import type { BuyerMessage, Message, ReplyFields, Thread } from '@seller-console/domain/inbox';
import { violates } from '../../platform/database/connection';
import { newId } from '../../platform/ids';
import type { SellerTransaction } from '../../platform/seller-transaction';
import { alertToMessage } from '../notifications';
import { answeredUpTo } from './marking';
import { previewOf } from './presenting';
import { MESSAGE, type ThreadRow } from './tables';
import { changeThread, lockThread, threadRoom, type ThreadChanges } from './threads';

/** Times never run backwards within a thread, nor ahead of the clock. */
function nextMessage(
  row: ThreadRow,
  content: Pick<Message, 'from' | 'body' | 'clientId'>,
  writtenAt?: Instant,
): Message {
  const wanted = Math.min(Date.now(), writtenAt ? Date.parse(writtenAt) : Infinity);
  const at = new Date(Math.max(wanted, row.last_seq > 0 ? Date.parse(row.last_at) : 0)).toISOString();
  return { id: newId(), threadId: row.id, seq: row.last_seq + 1, ...content, at };
}

async function append(
  tx: SellerTransaction,
  row: ThreadRow,
  message: Message,
  changes: ThreadChanges,
): Promise<Thread> {
  const { id, seq, from, body, clientId, at } = message;
  tx.emit('message:new', message, threadRoom(row.id));
  const [, thread] = await Promise.all([
    tx.db
      .insertInto('messages')
      .values({
        seller_id: tx.seller.id,
        thread_id: row.id,
        seq,
        id,
        sender: from,
        body,
        search_key: foldCase(body),
        client_id: clientId,
        at,
      })
      .execute(),
    changeThread(tx, row, {
      ...changes,
      last_seq: seq,
      last_at: at,
      last_from: from,
      preview: previewOf(body),
    }),
  ]);
  return thread;
}

/** `row` is locked, or new in this transaction. */
export async function receiveFromBuyer(
  tx: SellerTransaction,
  row: ThreadRow,
  { body, at }: BuyerMessage,
): Promise<{ message: Message; thread: Thread }> {
  const message = nextMessage(row, { from: 'buyer', body, clientId: null }, at);
  const thread = await append(tx, row, message, {
    unread_count: row.unread_count + 1,
    waiting_since: row.waiting_since ?? message.at,
  });
  await alertToMessage(tx, { recordId: row.id, title: row.buyer_company, body: thread.preview });
  return { message, thread };
}

function refuseReusedId(): never {
  throw conflict('client_id_reused', 'This clientId belongs to a message in another thread.');
}

export async function sendReply(
  tx: SellerTransaction,
  threadId: string,
  { clientId = newId(), body, upToSeq }: Omit<ReplyFields, 'clientId'> & { clientId?: string },
): Promise<Message> {
  const row = await lockThread(tx, threadId);
  const earlier = await tx.db
    .selectFrom('messages')
    .select(MESSAGE)
    .where('seller_id', '=', tx.seller.id)
    .where('client_id', '=', clientId)
    .executeTakeFirst();
  if (earlier) return earlier.threadId === threadId ? earlier : refuseReusedId();

  const message = nextMessage(row, { from: 'seller', body, clientId });
  await append(tx, row, message, answeredUpTo(row, upToSeq)).catch((error: unknown) => {
    if (violates(error, 'messages_once')) refuseReusedId();
    throw error;
  });
  const about = { threadId, orderId: row.order_id, buyerCompany: row.buyer_company };
  if (message.seq === 1) tx.announce('thread.started', about);
  tx.announce('message.sent', { ...about, messageId: message.id, seq: message.seq, body });
  return message;
}
