import type { Entry } from '@crm/domain/pricebook/entries';
import { router } from 'expo-router';

export const openEntry = (id: string) => router.push({ pathname: '/pricebook/[id]', params: { id } });
export const editEntry = (id: string) => router.push({ pathname: '/pricebook/[id]/edit', params: { id } });

/** What a new item, level set or kit starts with. */
export type Start = {
  kind?: Entry['kind'];
  name?: string;
  category?: string;
  /** The ids of its parts, joined by commas. */
  parts?: string;
  /** The id of the entry to duplicate. */
  copyOf?: string;
};

export function startEntry(start: Start) {
  const params = Object.fromEntries(Object.entries(start).filter(([, value]) => value));
  router.push({ pathname: '/pricebook/new', params });
}
