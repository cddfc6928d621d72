import * as z from 'zod';
import { FIRST_ROUTES } from '../core';
import { endpoint } from '../endpoint';
import { noFields, text } from '../fields';

export const email = text(1, 254).toLowerCase().pipe(z.email('Enter an e-mail address.'));
export const newPassword = z
  .string('Enter a password.')
  .min(8, 'Use at least 8 characters.')
  .max(200, 'Use at most 200 characters.');

export const currentPassword = z.string('Enter your password.').min(1, 'Enter your password.').max(200);

export const CODE_DIGITS = 6;
export const CODE_MINUTES = 10;
export const CODE_TRIES = 5;
const CODE_FAULT = `Enter the ${CODE_DIGITS} digits from the e-mail.`;
export const oneTimeCode = z
  .string(CODE_FAULT)
  .trim()
  .regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), CODE_FAULT);

/** A browser asks for the refresh token as an HttpOnly cookie, out of scripts' reach. */
const delivery = { useCookie: z.boolean().optional() };
const heldToken = z.object({ refreshToken: z.string().max(200).optional(), ...delivery });

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string().optional() });
export type Tokens = z.infer<typeof tokensSchema>;

export const authApi = {
  register: endpoint({
    method: 'POST',
    path: '/auth/register',
    summary: 'Create an account',
    access: 'public',
    body: z.object({ email, password: newPassword, ...delivery }),
    response: tokensSchema,
  }),
  login: endpoint({
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in with a password',
    access: 'public',
    body: z.object({ email, password: currentPassword, ...delivery }),
    response: tokensSchema,
  }),
  code: endpoint({
    method: 'POST',
    path: '/auth/code',
    summary: 'Send a one-time code to an address, whether or not it has an account',
    access: 'public',
    body: z.object({ email }),
    response: noFields,
  }),
  verify: endpoint({
    method: 'POST',
    path: '/auth/verify',
    summary: 'Sign in with a one-time code, which creates the account if there is none',
    access: 'public',
    body: z.object({ email, code: oneTimeCode, ...delivery }),
    response: tokensSchema,
  }),
  reset: endpoint({
    method: 'POST',
    path: '/auth/reset',
    summary: 'Set a new password with a one-time code, ending every other sign-in',
    access: 'public',
    body: z.object({ email, code: oneTimeCode, password: newPassword, ...delivery }),
    response: tokensSchema,
  }),
  refresh: endpoint({
    ...FIRST_ROUTES.refresh,
    summary: 'Trade a refresh token for a new pair of tokens',
    body: heldToken,
    response: tokensSchema,
  }),
  logout: endpoint({
    ...FIRST_ROUTES.logout,
    summary: 'End a sign-in',
    body: heldToken,
    response: noFields,
  }),
};
