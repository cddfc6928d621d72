import { useWindowDimensions } from 'react-native';
import { breakpoints, space } from '@/constants/theme';

export interface Layout {
  /** The sidebar shows in place of the bottom tabs. */
  wide: boolean;
  /** There is room for two columns beside the sidebar. */
  desktop: boolean;
  gutter: number;
}

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  const wide = width >= breakpoints.sidebar;
  return { wide, desktop: width >= breakpoints.desktop, gutter: wide ? space.xl : space.lg };
}
