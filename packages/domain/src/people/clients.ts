import * as z from 'zod';
import * as f from '../fields';

export const clientForm = z.object({
  name: f.requiredText('Enter a name'),
  phone: f.clearable(f.phone),
  email: f.clearable(f.email),
  addresses: z.array(f.text(500).trim().min(1, 'Enter an address')).max(100, 'Use at most 100 addresses'),
});

export const clientInput = clientForm.extend({ archived: z.boolean() }).partial();
export type ClientInput = z.infer<typeof clientInput>;

export const clientForField = z.object({
  ...f.recordFields,
  name: f.out.text,
  phone: f.out.maybeText,
  addresses: z.array(f.out.text),
  archived: z.boolean(),
});

export const client = clientForField.extend({ email: f.out.maybeText, accountingId: f.out.maybeText });
export type Client = z.infer<typeof clientForField> & Partial<z.infer<typeof client>>;
