export type { RefundRow, ReturnRow } from './tables';
