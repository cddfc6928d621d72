import type { ComponentProps, ReactElement } from 'react';
import { useLayout } from '@/hooks/useLayout';
import { Button, IconButton } from './Button';

/** In a screen's header, where a phone has room for the icon alone. */
export function HeaderButton(props: Omit<ComponentProps<typeof IconButton>, 'ink' | 'badge'>): ReactElement {
  const Control = useLayout().wide ? Button : IconButton;
  return <Control kind="header" {...props} />;
}

/** In a screen's footer, whose whole width the buttons share on a phone. */
export function FooterButton(props: ComponentProps<typeof Button>): ReactElement {
  return <Button grow={!useLayout().wide} {...props} />;
}
