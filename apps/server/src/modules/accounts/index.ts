export { tokenIdentifier } from './access-tokens';
