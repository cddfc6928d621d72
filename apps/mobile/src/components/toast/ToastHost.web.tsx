import type { ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { Toasts } from './Toasts';

const aboveDialogs = { position: 'fixed', inset: 0, zIndex: 10_000, pointerEvents: 'none' } as const;

export function ToastHost(): ReactElement {
  return createPortal(
    <div style={aboveDialogs}>
      <Toasts />
    </div>,
    document.body,
  );
}
