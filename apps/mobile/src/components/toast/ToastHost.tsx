export { Toasts as ToastHost } from './Toasts';
