export * from './movements';
export * from './outlook';
export * from './positions';
