// Where a signed-out visitor was heading. It is kept in memory, so no link can plant it.
import type { Href } from 'expo-router';
import { create } from 'zustand';

export const useReturnPath = create<{ href: Href }>(() => ({ href: '/' }));

export const setReturnPath = (href: string) => useReturnPath.setState({ href: href as Href });
