import { sql } from 'kysely';
import type { Db } from '../../platform/database/connection';
import { buyerMessagesAfter } from './threads';

export async function auditThreads(db: Db): Promise<string[]> {
  const { rows } = await sql<{ id: string; figure: string; stored: string | null; found: string | null }>`
    select id, figure, stored, found from threads,
    lateral (
      select count(*), coalesce(max(seq), 0) as last from messages
      where messages.seller_id = threads.seller_id and thread_id = threads.id
    ) as held,
    lateral (values
      ('number of messages', last_seq::text, held.count::text),
      ('last message number', last_seq::text, held.last::text),
      ('unread count', unread_count::text, (select count(*)::text ${buyerMessagesAfter(sql`read_seq`)})),
      ('waiting time', waiting_since::text, (select min(at)::text ${buyerMessagesAfter(sql`answered_seq`)}))
    ) as figures (figure, stored, found)
    where stored is distinct from found`.execute(db);
  return rows.map(
    ({ id, figure, stored, found }) =>
      `Thread ${id}: the ${figure} is ${stored}, but its messages give ${found}.`,
  );
}
