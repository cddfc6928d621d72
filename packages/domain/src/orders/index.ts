export * from './api';
export * from './records';
export * from './status';
export * from './batches';
export * from './pasted-shipments';
