export { storedMediaKeys } from './files';
export { claimMedia } from './records';
