import * as z from 'zod';
import * as f from '../fields';
import { isNegative } from '../money';
import { roles } from '../permissions';

const password = f.text(200).min(8, 'Use at least 8 characters');
const name = f.requiredText('Enter your name');

/** The web app sets this, so that its refresh token stays in a cookie that scripts cannot read. */
const cookieOnly = z.boolean().optional();

export const signUpInput = z.object({
  name,
  email: f.email,
  password,
  setupCode: f.shortText.optional(),
  cookieOnly,
});
export const signInInput = z.object({
  email: f.email,
  password: f.text(200).min(1, 'Enter your password'),
  cookieOnly,
});
export const inviteInput = z.object({ email: f.email, role: z.enum(roles) });
export const acceptInviteInput = z.object({ inviteToken: f.shortText, name, password, cookieOnly });
export const resetPasswordInput = z.object({ resetToken: f.shortText, password });

export const memberInput = z
  .object({
    name,
    phone: f.clearable(f.phone),
    role: z.enum(roles),
    active: z.boolean(),
    hourlyCost: f.clearable(f.unitPrice.refine((cost) => !isNegative(cost), 'Enter 0 or more')),
  })
  .partial();

export const colleague = z.object({
  ...f.recordFields,
  name: f.out.text,
  email: f.out.text,
  phone: f.out.maybeText,
  role: z.enum(roles),
  active: z.boolean(),
});

export const member = colleague.extend({ hourlyCost: f.out.maybeText });
export type Member = z.infer<typeof colleague> & Partial<z.infer<typeof member>>;

export const invite = z.object({
  id: f.out.text,
  email: f.out.text,
  role: z.enum(roles),
  expiresAt: f.out.text,
});
