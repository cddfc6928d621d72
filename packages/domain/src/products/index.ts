export * from './catalogue';
export * from './categories';
export * from './products';
export * from './status';
