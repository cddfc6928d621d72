export * from './auth';
export * from './sellers';
