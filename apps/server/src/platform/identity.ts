import { forbidden, unauthorized, type Endpoint } from '@seller-console/domain';
import type { Role } from '@seller-console/domain/accounts';
import type { SellerContext } from './seller-scope';

/** Who holds an access token, as the database says now. */
export interface Identity {
  userId: string;
  sessionId: string;
  email: string;
  role: Role | null;
  seller: SellerContext | null;
  /** When the token stops working, in milliseconds since 1970. */
  expiresAt: number;
}

/** Gives null for a token that is not valid, has expired or whose sign-in has ended. */
export type Identify = (accessToken: string) => Promise<Identity | null>;

export type Permission = Pick<Endpoint, 'method' | 'access' | 'allowSuspended'>;

/** The one access rule for signed-in users, over HTTP and the socket alike. */
export function authorize(identity: Identity | null, permission: Permission): Identity {
  if (!identity) throw unauthorized();
  if (permission.access !== 'user' && !identity.seller) {
    throw forbidden('no_seller', 'Register your business first.');
  }
  if (permission.access === 'owner' && identity.role !== 'owner') {
    throw forbidden('owner_only', 'Only the owner can do this.');
  }
  if (identity.seller?.status === 'suspended' && permission.method !== 'GET' && !permission.allowSuspended) {
    throw forbidden('suspended', 'This account is suspended, so it is read-only.');
  }
  return identity;
}
