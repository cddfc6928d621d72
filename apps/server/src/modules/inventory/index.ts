export { lockStock, moveStock, type StockChange } from './move-stock';
