export { listOrders } from './listing';
export { lockOrder } from './reading';
export type { OrderRow } from './tables';
