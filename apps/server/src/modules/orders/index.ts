export { listOrders } from './listing';
export { lockOrder } from './reading';
export { presentOrder } from './presenting';
export type { OrderRow, OrderWithLines } from './tables';
