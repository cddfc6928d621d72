import { sql } from 'kysely';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { createDatabase } from '../../../test/support/test-server';
import { openPool } from './connection';
import { transact, type Transaction } from './transaction';

// One connection, so that each test meets whatever the last one left on it.
const pool = openPool(await createDatabase(), { max: 1 }, () => undefined);
await pool.query('create table notes (n integer check (n > 0))');
beforeEach(() => pool.query('truncate notes').then(() => undefined));
afterAll(() => pool.end());

const insert = (n: number) => sql`insert into notes values (${n})`;
const read = async ({ db }: Transaction): Promise<number[]> =>
  (await sql<{ n: number }>`select n from notes order by n`.execute(db)).rows.map((row) => row.n);

test("a deferred write is seen by the transaction's next read, and the last one goes with the commit", async () => {
  const seen = await transact(pool, async (tx) => {
    tx.defer(insert(1).compile(tx.db));
    const notes = await read(tx);
    tx.defer(insert(2).compile(tx.db));
    return notes;
  });
  expect([seen, await transact(pool, read)]).toEqual([[1], [1, 2]]);
});

test('a deferred write that fails stores nothing, and has no effects', async () => {
  const effects: string[] = [];
  const failing = transact(pool, async (tx) => {
    await insert(1).execute(tx.db);
    tx.defer(insert(0).compile(tx.db));
    tx.afterCommit(() => effects.push('told'));
  });
  await expect(failing).rejects.toThrow('check constraint');
  expect([effects, await transact(pool, read)]).toEqual([[], []]);
});

test('statements sent together keep their own answers', async () => {
  const answers = await transact(pool, ({ db }) =>
    Promise.all([
      sql`select 1 as a, null as b`.execute(db),
      sql`insert into notes values (1), (2)`.execute(db),
      sql`select n::text from notes where n > ${1}`.execute(db),
      sql`select n::text from notes where n > ${2}`.execute(db),
    ]),
  );
  expect(answers).toEqual([
    { rows: [{ a: 1, b: null }] },
    { rows: [], numAffectedRows: 2n },
    { rows: [{ n: '2' }] },
    { rows: [] },
  ]);
});

test('statements work after a first use that failed, or that was skipped for a failure before it', async () => {
  const divide = (by: number) =>
    transact(pool, ({ db }) =>
      Promise.all([sql`select 6 / ${by}::int as n`.execute(db), sql`select 'after' as n`.execute(db)]),
    );
  await expect(divide(0)).rejects.toThrow('division by zero');
  expect(await divide(2)).toEqual([{ rows: [{ n: 3 }] }, { rows: [{ n: 'after' }] }]);
});

test('a write that is still on its way when the work throws is rolled back', async () => {
  const failing = transact(pool, async ({ db }) => {
    await Promise.all([insert(1).execute(db), Promise.reject(new Error('Refused'))]);
  });
  await expect(failing).rejects.toThrow('Refused');
  expect(await transact(pool, read)).toEqual([]);
});

test('a failure that the work ignores still stores nothing', async () => {
  const ignoring = transact(pool, async ({ db }) => {
    await insert(1).execute(db);
    await insert(0)
      .execute(db)
      .catch(() => undefined);
  });
  await expect(ignoring).rejects.toThrow('nothing was stored');
});

test('a number too large to be exact is an error, and the connection goes on working', async () => {
  const reading = transact(pool, ({ db }) => sql`select 9007199254740993::bigint`.execute(db));
  await expect(reading).rejects.toThrow('not an exact whole number');
  expect(await transact(pool, read)).toEqual([]);
});
