import * as z from 'zod';
import { endpoint } from '../endpoint';
import { id, idParams, instant, noFields } from '../fields';
import { email, oneTimeCode } from './auth';
import { role, sellerSchema } from './sellers';

/** Members and open invitations together. */
export const MAX_TEAM_SIZE = 100;
export const INVITATION_DAYS = 14;

export const invitationSchema = z.object({ id, email: z.string(), expiresAt: instant });
export type Invitation = z.infer<typeof invitationSchema>;

export const teamSchema = z.object({
  members: z.array(z.object({ userId: id, email: z.string(), role })),
  invitations: z.array(invitationSchema),
});
export type Team = z.infer<typeof teamSchema>;

export const standingSchema = z.object({
  addressProved: z.boolean(),
  hasPassword: z.boolean(),
  /** Empty until the address is proved. */
  invitations: z.array(z.object({ id, businessName: z.string() })),
});
export type Standing = z.infer<typeof standingSchema>;

export const teamApi = {
  get: endpoint({
    method: 'GET',
    path: '/team',
    summary: 'The members of the business and its open invitations',
    access: 'owner',
    response: teamSchema,
    topics: ['team'],
  }),
  invite: endpoint({
    method: 'POST',
    path: '/team/invitations',
    summary: 'Invite a member of staff by e-mail, or send their invitation again',
    access: 'owner',
    body: z.object({ email }),
    response: invitationSchema,
    topics: ['team'],
  }),
  withdraw: endpoint({
    method: 'DELETE',
    path: '/team/invitations/:id',
    summary: 'Withdraw an invitation',
    access: 'owner',
    params: idParams,
    response: noFields,
    topics: ['team'],
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/team/members/:id',
    summary: 'Remove a member of staff by user id, which signs them out everywhere',
    access: 'owner',
    params: idParams,
    response: noFields,
    topics: ['team'],
  }),
  standing: endpoint({
    method: 'GET',
    path: '/account/standing',
    summary: 'Whether the user has proved their address and has a password, and who has invited them',
    access: 'user',
    response: standingSchema,
    topics: ['seller'],
  }),
  proveAddress: endpoint({
    method: 'POST',
    path: '/account/proof',
    summary: "Prove the signed-in user's address with a one-time code, keeping their password",
    access: 'user',
    body: z.object({ code: oneTimeCode }),
    response: standingSchema,
    topics: ['seller'],
  }),
  accept: endpoint({
    method: 'POST',
    path: '/account/invitations/:id/accept',
    summary: 'Join a business as staff',
    access: 'user',
    params: idParams,
    response: sellerSchema,
    topics: ['seller'],
  }),
};
