import type { Instant } from '@seller-console/domain';
import type { Role, SellerStatus } from '@seller-console/domain/accounts';
import type { Generated } from 'kysely';

declare module '../../platform/database/connection' {
  interface Tables {
    users: { id: string; email: string; password_hash: string | null; created_at: Generated<Instant> };
    sessions: { id: string; user_id: string; refresh_hash: string; created_at: Generated<Instant> };
    sellers: SellersTable;
    members: { seller_id: string; user_id: string; role: Role };
  }
}

export interface SellersTable {
  id: string;
  owner_user_id: string;
  business_name: string;
  country: string;
  currency: string;
  time_zone: string;
  category_focus_id: string | null;
  contact_name: string;
  phone: string;
  status: Generated<SellerStatus>;
  payout_account_ref: string | null;
  created_at: Generated<Instant>;
}
