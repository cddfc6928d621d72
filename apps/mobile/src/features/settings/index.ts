export { PayoutAccountSheet } from './PayoutAccountSheet';
