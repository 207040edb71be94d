import { createContext, useContext } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { colorsByScheme, type Colors, type ColorScheme, type ThemePreference } from './colors';

/** The user's choice at the root. Camera screens provide `dark` to their own subtree. */
export const ThemePreferenceContext = createContext<ThemePreference>('system');

export function useTheme(): { scheme: ColorScheme; colors: Colors } {
  const preference = useContext(ThemePreferenceContext);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  return { scheme, colors: colorsByScheme[scheme] };
}

/** Returns a hook that gives the styles of the current theme. Each theme's styles are built once. */
export function defineStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
) {
  const stylesByScheme: Partial<Record<ColorScheme, Styles>> = {};
  const getStyles = (scheme: ColorScheme) =>
    (stylesByScheme[scheme] ??= StyleSheet.create(buildStyles(colorsByScheme[scheme])));

  return function useStyles(): Styles {
    return getStyles(useTheme().scheme);
  };
}
