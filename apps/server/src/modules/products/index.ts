export { listCatalogue } from './catalogue';
export { lockProduct, presentProduct, readProduct } from './queries';
export type { ProductRow } from './tables';
