import type { Instant } from '@seller-console/domain';
import type { Role, SellerStatus } from '@seller-console/domain/accounts';
import type { Generated } from 'kysely';

declare module '../../platform/database/connection' {
  interface Tables {
    users: {
      id: string;
      email: string;
      password_hash: string | null;
      proved_at: Instant | null;
      created_at: Generated<Instant>;
    };
    sessions: {
      id: string;
      user_id: string;
      /** How many times the refresh token has rotated. */
      generation: Generated<number>;
      renewed_at: Generated<Instant>;
      /** When the newest tokens were first used, which shows that they reached the device. */
      received_at: Instant | null;
      created_at: Generated<Instant>;
    };
    one_time_codes: {
      email: string;
      seed: string;
      tries: Generated<number>;
      mailed: Generated<boolean>;
      expires_at: Instant;
    };
    rate_limits: { key: string; points: number; expire: number | null };
    invitations: {
      seller_id: string;
      id: string;
      email: string;
      mail_tries_left: number;
      expires_at: Instant;
    };
    sellers: SellersTable;
    members: { seller_id: string; user_id: string; role: Role };
  }
}

export interface ProfileColumns {
  business_name: string;
  country: string;
  currency: string;
  time_zone: string;
  category_focus_id: string | null;
  contact_name: string;
  phone: string;
}

export interface SellersTable extends ProfileColumns {
  id: string;
  owner_user_id: string;
  status: Generated<SellerStatus>;
  payout_account_ref: string | null;
  created_at: Generated<Instant>;
}
