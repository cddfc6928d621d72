export * from './api';
export * from './pricing';
