export * from './core';
export * from './countries';
export * from './fields';
