export { AdjustStockSheet } from './AdjustStockSheet';
