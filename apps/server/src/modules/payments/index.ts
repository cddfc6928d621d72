export { balanceFigures, nextPayout } from './balance';
export { lockForRefund, recordDelivery, recordRefund } from './ledger';
export { payoutCarrying } from './reading';
