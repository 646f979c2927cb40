import { type ThemeColors, type ThemeName, THEMES } from "@worship/tokens";
import { createContext, use } from "react";
import { StyleSheet } from "react-native";

/** The app shell provides light or dark. A screen provides `"night"` around itself. */
export const ThemeContext = createContext<ThemeName>("light");

export function useColors(): ThemeColors {
  return THEMES[use(ThemeContext)];
}

/** Returns a hook that gives the style sheet for the current theme, built once per theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const stylesByTheme: Partial<Record<ThemeName, Styles>> = {};
  const getStyles = (themeName: ThemeName): Styles =>
    (stylesByTheme[themeName] ??= StyleSheet.create(defineStyles(THEMES[themeName])));
  return function useStyles() {
    return getStyles(use(ThemeContext));
  };
}
