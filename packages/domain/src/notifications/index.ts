export * from './api';
export * from './notifications';
