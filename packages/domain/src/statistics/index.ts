export * from './api';
export * from './forecast';
export * from './periods';
