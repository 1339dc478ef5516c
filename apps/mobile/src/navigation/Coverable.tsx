import type { ReactNode } from 'react';

export const stackOptions = { headerShown: false } as const;

/** A phone's navigator covers screens by itself. */
export const Coverable = ({ children }: { children: ReactNode }) => children;
