import { useWindowDimensions } from 'react-native';
import { lightTheme } from './tokens';

/** True on office screens, where a side rail replaces the tab bar. */
export const useIsWide = (): boolean => useWindowDimensions().width >= lightTheme.size.wide;
