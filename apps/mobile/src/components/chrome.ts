import { createContext, type ReactNode } from 'react';

/** What a layout adds to each `Screen` inside it. */
export interface Chrome {
  /** Stands where the back button would. Null leaves the place empty. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Under the header. */
  strip?: ReactNode;
  /** The height of what floats over the bottom of the screen. */
  clearance: number;
}

export const noChrome: Chrome = { clearance: 0 };
export const ChromeContext = createContext(noChrome);
