import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { colorsByScheme, type Colors, type ColorScheme } from './colors';

/** The system's scheme at the root, overridden by the user's choice and by camera screens. */
export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): { scheme: ColorScheme; colors: Colors } {
  const scheme = useContext(ColorSchemeContext);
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
