import * as z from 'zod';
import { FIRST_ROUTES } from '../core';
import { endpoint } from '../endpoint';
import { country, currency, id, idParams, instant, text } from '../fields';
import { currentPassword, oneTimeCode } from './auth';

export const sellerStatus = z.enum(['pending_review', 'active', 'suspended']);
export type SellerStatus = z.infer<typeof sellerStatus>;
export const role = z.enum(['owner', 'staff']);
export type Role = z.infer<typeof role>;

export const sellerProfile = z.object({
  businessName: text(2, 120),
  country,
  currency,
  timeZone: text(1, 64),
  categoryFocusId: id.nullish(),
  contactName: text(1, 120),
  phone: text(1, 40).regex(/^\+?[\d\s().\-/]{5,}$/, 'Enter a phone number.'),
});
export type SellerProfile = z.output<typeof sellerProfile>;

export const payoutAccountRef = text(4, 100);

/** A new payout account comes with the owner's `password` or a one-time `code`. */
export const sellerChanges = sellerProfile
  .extend({ payoutAccountRef, password: currentPassword, code: oneTimeCode })
  .partial();
export type SellerChanges = z.output<typeof sellerChanges>;

export const sellerSchema = sellerProfile.extend({
  id,
  ownerUserId: id,
  status: sellerStatus,
  /** Masked: only its last characters show. */
  payoutAccountRef: z.string().nullable(),
  createdAt: instant,
});
export type Seller = z.infer<typeof sellerSchema>;

export const accountSchema = z.object({
  userId: id,
  email: z.string(),
  role: role.nullable(),
  seller: sellerSchema.nullable(),
  /** The seller's zone in moment-timezone's packed form, so the app ships no zone data of its own. */
  timeZoneRules: z.string().nullable(),
});
export type Account = z.infer<typeof accountSchema>;

export const sellerApi = {
  account: endpoint({
    ...FIRST_ROUTES.account,
    summary: 'The signed-in user, with their business if they have one',
    response: accountSchema,
  }),
  create: endpoint({
    method: 'POST',
    path: '/sellers',
    summary: 'Register a business, which starts under review',
    access: 'user',
    body: sellerProfile,
    response: sellerSchema,
    topics: ['seller'],
  }),
  get: endpoint({
    method: 'GET',
    path: '/sellers/me',
    summary: 'The signed-in seller',
    access: 'member',
    response: sellerSchema,
    topics: ['seller'],
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/sellers/me',
    summary: 'Change the business profile or the payout account',
    access: 'owner',
    body: sellerChanges,
    response: sellerSchema,
    topics: ['seller'],
  }),
  marketplaceGet: endpoint({
    method: 'GET',
    path: '/marketplace/sellers/:id',
    summary: 'A seller, with the payout account in full',
    access: 'marketplace',
    params: idParams,
    response: sellerSchema,
  }),
  setStatus: endpoint({
    method: 'POST',
    path: '/marketplace/sellers/:id/status',
    summary: 'Approve or suspend a seller',
    access: 'marketplace',
    params: idParams,
    body: z.object({ status: sellerStatus }),
    response: sellerSchema,
  }),
};
