export * from './balance';
export * from './payouts';
export * from './statement';
