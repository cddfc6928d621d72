export { listCatalogue } from './catalogue';
export { hasProducts, lockProduct, presentProduct, readProduct } from './queries';
export type { ProductRow } from './tables';
