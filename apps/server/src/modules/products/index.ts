export { listCatalogue } from './catalogue';
export { getProduct, lockProduct, presentProduct, readProduct } from './queries';
export type { ProductRow } from './tables';
