import {
  alertPreferences,
  notificationKind,
  type AlertPreferences,
} from '@seller-console/domain/notifications';
import { sql } from 'kysely';
import type { Db } from '../../platform/database/connection';
import type { SellerTransaction } from '../../platform/seller-transaction';

interface Stored {
  choices: Partial<AlertPreferences>;
}

/** A kind is on until the user turns it off. */
function withDefaults(stored: Stored | undefined): AlertPreferences {
  const choices = notificationKind.options.map((kind) => [kind, stored?.choices[kind] ?? true]);
  return alertPreferences.parse(Object.fromEntries(choices));
}

export async function readPreferences(db: Db, userId: string): Promise<AlertPreferences> {
  const { rows } = await sql<Stored>`select choices from alert_preferences where user_id = ${userId}`.execute(
    db,
  );
  return withDefaults(rows[0]);
}

export async function changePreferences(
  tx: SellerTransaction,
  userId: string,
  changes: Partial<AlertPreferences>,
): Promise<AlertPreferences> {
  const { rows } = await sql<Stored>`
    insert into alert_preferences (user_id, choices) values (${userId}, ${JSON.stringify(changes)})
    on conflict (user_id) do update set choices = alert_preferences.choices || excluded.choices
    returning choices`.execute(tx.db);
  tx.changed('seller');
  return withDefaults(rows[0]);
}
