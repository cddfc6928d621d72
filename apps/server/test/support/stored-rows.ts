import type pg from 'pg';

/** Every row of every table that belongs to the seller, as sorted text. */
export async function storedRowsOf(pool: pg.Pool, sellerId: string): Promise<string[]> {
  const { rows: tables } = await pool.query(
    "select table_name as name from information_schema.columns where column_name = 'seller_id' and table_schema = 'public'",
  );
  // A job folds these into the summaries whenever it likes, and a feed reader numbers the events.
  const settled = tables.filter(({ name }) => !/^(sales_|events$)/.test(name));
  const selects = settled.map(
    ({ name }) => `select '${name}' || t::text as row from ${name} t where seller_id = $1`,
  );
  const all = `${selects.join(' union all ')} union all select t::text from sellers t where id = $1 order by 1`;
  return (await pool.query(all, [sellerId])).rows.map(({ row }) => row);
}
