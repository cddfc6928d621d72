export { DrawnMap as SalesMap } from './DrawnMap';
