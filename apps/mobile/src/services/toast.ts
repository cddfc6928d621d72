import Toast from 'react-native-toast-message';
import { haptics } from './haptics';
import { messageOf } from './i18n';

export interface ToastOptions {
  detail?: string;
  /** A button on the toast, such as Undo or Open. */
  action?: { label: string; onPress(): void };
}
export type ToastKind = 'success' | 'error' | 'info';

function show(type: ToastKind, title: string, options: ToastOptions = {}): void {
  const visibilityTime = options.action || type === 'error' ? 6000 : 3000;
  // A success closes the sheet that it comes from, so it need not keep clear of it.
  const position = type === 'success' ? 'bottom' : undefined;
  Toast.show({ type, text1: title, props: options, visibilityTime, position });
}

export const toast = {
  info: (title: string, options?: ToastOptions): void => show('info', title, options),
  success(title: string, options?: ToastOptions): void {
    haptics.success();
    show('success', title, options);
  },
  /** Takes a message, or the error whose message to show. */
  error(error: unknown, options?: ToastOptions): void {
    haptics.error();
    show('error', messageOf(error), options);
  },
};
