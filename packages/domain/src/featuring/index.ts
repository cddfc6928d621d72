export * from './api';
export * from './shelf';
