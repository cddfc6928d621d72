import { StyleSheet, useColorScheme } from 'react-native';
import { themes, type Theme } from '@/constants/theme';

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? themes.dark : themes.light;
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
