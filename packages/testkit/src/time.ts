import type { CallInput, Client } from '@crm/contract/client';
import { newId } from './builders';

export const clockIn = (api: Client, body: CallInput<'clockIn'>['body'] = {}) =>
  api.clockIn({ params: { id: newId() }, body });

export const clockOut = (api: Client, { id }: { id: string }, at?: string) =>
  api.clockOut({ params: { id }, body: { at } });

/** A finished entry, added by an owner or a manager. */
export const addTimeEntry = (api: Client, entry: Partial<CallInput<'putTimeEntry'>['body']>) =>
  api.putTimeEntry({ params: { id: newId() }, body: { editedNote: 'From the paper timesheet', ...entry } });
