import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { themes, type Theme } from '@/constants/theme';

/** A context, because each use of useColorScheme adds a listener of its own. */
export const ThemeContext = createContext<Theme>(themes.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds the styles once for each theme, and gives the hook that picks the current set. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const built = new Map<Theme, Styles>();
  return function useStyles() {
    const theme = useTheme();
    const styles = built.get(theme) ?? StyleSheet.create(build(theme));
    built.set(theme, styles);
    return styles;
  };
}
