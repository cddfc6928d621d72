export { tokenIdentifier } from './access-tokens';
export { getSeller } from './sellers';
