import { company, newCompany } from '@crm/domain/company/records';
import * as f from '@crm/domain/fields';
import { acceptInviteInput, resetPasswordInput, signInInput, signUpInput } from '@crm/domain/people/members';
import { roles } from '@crm/domain/permissions';
import * as z from 'zod';
import { defineEndpoints, done } from '../endpoint';

export const identity = z.object({
  userId: f.out.text,
  name: f.out.text,
  email: f.out.text,
  /** Null until the user has created or joined a company. */
  member: z.object({ id: f.out.text, companyId: f.out.text, role: z.enum(roles) }).nullable(),
});
export type Identity = z.infer<typeof identity>;

const session = z.object({
  token: f.out.text,
  /** Absent when the session was opened with `cookieOnly`. */
  refreshToken: f.out.text.optional(),
  identity,
});
export type Session = z.infer<typeof session>;

const publicPost = { method: 'POST', access: 'public', write: 'online' } as const;

export const endpoints = defineEndpoints({
  health: {
    method: 'GET',
    path: '/health',
    summary: 'Answers once the server is ready',
    access: 'public',
    output: done,
  },
  getSignUpPolicy: {
    method: 'GET',
    path: '/auth/policy',
    summary: 'Whether sign-up is open, and whether it needs the code printed at start',
    access: 'public',
    output: z.object({ open: z.boolean(), needsSetupCode: z.boolean(), hasCompany: z.boolean() }),
  },
  signUp: {
    ...publicPost,
    path: '/auth/sign-up',
    summary: 'Create an account',
    body: signUpInput,
    output: session,
  },
  signIn: { ...publicPost, path: '/auth/sign-in', summary: 'Sign in', body: signInInput, output: session },
  refresh: {
    ...publicPost,
    path: '/auth/refresh',
    summary: 'Renew the token, from a refresh token in the body or the cookie, or from a live token',
    body: z.object({ refreshToken: f.shortText.optional() }),
    output: session,
  },
  signOut: {
    ...publicPost,
    path: '/auth/sign-out',
    summary: 'End the session',
    body: z.object({ refreshToken: f.shortText.optional() }),
    output: done,
  },
  getInvitation: {
    method: 'GET',
    path: '/auth/invite/:token',
    summary: 'Whom an invitation is for',
    access: 'public',
    output: z.object({ companyName: f.out.text, email: f.out.text, role: z.enum(roles) }),
  },
  acceptInvite: {
    ...publicPost,
    path: '/auth/invite/accept',
    summary: 'Join a company',
    body: acceptInviteInput,
    output: session.extend({ memberId: f.out.text }),
  },
  requestPasswordReset: {
    ...publicPost,
    path: '/auth/password/forgot',
    summary: 'Email a link that sets a new password',
    body: z.object({ email: f.email }),
    output: z.object({ canEmail: z.boolean() }),
  },
  resetPassword: {
    ...publicPost,
    path: '/auth/password/reset',
    summary: 'Set a new password and end the user’s sessions',
    body: resetPasswordInput,
    output: done,
  },
  getIdentity: {
    method: 'GET',
    path: '/auth/me',
    summary: 'Who is signed in',
    access: 'user',
    output: identity,
  },
  createCompany: {
    method: 'POST',
    path: '/companies',
    summary: 'Create a company; the same token then acts as its owner',
    access: 'user',
    write: 'online',
    body: newCompany,
    output: company,
  },
});
