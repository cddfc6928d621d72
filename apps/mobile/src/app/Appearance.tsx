import type { ReactElement, ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { themes } from '@/constants/theme';
import { LayoutContext, layoutFor } from '@/hooks/useLayout';
import { ThemeContext } from '@/hooks/useTheme';

/** Follows the system's colour scheme and the window's width for the whole app. */
export function Appearance({ children }: { children: ReactNode }): ReactElement {
  return (
    <ThemeContext value={useColorScheme() === 'dark' ? themes.dark : themes.light}>
      <LayoutContext value={layoutFor(useWindowDimensions().width)}>{children}</LayoutContext>
    </ThemeContext>
  );
}
