import type { ReactElement, ReactNode } from 'react';
import { useLayout } from '@/hooks/useLayout';
import { Row } from './Stack';

/** Columns on a desktop, stacked elsewhere. It is one tree at every width, so turning a tablet loses no state. */
export function SideBySide({ children }: { children: ReactNode }): ReactElement {
  const { desktop } = useLayout();
  return (
    <Row gap="md" align={desktop ? 'flex-start' : 'stretch'} style={!desktop && { flexDirection: 'column' }}>
      {children}
    </Row>
  );
}
