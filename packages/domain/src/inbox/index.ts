export * from './api';
export * from './delivery';
export * from './records';
export * from './saved-replies';
export * from './socket-events';
export * from './transcript';
