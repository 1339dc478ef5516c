import { StyleSheet } from 'react-native';
import type { Theme } from './tokens';
import { useTheme } from './useTheme';

/** `const useStyles = makeStyles((theme) => ({ … }))`. Each theme's sheet is built once. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(build: (theme: Theme) => Styles) {
  const sheets = new Map<Theme, Styles>();

  function sheetFor(theme: Theme): Styles {
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  }

  return function useStyles(): Styles {
    return sheetFor(useTheme());
  };
}
