import { foldCase, invalidField, notFound } from '@seller-console/domain';
import type { NewThread, Thread } from '@seller-console/domain/inbox';
import { newId } from '../../platform/ids';
import type { SellerTransaction } from '../../platform/seller-transaction';
import { presentThread } from './presenting';
import { receiveFromBuyer } from './sending';
import type { ThreadRow } from './tables';

function findOrder(tx: SellerTransaction, id: string) {
  return tx.db
    .selectFrom('orders')
    .select(['id', 'number', 'buyer_company'])
    .where('seller_id', '=', tx.seller.id)
    .where('id', '=', id);
}

function insertThread(
  tx: SellerTransaction,
  fields: Pick<ThreadRow, 'buyer_company' | 'kind' | 'started_by'>,
  order?: { id: string; number: number },
) {
  return tx.db
    .insertInto('threads')
    .values({
      ...fields,
      seller_id: tx.seller.id,
      id: newId(),
      order_id: order?.id,
      order_number: order?.number,
      search_key: foldCase(order ? `${fields.buyer_company} #${order.number}` : fields.buyer_company),
    })
    .returningAll();
}

export async function startFromBuyer(tx: SellerTransaction, thread: NewThread): Promise<Thread> {
  const order = thread.orderId
    ? await findOrder(tx, thread.orderId).executeTakeFirstOrThrow(() =>
        invalidField('orderId', 'This seller has no such order.'),
      )
    : undefined;
  const fields = { buyer_company: thread.buyerCompany, kind: thread.kind, started_by: 'buyer' } as const;
  const row = await insertThread(tx, fields, order).executeTakeFirstOrThrow();
  return (await receiveFromBuyer(tx, row, thread)).thread;
}

export async function openForOrder(tx: SellerTransaction, orderId: string): Promise<Thread> {
  const order = await findOrder(tx, orderId).executeTakeFirstOrThrow(() => notFound('order'));
  const latest = await tx.db
    .selectFrom('threads')
    .selectAll()
    .where('seller_id', '=', tx.seller.id)
    .where('order_id', '=', orderId)
    .orderBy('last_at', 'desc')
    .executeTakeFirst();
  if (latest) return presentThread(latest);

  const fields = { buyer_company: order.buyer_company, kind: 'message', started_by: 'seller' } as const;
  const row = await insertThread(tx, fields, order)
    .onConflict((clash) => clash.doNothing())
    .executeTakeFirst();
  // Without a row, a twin request won the race and has now committed.
  return row ? presentThread(row) : openForOrder(tx, orderId);
}
