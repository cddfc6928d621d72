export { lockStock, moveStock, type StockChange } from './move-stock';
export { unitsInOpenOrders } from './open-orders';
export { countLowStock } from './positions';
