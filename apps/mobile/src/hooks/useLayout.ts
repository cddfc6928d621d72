import { createContext, useContext } from 'react';
import { breakpoints, space } from '@/constants/theme';

export interface Layout {
  /** The sidebar shows in place of the bottom tabs. */
  wide: boolean;
  /** There is room for two columns beside the sidebar. */
  desktop: boolean;
  gutter: number;
}

const PHONE: Layout = { wide: false, desktop: false, gutter: space.lg };
const TABLET: Layout = { wide: true, desktop: false, gutter: space.xl };
const DESKTOP: Layout = { ...TABLET, desktop: true };

/** One of three fixed objects, so that resizing draws the screens again only at a breakpoint. */
export function layoutFor(width: number): Layout {
  if (width >= breakpoints.desktop) return DESKTOP;
  return width >= breakpoints.sidebar ? TABLET : PHONE;
}

export const LayoutContext = createContext(PHONE);

export function useLayout(): Layout {
  return useContext(LayoutContext);
}
