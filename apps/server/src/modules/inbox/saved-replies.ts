import { conflict, notFound, type Page } from '@seller-console/domain';
import { MAX_SAVED_REPLIES, type SavedReply, type SavedReplyFields } from '@seller-console/domain/inbox';
import { newId } from '../../platform/ids';
import type { SellerScope } from '../../platform/seller-scope';
import type { SellerTransaction } from '../../platform/seller-transaction';

const SAVED_REPLY = ['id', 'title', 'body'] as const;

export async function listSavedReplies({ db, seller }: SellerScope): Promise<Page<SavedReply>> {
  const items = await db
    .selectFrom('saved_replies')
    .select(SAVED_REPLY)
    .where('seller_id', '=', seller.id)
    .orderBy('id')
    .execute();
  return { items, nextCursor: null };
}

export async function createSavedReply(tx: SellerTransaction, fields: SavedReplyFields): Promise<SavedReply> {
  // Saves take turns on the seller's row, so that two cannot both take the last place.
  await tx.db.selectFrom('sellers').select('id').where('id', '=', tx.seller.id).forNoKeyUpdate().execute();
  if ((await listSavedReplies(tx)).items.length >= MAX_SAVED_REPLIES) {
    throw conflict(
      'too_many_saved_replies',
      `You can keep ${MAX_SAVED_REPLIES} saved replies. Delete one first.`,
    );
  }
  const reply = { id: newId(), ...fields };
  await tx.db
    .insertInto('saved_replies')
    .values({ seller_id: tx.seller.id, ...reply })
    .execute();
  tx.changed('threads');
  return reply;
}

export function updateSavedReply(
  tx: SellerTransaction,
  id: string,
  fields: SavedReplyFields,
): Promise<SavedReply> {
  tx.changed('threads');
  return tx.db
    .updateTable('saved_replies')
    .set(fields)
    .where('seller_id', '=', tx.seller.id)
    .where('id', '=', id)
    .returning(SAVED_REPLY)
    .executeTakeFirstOrThrow(() => notFound('saved reply'));
}

export function removeSavedReply(tx: SellerTransaction, id: string): Promise<SavedReply> {
  tx.changed('threads');
  return tx.db
    .deleteFrom('saved_replies')
    .where('seller_id', '=', tx.seller.id)
    .where('id', '=', id)
    .returning(SAVED_REPLY)
    .executeTakeFirstOrThrow(() => notFound('saved reply'));
}
