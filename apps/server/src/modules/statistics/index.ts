export { salesOnDates } from './reading';
export { recordSales, regroupSales } from './recording';
