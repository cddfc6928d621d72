export { recordDelivery, recordRefund } from './ledger';
