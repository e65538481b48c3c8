import { StyleSheet } from 'react-native';
import { type Colors, THEMES } from './theme';
import { useTheme } from './useTheme';

/** Builds a style sheet for each theme once, and returns a hook that picks the current one. */
export function createStyleHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(createStyles(THEMES.light.colors)),
    dark: StyleSheet.create(createStyles(THEMES.dark.colors)),
  };
  return function useStyles() {
    return sheets[useTheme().colorScheme];
  };
}
