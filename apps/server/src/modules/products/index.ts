export { getProduct, presentProduct } from './queries';
export type { ProductRow } from './tables';
