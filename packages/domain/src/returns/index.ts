export * from './api';
export * from './records';
export * from './refund-cap';
export * from './status';
