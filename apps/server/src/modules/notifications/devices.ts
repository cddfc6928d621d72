import type { DeviceFields } from '@seller-console/domain/notifications';
import { sql } from 'kysely';
import type { Db } from '../../platform/database/connection';
import type { Identity } from '../../platform/identity';

/** A device belongs to whoever signed in on it last, and goes when that sign-in ends. */
export async function registerDevice(
  db: Db,
  { userId, sessionId }: Identity,
  device: DeviceFields,
): Promise<DeviceFields & { userId: string }> {
  await sql`
    insert into devices (push_token, user_id, session_id, platform)
    select ${device.pushToken}, user_id, id, ${device.platform} from sessions where id = ${sessionId} for key share
    on conflict (push_token) do update
    set user_id = excluded.user_id, session_id = excluded.session_id, platform = excluded.platform`.execute(
    db,
  );
  return { ...device, userId };
}
