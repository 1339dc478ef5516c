import { createContext, use } from 'react';
import { lightTheme, type Theme } from './tokens';

export const ThemeContext = createContext(lightTheme);

export const useTheme = (): Theme => use(ThemeContext);
