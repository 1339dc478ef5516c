import { createContext, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

/** Three five-figure totals fit across this width at the usual text size. */
const FITTING_WIDTH = 320;

export const TextScaleLimit = createContext(Infinity);

/** For columns that must stay side by side. Their text grows only as far as the screen has room. */
export function Abreast({ children }: { children: ReactNode }) {
  const { width } = useWindowDimensions();
  return <TextScaleLimit value={Math.max(1, width / FITTING_WIDTH)}>{children}</TextScaleLimit>;
}
