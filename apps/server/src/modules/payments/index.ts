export { balanceFigures, nextPayout } from './balance';
export { recordDelivery, recordRefund } from './ledger';
export { payoutCarrying } from './reading';
