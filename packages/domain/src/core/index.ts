// What needs no zod. The app's first download imports only this, and so starts without it.
export * from '../calendar';
export * from '../currencies';
export * from '../endpoint';
export * from '../fold-case';
export * from '../live';
export * from '../money';
export * from '../refusal';
export * from '../typed-numbers';
export * from './first-routes';
