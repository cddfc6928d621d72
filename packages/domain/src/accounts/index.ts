export * from './auth';
export * from './places';
export * from './sellers';
export * from './team';
