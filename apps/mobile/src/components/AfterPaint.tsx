import type { ReactNode } from 'react';
import { useAfterPaint } from '@/hooks/useAfterPaint';

/** For what lies below the first screenful: it is drawn a frame later, so the rest shows sooner. */
export function AfterPaint({ children }: { children: ReactNode }): ReactNode {
  return useAfterPaint() ? children : null;
}
